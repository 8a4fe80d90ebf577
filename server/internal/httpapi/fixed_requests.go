package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) ListFixedRequests(ctx context.Context, request api.ListFixedRequestsRequestObject) (api.ListFixedRequestsResponseObject, error) {
	list, err := h.Booking.ListFixedRequests(ctx, getUserID(ctx), request.Params)
	return api.ListFixedRequests200JSONResponse(list), err
}

func (h *handlers) CreateFixedRequest(ctx context.Context, request api.CreateFixedRequestRequestObject) (api.CreateFixedRequestResponseObject, error) {
	fixedRequest, err := h.Booking.CreateFixedRequest(ctx, getUserID(ctx), *request.Body)
	return api.CreateFixedRequest201JSONResponse(fixedRequest), err
}

func (h *handlers) ApproveFixedRequest(ctx context.Context, request api.ApproveFixedRequestRequestObject) (api.ApproveFixedRequestResponseObject, error) {
	fixedRequest, err := h.Booking.ApproveFixedRequest(ctx, getUserID(ctx), request.ID)
	return api.ApproveFixedRequest200JSONResponse(fixedRequest), err
}

func (h *handlers) RejectFixedRequest(ctx context.Context, request api.RejectFixedRequestRequestObject) (api.RejectFixedRequestResponseObject, error) {
	fixedRequest, err := h.Booking.RejectFixedRequest(ctx, getUserID(ctx), request.ID)
	return api.RejectFixedRequest200JSONResponse(fixedRequest), err
}

func (h *handlers) EndFixedRequest(ctx context.Context, request api.EndFixedRequestRequestObject) (api.EndFixedRequestResponseObject, error) {
	fixedRequest, err := h.Booking.EndFixedRequest(ctx, getUserID(ctx), request.ID)
	return api.EndFixedRequest200JSONResponse(fixedRequest), err
}

func (h *handlers) ListBuildingFixedRequests(
	ctx context.Context, request api.ListBuildingFixedRequestsRequestObject,
) (api.ListBuildingFixedRequestsResponseObject, error) {
	list, err := h.Booking.ListBuildingFixedRequests(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListBuildingFixedRequests200JSONResponse(list), err
}
