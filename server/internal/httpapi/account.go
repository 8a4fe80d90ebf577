package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.Account.GetUser(ctx, getUserID(ctx))
	return api.GetMe200JSONResponse(user), err
}

func (h *handlers) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.Account.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return api.UpdateMe200JSONResponse(user), err
}

func (h *handlers) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, h.Account.DeleteUser(ctx, getUserID(ctx))
}
