// Package access authorises a user for a building or a room. Anything in a building
// where the user is no active member is not_found, so that ids reveal nothing.
package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
)

// RoomAccess is a room with the caller's membership and the building's timezone.
type RoomAccess = db.GetRoomAccessRow

// IsManager reports whether the membership has the manager role.
func IsManager(membership db.Membership) bool {
	return membership.Role == string(api.RoleManager)
}

// RequireMember returns the user's active membership in the building.
func RequireMember(ctx context.Context, queries *db.Queries, userID, buildingID uuid.UUID) (db.Membership, error) {
	membership, err := queries.GetActiveMembership(ctx, db.GetActiveMembershipParams{UserID: userID, BuildingID: buildingID})
	return membership, MapNoRows(err, "resource")
}

// RequireManager is RequireMember with forbidden for a tenant.
func RequireManager(ctx context.Context, queries *db.Queries, userID, buildingID uuid.UUID) (db.Membership, error) {
	membership, err := RequireMember(ctx, queries, userID, buildingID)
	if err == nil && !IsManager(membership) {
		return db.Membership{}, apperror.Forbidden()
	}
	return membership, err
}

// RequireRoomMember returns a room that is not archived, for an active member of its building.
func RequireRoomMember(ctx context.Context, queries *db.Queries, userID, roomID uuid.UUID) (RoomAccess, error) {
	roomAccess, err := queries.GetRoomAccess(ctx, db.GetRoomAccessParams{UserID: userID, RoomID: roomID})
	if err == nil && roomAccess.Room.ArchivedAt != nil {
		return RoomAccess{}, apperror.NotFound("room")
	}
	return roomAccess, MapNoRows(err, "room")
}

// RequireRoomManager is RequireRoomMember with forbidden for a tenant.
func RequireRoomManager(ctx context.Context, queries *db.Queries, userID, roomID uuid.UUID) (RoomAccess, error) {
	roomAccess, err := RequireRoomMember(ctx, queries, userID, roomID)
	if err == nil && !IsManager(roomAccess.Membership) {
		return RoomAccess{}, apperror.Forbidden()
	}
	return roomAccess, err
}

// LockUser locks the user's row until the transaction of queries ends, so that the account
// cannot be deleted meanwhile. It returns unauthorized if that has just happened.
func LockUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	_, err := queries.LockUser(ctx, userID)
	if db.IsNoRows(err) {
		return apperror.Unauthorized()
	}
	return err
}

// MapNoRows turns the error of a :one query into not_found if it matched no row.
// It returns nil for nil.
func MapNoRows(err error, resourceName string) error {
	switch {
	case err == nil:
		return nil
	case db.IsNoRows(err):
		return apperror.NotFound(resourceName)
	default:
		return fmt.Errorf("load %s: %w", resourceName, err)
	}
}
