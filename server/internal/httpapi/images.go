package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"wishbow/server/api"
)

// UploadImage handles POST /images.
func (h *Handlers) UploadImage(ctx context.Context, request api.UploadImageRequestObject) (api.UploadImageResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := h.Unfurler.UploadImage(ctx, getCaller(ctx).UserID, uploadReader{file})
	if err != nil {
		return nil, err
	}
	return api.UploadImage201JSONResponse(image), nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, newInvalidRequestError(`The form has no part named "file".`)
		}
		if err != nil {
			return nil, newBodyReadError(err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// uploadReader reports an upload that breaks off as the client's error and not as the server's.
type uploadReader struct {
	part *multipart.Part
}

func (r uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = newBodyReadError(err)
	}
	return byteCount, err
}
