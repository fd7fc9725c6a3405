package httpapi

import (
	"context"

	"wishbow/server/api"
	"wishbow/server/internal/locale"
)

// RequestSignInCode handles POST /auth/code.
func (h *Handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	clientAddress, err := getClientAddress(ctx)
	if err != nil {
		return nil, err
	}
	language := locale.DetectLanguage(getRequest(ctx))
	if request.Body.Language != nil {
		language = *request.Body.Language
	}
	challengeID, err := h.Auth.RequestCode(ctx, request.Body.Email, language, clientAddress)
	return api.RequestSignInCode200JSONResponse{ChallengeID: challengeID}, err
}

// VerifySignInCode handles POST /auth/verify.
func (h *Handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, request.Body.ChallengeID, request.Body.Code)
	return api.VerifySignInCode200JSONResponse(session), err
}

// DeleteSession handles DELETE /auth/session.
func (h *Handlers) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Auth.DeleteSession(ctx, getCaller(ctx).SessionID)
}
