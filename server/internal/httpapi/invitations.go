package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) RedeemInvitation(ctx context.Context, request api.RedeemInvitationRequestObject) (api.RedeemInvitationResponseObject, error) {
	membership, err := h.Building.RedeemInvitation(ctx, getUserID(ctx), *request.Body)
	return api.RedeemInvitation200JSONResponse(membership), err
}

func (h *handlers) ListInvitations(ctx context.Context, request api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.Building.ListInvitations(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListInvitations200JSONResponse(invitations), err
}

func (h *handlers) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	invitation, err := h.Building.CreateInvitation(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CreateInvitation201JSONResponse(invitation), err
}

func (h *handlers) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	invitation, err := h.Building.RevokeInvitation(ctx, getUserID(ctx), request.ID)
	return api.RevokeInvitation200JSONResponse(invitation), err
}
