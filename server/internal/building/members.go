package building

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

// apartment is a label as it is shown, with the key under which flatmates share the weekly limit.
type apartment struct {
	label string
	key   string
}

// ListMemberships returns the user's active memberships by building name, with their rooms.
func ListMemberships(ctx context.Context, queries *db.Queries, userID uuid.UUID) ([]api.Membership, error) {
	rows, err := queries.ListUserMemberships(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list memberships: %w", err)
	}
	rooms, err := queries.ListRoomSummaries(ctx, page.Map(rows, func(row db.ListUserMembershipsRow) uuid.UUID { return row.Building.ID }))
	if err != nil {
		return nil, fmt.Errorf("list rooms: %w", err)
	}
	roomsByBuildingID := map[uuid.UUID][]db.ListRoomSummariesRow{}
	for _, room := range rooms {
		roomsByBuildingID[room.BuildingID] = append(roomsByBuildingID[room.BuildingID], room)
	}
	return page.Map(rows, func(row db.ListUserMembershipsRow) api.Membership {
		return api.Membership{
			ID:              row.Membership.ID,
			UserID:          userID,
			BuildingID:      row.Building.ID,
			BuildingName:    row.Building.Name,
			ManagerOrg:      row.Building.ManagerOrg,
			Timezone:        row.Building.Timezone,
			Role:            api.Role(row.Membership.Role),
			ApartmentLabel:  row.Membership.ApartmentLabel,
			Active:          row.Membership.Active,
			SharesApartment: row.SharesApartment,
			OnlyManager:     row.OnlyManager,
			Rooms:           page.Map(roomsByBuildingID[row.Building.ID], toRoomSummary),
		}
	}), nil
}

// ListMembers returns a page of a building's active members, by apartment.
func (s *Service) ListMembers(ctx context.Context, userID, buildingID uuid.UUID, params api.ListMembersParams) (api.MemberList, error) {
	if _, err := access.RequireManager(ctx, s.queries, userID, buildingID); err != nil {
		return api.MemberList{}, err
	}
	request, err := page.Parse[string](params.Cursor, params.Limit)
	if err != nil {
		return api.MemberList{}, err
	}
	rows, err := s.queries.ListMembers(ctx, db.ListMembersParams{
		BuildingID: buildingID, AfterLabel: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.MemberList{}, fmt.Errorf("list members: %w", err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.ListMembersRow) (string, uuid.UUID) { return row.ApartmentLabel, row.ID })
	return api.MemberList{Items: page.Map(rows, toMember), NextCursor: nextCursor}, nil
}

// UpdateMember corrects a member's apartment label.
func (s *Service) UpdateMember(ctx context.Context, userID, membershipID uuid.UUID, patch api.MemberPatch) (api.Member, error) {
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Member, error) {
		membership, err := lockManagedMember(ctx, tx, userID, membershipID)
		if err != nil {
			return api.Member{}, err
		}
		apartment, err := parseApartment(patch.ApartmentLabel, membership.Role)
		if err != nil {
			return api.Member{}, err
		}
		row, err := tx.Queries.UpdateApartmentLabel(ctx, db.UpdateApartmentLabelParams{
			ID: membershipID, ApartmentLabel: apartment.label, ApartmentKey: apartment.key,
		})
		if err != nil {
			return api.Member{}, fmt.Errorf("update apartment label: %w", err)
		}
		return toMember(db.ListMembersRow(row)), publishBuildingChange(ctx, tx, membership.BuildingID)
	})
}

// lockManagedMember locks the member's building for one of its managers.
func lockManagedMember(ctx context.Context, tx *transaction.Tx, userID, membershipID uuid.UUID) (db.Membership, error) {
	membership, err := tx.Queries.GetActiveMembershipByID(ctx, membershipID)
	if err != nil {
		return db.Membership{}, access.MapNoRows(err, "resource")
	}
	if _, err := lockAsManager(ctx, tx, userID, membership.BuildingID); err != nil {
		return db.Membership{}, err
	}
	// The member may have left or been promoted while the lock was awaited.
	membership, err = tx.Queries.GetActiveMembershipByID(ctx, membershipID)
	return membership, access.MapNoRows(err, "resource")
}

func parseApartment(labelInput, role string) (apartment, error) {
	if key := text.ToComparisonKey(labelInput); key != "" {
		return apartment{label: text.CleanLine(labelInput), key: key}, nil
	}
	if role == string(api.RoleTenant) {
		return apartment{}, apperror.New(api.ErrorCodeApartmentLabelRequired, "a tenant needs an apartmentLabel").WithField("apartmentLabel")
	}
	return apartment{}, nil
}

func toMember(row db.ListMembersRow) api.Member {
	return api.Member{ID: row.ID, DisplayName: row.DisplayName, ApartmentLabel: row.ApartmentLabel, Role: api.Role(row.Role)}
}

func toRoomSummary(row db.ListRoomSummariesRow) api.RoomSummary {
	return api.RoomSummary{ID: row.ID, Name: row.Name}
}
