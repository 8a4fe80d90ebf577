package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	list, err := h.Booking.ListBookings(ctx, getUserID(ctx), request.Params)
	return api.ListBookings200JSONResponse(list), err
}

func (h *handlers) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	booking, err := h.Booking.CreateBooking(ctx, getUserID(ctx), *request.Body)
	return api.CreateBooking201JSONResponse(booking), err
}

func (h *handlers) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	booking, err := h.Booking.GetBooking(ctx, getUserID(ctx), request.ID)
	return api.GetBooking200JSONResponse(booking), err
}

func (h *handlers) CancelBooking(ctx context.Context, request api.CancelBookingRequestObject) (api.CancelBookingResponseObject, error) {
	booking, err := h.Booking.CancelBooking(ctx, getUserID(ctx), request.ID)
	return api.CancelBooking200JSONResponse(booking), err
}

func (h *handlers) CheckIn(ctx context.Context, request api.CheckInRequestObject) (api.CheckInResponseObject, error) {
	booking, err := h.Booking.CheckIn(ctx, getUserID(ctx), request.ID)
	return api.CheckIn200JSONResponse(booking), err
}

func (h *handlers) ReclaimBooking(ctx context.Context, request api.ReclaimBookingRequestObject) (api.ReclaimBookingResponseObject, error) {
	booking, err := h.Booking.Reclaim(ctx, getUserID(ctx), request.ID)
	return api.ReclaimBooking200JSONResponse(booking), err
}

func (h *handlers) CheckOut(ctx context.Context, request api.CheckOutRequestObject) (api.CheckOutResponseObject, error) {
	booking, err := h.Booking.CheckOut(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CheckOut200JSONResponse(booking), err
}

func (h *handlers) CancelManagedBooking(ctx context.Context, request api.CancelManagedBookingRequestObject) (api.CancelManagedBookingResponseObject, error) {
	return api.CancelManagedBooking204Response{}, h.Booking.CancelManagedBooking(ctx, getUserID(ctx), request.ID, *request.Body)
}

func (h *handlers) ListManagedBookings(ctx context.Context, request api.ListManagedBookingsRequestObject) (api.ListManagedBookingsResponseObject, error) {
	list, err := h.Booking.ListManagedBookings(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListManagedBookings200JSONResponse(list), err
}
