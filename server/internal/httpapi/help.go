package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) ListFaqEntries(ctx context.Context, request api.ListFaqEntriesRequestObject) (api.ListFaqEntriesResponseObject, error) {
	entries, err := h.Help.ListFaqEntries(ctx, request.Params.Language)
	return api.ListFaqEntries200JSONResponse(entries), err
}

func (h *handlers) CreateSupportMessage(ctx context.Context, request api.CreateSupportMessageRequestObject) (api.CreateSupportMessageResponseObject, error) {
	return api.CreateSupportMessage201Response{}, h.Help.CreateSupportMessage(ctx, getUserID(ctx), *request.Body)
}
