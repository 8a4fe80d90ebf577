package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) ListBuildings(ctx context.Context, request api.ListBuildingsRequestObject) (api.ListBuildingsResponseObject, error) {
	buildings, err := h.Building.ListBuildings(ctx, getUserID(ctx), request.Params)
	return api.ListBuildings200JSONResponse(buildings), err
}

func (h *handlers) CreateBuilding(ctx context.Context, request api.CreateBuildingRequestObject) (api.CreateBuildingResponseObject, error) {
	building, err := h.Building.CreateBuilding(ctx, getUserID(ctx), *request.Body)
	return api.CreateBuilding201JSONResponse(building), err
}

func (h *handlers) GetBuilding(ctx context.Context, request api.GetBuildingRequestObject) (api.GetBuildingResponseObject, error) {
	building, err := h.Building.GetBuilding(ctx, getUserID(ctx), request.ID)
	return api.GetBuilding200JSONResponse(building), err
}

func (h *handlers) UpdateBuilding(ctx context.Context, request api.UpdateBuildingRequestObject) (api.UpdateBuildingResponseObject, error) {
	building, err := h.Building.UpdateBuilding(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateBuilding200JSONResponse(building), err
}

func (h *handlers) LeaveBuilding(ctx context.Context, request api.LeaveBuildingRequestObject) (api.LeaveBuildingResponseObject, error) {
	return api.LeaveBuilding204Response{}, h.Building.LeaveBuilding(ctx, getUserID(ctx), request.ID)
}

func (h *handlers) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := h.Building.ListMembers(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListMembers200JSONResponse(members), err
}

func (h *handlers) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := h.Building.UpdateMember(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateMember200JSONResponse(member), err
}

func (h *handlers) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Building.RemoveMember(ctx, getUserID(ctx), request.ID)
}
