package building

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/clock"
	"oblo/internal/db"
)

const firstManagerCodeLifetime = 7 * 24 * time.Hour

// Operator implements the command line's operations, which act for no user and need
// nothing but the database.
type Operator struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewOperator creates an Operator.
func NewOperator(pool *pgxpool.Pool, clock clock.Clock) *Operator {
	return &Operator{pool: pool, clock: clock}
}

// CreateBuilding creates a building and returns the single-use invitation for its first manager.
func (o *Operator) CreateBuilding(ctx context.Context, input api.BuildingInput) (db.Invitation, error) {
	var invitation db.Invitation
	err := pgx.BeginFunc(ctx, o.pool, func(tx pgx.Tx) error {
		queries, now := db.New(tx), o.clock.Now()
		building, err := insertBuilding(ctx, queries, input)
		if err != nil {
			return err
		}
		invitation, err = insertInvitation(ctx, queries, db.CreateInvitationParams{
			BuildingID: building.ID, Role: string(api.RoleManager), MaxUses: 1,
			ExpiresAt: now.Add(firstManagerCodeLifetime), CreatedAt: now,
		})
		return err
	})
	return invitation, err
}

// CreateInvitation creates an invitation for an existing building.
func (o *Operator) CreateInvitation(ctx context.Context, buildingID uuid.UUID, input api.InvitationInput) (db.Invitation, error) {
	queries := db.New(o.pool)
	if _, err := queries.GetBuilding(ctx, buildingID); err != nil {
		return db.Invitation{}, access.MapNoRows(err, "building "+buildingID.String())
	}
	return insertInvitation(ctx, queries, db.CreateInvitationParams{
		BuildingID: buildingID, Role: string(input.Role), MaxUses: input.MaxUses,
		ExpiresAt: input.ExpiresAt, CreatedAt: o.clock.Now(),
	})
}

// ListBuildings returns every building by name, with its member counts.
func (o *Operator) ListBuildings(ctx context.Context) ([]db.ListAllBuildingsRow, error) {
	buildings, err := db.New(o.pool).ListAllBuildings(ctx)
	if err != nil {
		return nil, fmt.Errorf("list buildings: %w", err)
	}
	return buildings, nil
}
