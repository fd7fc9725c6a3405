package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
	"wishbow/server/internal/images"
	"wishbow/server/internal/postgres"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:        http.StatusBadRequest,
	api.ErrorCodeInvalidEmail:          http.StatusBadRequest,
	api.ErrorCodeCodeIncorrect:         http.StatusBadRequest,
	api.ErrorCodeCodeExpired:           http.StatusBadRequest,
	api.ErrorCodeOauthCancelled:        http.StatusBadRequest,
	api.ErrorCodeOauthFailed:           http.StatusBadRequest,
	api.ErrorCodeNotWebLink:            http.StatusBadRequest,
	api.ErrorCodeImageNotFound:         http.StatusBadRequest,
	api.ErrorCodeUnauthorized:          http.StatusUnauthorized,
	api.ErrorCodeForbidden:             http.StatusForbidden,
	api.ErrorCodeNotFound:              http.StatusNotFound,
	api.ErrorCodeLinkInvalid:           http.StatusNotFound,
	api.ErrorCodeIDConflict:            http.StatusConflict,
	api.ErrorCodeItemTaken:             http.StatusConflict,
	api.ErrorCodeItemReserved:          http.StatusConflict,
	api.ErrorCodeNotRevealed:           http.StatusConflict,
	api.ErrorCodeListLimitReached:      http.StatusConflict,
	api.ErrorCodeItemLimitReached:      http.StatusConflict,
	api.ErrorCodeGuestItemLimitReached: http.StatusConflict,
	api.ErrorCodeMemberLimitReached:    http.StatusConflict,
	api.ErrorCodeInviteExpired:         http.StatusGone,
	api.ErrorCodeInviteUsed:            http.StatusGone,
	api.ErrorCodeBodyTooLarge:          http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageUnsupported:      http.StatusUnsupportedMediaType,
	api.ErrorCodeRateLimited:           http.StatusTooManyRequests,
	api.ErrorCodeCodeRequestedTooSoon:  http.StatusTooManyRequests,
	api.ErrorCodeTooManyCodes:          http.StatusTooManyRequests,
	api.ErrorCodeTooManyAttempts:       http.StatusTooManyRequests,
	api.ErrorCodeInternalError:         http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:    http.StatusServiceUnavailable,
	api.ErrorCodeMailUnavailable:       http.StatusServiceUnavailable,
	api.ErrorCodeStorageFull:           http.StatusInsufficientStorage,
}

var (
	errRouteNotFound      = apierror.New(api.ErrorCodeNotFound, "No route matches this method and path.")
	errBodyTooLarge       = apierror.New(api.ErrorCodeBodyTooLarge, "The request body exceeds the limit of 64 KiB.")
	errServiceUnavailable = apierror.New(api.ErrorCodeServiceUnavailable, "Wishbow is unavailable right now. Try again in a moment.")
	errInternal           = apierror.New(api.ErrorCodeInternalError, "Something went wrong on our side.")
)

func newInvalidRequestError(message string) *apierror.Error {
	return apierror.New(api.ErrorCodeInvalidRequest, message)
}

func newBodyReadError(err error) error {
	if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return err
	}
	return newInvalidRequestError("The request body is incomplete.")
}

// writeError answers with err as {code, message}, unless the response has started.
func writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	apiError := convertError(c, err)
	if apiError.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	if err := c.JSON(statusByErrorCode[apiError.Code], api.Error{Code: apiError.Code, Message: apiError.Message}); err != nil {
		c.Logger().Debug("writing an error response failed", "error", err)
	}
}

// convertError returns the client's view of err.
func convertError(c *echo.Context, err error) *apierror.Error {
	if apiError, ok := errors.AsType[*apierror.Error](err); ok {
		return apiError
	}
	switch echo.StatusCode(err) {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return errRouteNotFound
	case http.StatusRequestEntityTooLarge:
		if c.Path() == "/images" {
			return images.ErrTooLarge
		}
		return errBodyTooLarge
	case http.StatusBadRequest, http.StatusUnsupportedMediaType:
		// The generated code could not bind a value that passed the schema, such as the date 2027-02-30.
		return newInvalidRequestError("The request has a value in an invalid format.")
	}
	if postgres.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return errServiceUnavailable
	}
	return errInternal
}
