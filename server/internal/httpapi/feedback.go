package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) ListBuildingFeedback(ctx context.Context, request api.ListBuildingFeedbackRequestObject) (api.ListBuildingFeedbackResponseObject, error) {
	list, err := h.Booking.ListBuildingFeedback(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListBuildingFeedback200JSONResponse(list), err
}

func (h *handlers) ListLatestFeedback(ctx context.Context, _ api.ListLatestFeedbackRequestObject) (api.ListLatestFeedbackResponseObject, error) {
	list, err := h.Booking.ListLatestFeedback(ctx, getUserID(ctx))
	return api.ListLatestFeedback200JSONResponse(list), err
}
