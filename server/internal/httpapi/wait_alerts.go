package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) ListWaitAlerts(ctx context.Context, request api.ListWaitAlertsRequestObject) (api.ListWaitAlertsResponseObject, error) {
	list, err := h.Booking.ListWaitAlerts(ctx, getUserID(ctx), request.Params)
	return api.ListWaitAlerts200JSONResponse(list), err
}

func (h *handlers) CreateWaitAlert(ctx context.Context, request api.CreateWaitAlertRequestObject) (api.CreateWaitAlertResponseObject, error) {
	alert, err := h.Booking.CreateWaitAlert(ctx, getUserID(ctx), *request.Body)
	return api.CreateWaitAlert201JSONResponse(alert), err
}

func (h *handlers) DeleteWaitAlert(ctx context.Context, request api.DeleteWaitAlertRequestObject) (api.DeleteWaitAlertResponseObject, error) {
	return api.DeleteWaitAlert204Response{}, h.Booking.DeleteWaitAlert(ctx, getUserID(ctx), request.ID)
}
