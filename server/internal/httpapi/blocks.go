package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) CreateBlock(ctx context.Context, request api.CreateBlockRequestObject) (api.CreateBlockResponseObject, error) {
	block, err := h.Booking.CreateBlock(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CreateBlock201JSONResponse(block), err
}

func (h *handlers) ListBlocks(ctx context.Context, request api.ListBlocksRequestObject) (api.ListBlocksResponseObject, error) {
	list, err := h.Booking.ListBlocks(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListBlocks200JSONResponse(list), err
}

func (h *handlers) DeleteBlock(ctx context.Context, request api.DeleteBlockRequestObject) (api.DeleteBlockResponseObject, error) {
	return api.DeleteBlock204Response{}, h.Booking.DeleteBlock(ctx, getUserID(ctx), request.ID)
}
