package building

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/realtime"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

// DefaultTimezone applies to a building created without a timezone.
const DefaultTimezone = "Europe/Zurich"

// CreateBuilding adds a building for a user who already manages one, and makes them its manager.
func (s *Service) CreateBuilding(ctx context.Context, userID uuid.UUID, input api.BuildingInput) (api.Building, error) {
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Building, error) {
		if err := access.LockUser(ctx, tx.Queries, userID); err != nil {
			return api.Building{}, err
		}
		totals, err := tx.Queries.GetManagerTotals(ctx, userID)
		if err != nil {
			return api.Building{}, fmt.Errorf("count managed buildings: %w", err)
		}
		if totals.BuildingCount == 0 {
			return api.Building{}, apperror.Forbidden()
		}
		building, err := insertBuilding(ctx, tx.Queries, input)
		if err != nil {
			return api.Building{}, err
		}
		_, err = tx.Queries.UpsertMembership(ctx, db.UpsertMembershipParams{
			UserID: userID, BuildingID: building.ID, Role: string(api.RoleManager),
		})
		if err != nil {
			return api.Building{}, fmt.Errorf("create manager membership: %w", err)
		}
		tx.Publish(realtime.NewAccessChanged(userID))
		return s.loadBuilding(ctx, tx.Queries, userID, building.ID)
	})
}

// GetBuilding returns a building with its counts to one of its managers.
func (s *Service) GetBuilding(ctx context.Context, userID, buildingID uuid.UUID) (api.Building, error) {
	if _, err := access.RequireManager(ctx, s.queries, userID, buildingID); err != nil {
		return api.Building{}, err
	}
	return s.loadBuilding(ctx, s.queries, userID, buildingID)
}

// ListBuildings returns a page of the buildings that the user manages.
func (s *Service) ListBuildings(ctx context.Context, userID uuid.UUID, params api.ListBuildingsParams) (api.BuildingList, error) {
	request, err := page.Parse[string](params.Cursor, params.Limit)
	if err != nil {
		return api.BuildingList{}, err
	}
	rows, err := s.queries.ListManagedBuildings(ctx, db.ListManagedBuildingsParams{
		UserID: userID, Now: s.clock.Now(),
		AfterName: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.BuildingList{}, fmt.Errorf("list managed buildings: %w", err)
	}
	totals, err := s.queries.GetManagerTotals(ctx, userID)
	if err != nil {
		return api.BuildingList{}, fmt.Errorf("count open faults and pending requests: %w", err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.ListManagedBuildingsRow) (string, uuid.UUID) { return row.Name, row.ID })
	return api.BuildingList{
		Items:               page.Map(rows, toBuilding),
		NextCursor:          nextCursor,
		OpenFaultCount:      totals.OpenFaultCount,
		PendingRequestCount: totals.PendingRequestCount,
	}, nil
}

// UpdateBuilding renames a building or its managing organisation.
func (s *Service) UpdateBuilding(ctx context.Context, userID, buildingID uuid.UUID, patch api.BuildingPatch) (api.Building, error) {
	name, err := text.RequireOptionalLine("name", patch.Name)
	if err != nil {
		return api.Building{}, err
	}
	managerOrg, err := text.RequireOptionalLine("managerOrg", patch.ManagerOrg)
	if err != nil {
		return api.Building{}, err
	}
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Building, error) {
		if _, err := lockAsManager(ctx, tx, userID, buildingID); err != nil {
			return api.Building{}, err
		}
		if err := tx.Queries.UpdateBuilding(ctx, db.UpdateBuildingParams{ID: buildingID, Name: name, ManagerOrg: managerOrg}); err != nil {
			return api.Building{}, fmt.Errorf("update building: %w", err)
		}
		if err := publishBuildingChange(ctx, tx, buildingID); err != nil {
			return api.Building{}, err
		}
		return s.loadBuilding(ctx, tx.Queries, userID, buildingID)
	})
}

func (s *Service) loadBuilding(ctx context.Context, queries *db.Queries, userID, buildingID uuid.UUID) (api.Building, error) {
	rows, err := queries.ListManagedBuildings(ctx, db.ListManagedBuildingsParams{
		UserID: userID, BuildingID: &buildingID, Now: s.clock.Now(), FetchCount: 1,
	})
	if err != nil {
		return api.Building{}, fmt.Errorf("load building: %w", err)
	}
	if len(rows) == 0 {
		return api.Building{}, apperror.NotFound("building")
	}
	return toBuilding(rows[0]), nil
}

func insertBuilding(ctx context.Context, queries *db.Queries, input api.BuildingInput) (db.Building, error) {
	name, err := text.RequireLine("name", input.Name)
	if err != nil {
		return db.Building{}, err
	}
	managerOrg, err := text.RequireLine("managerOrg", input.ManagerOrg)
	if err != nil {
		return db.Building{}, err
	}
	timezone := text.CleanLine(getOrDefault(input.Timezone, DefaultTimezone))
	// LoadLocation also accepts "" and "Local", which are no IANA names.
	if _, err := time.LoadLocation(timezone); err != nil || timezone == "" || timezone == "Local" {
		return db.Building{}, apperror.Invalid("timezone", "timezone must be an IANA name such as "+DefaultTimezone)
	}
	building, err := queries.CreateBuilding(ctx, db.CreateBuildingParams{Name: name, ManagerOrg: managerOrg, Timezone: timezone})
	if err != nil {
		return db.Building{}, fmt.Errorf("create building: %w", err)
	}
	return building, nil
}

func toBuilding(row db.ListManagedBuildingsRow) api.Building {
	return api.Building{
		ID:                    row.ID,
		Name:                  row.Name,
		ManagerOrg:            row.ManagerOrg,
		Timezone:              row.Timezone,
		RoomCount:             row.RoomCount,
		ApplianceCount:        row.ApplianceCount,
		ApartmentCount:        row.ApartmentCount,
		MemberCount:           row.MemberCount,
		ActiveInvitationCount: row.ActiveInvitationCount,
		OpenFaultCount:        row.OpenFaultCount,
		PendingRequestCount:   row.PendingRequestCount,
	}
}
