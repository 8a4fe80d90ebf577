package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.Auth.RequestCode(ctx, *request.Body, getClientIP(ctx))
}

func (h *handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.Account.SignIn(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(session), err
}

func (h *handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Auth.SignOut(ctx, getCaller(ctx).SessionID)
}
