package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) ListRooms(ctx context.Context, request api.ListRoomsRequestObject) (api.ListRoomsResponseObject, error) {
	rooms, err := h.Building.ListRooms(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListRooms200JSONResponse(rooms), err
}

func (h *handlers) CreateRoom(ctx context.Context, request api.CreateRoomRequestObject) (api.CreateRoomResponseObject, error) {
	room, err := h.Building.CreateRoom(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CreateRoom201JSONResponse(room), err
}

func (h *handlers) PreviewRoom(ctx context.Context, request api.PreviewRoomRequestObject) (api.PreviewRoomResponseObject, error) {
	preview, err := h.Building.PreviewRoom(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.PreviewRoom200JSONResponse(preview), err
}

func (h *handlers) GetRoom(ctx context.Context, request api.GetRoomRequestObject) (api.GetRoomResponseObject, error) {
	room, err := h.Building.GetRoom(ctx, getUserID(ctx), request.ID)
	return api.GetRoom200JSONResponse(room), err
}

func (h *handlers) UpdateRoom(ctx context.Context, request api.UpdateRoomRequestObject) (api.UpdateRoomResponseObject, error) {
	room, err := h.Building.UpdateRoom(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateRoom200JSONResponse(room), err
}

func (h *handlers) ArchiveRoom(ctx context.Context, request api.ArchiveRoomRequestObject) (api.ArchiveRoomResponseObject, error) {
	return api.ArchiveRoom204Response{}, h.Building.ArchiveRoom(ctx, getUserID(ctx), request.ID, request.Params)
}

func (h *handlers) CreateAppliance(ctx context.Context, request api.CreateApplianceRequestObject) (api.CreateApplianceResponseObject, error) {
	appliance, err := h.Building.CreateAppliance(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CreateAppliance201JSONResponse(appliance), err
}

func (h *handlers) UpdateAppliance(ctx context.Context, request api.UpdateApplianceRequestObject) (api.UpdateApplianceResponseObject, error) {
	appliance, err := h.Building.UpdateAppliance(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateAppliance200JSONResponse(appliance), err
}

func (h *handlers) ArchiveAppliance(ctx context.Context, request api.ArchiveApplianceRequestObject) (api.ArchiveApplianceResponseObject, error) {
	return api.ArchiveAppliance204Response{}, h.Building.ArchiveAppliance(ctx, getUserID(ctx), request.ID)
}
