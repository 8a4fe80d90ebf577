package cli

import (
	"context"
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/building"
	"oblo/internal/clock"
	"oblo/internal/config"
	"oblo/internal/db"
	"oblo/migrations"
)

const maxInvitationDays = 3650

func (c command) createBuilding(ctx context.Context) error {
	var input api.BuildingInput
	c.flags.StringVar(&input.Name, "name", "", "the building's name or address (required)")
	c.flags.StringVar(&input.ManagerOrg, "manager-org", "", "the organisation that manages it (required)")
	input.Timezone = c.flags.String("timezone", building.DefaultTimezone, "its IANA timezone")
	if err := c.parseFlags(); err != nil {
		return err
	}
	if err := validateFlags(map[string]flagValue{"name": {"Name", input.Name}, "manager-org": {"Name", input.ManagerOrg}}); err != nil {
		return err
	}
	return c.useOperator(ctx, func(operator *building.Operator) error {
		invitation, err := operator.CreateBuilding(ctx, input)
		if err != nil {
			return err
		}
		return c.printInvitation(invitation)
	})
}

func (c command) createInvitation(ctx context.Context) error {
	buildingFlag := c.flags.String("building", "", "the building's id, from list-buildings (required)")
	role := c.flags.String("role", string(api.RoleManager), "manager or tenant")
	maxUses := c.flags.Int("max-uses", 1, "how many people can join with the code")
	validDays := c.flags.Int("days", 7, "the number of days until the code expires")
	if err := c.parseFlags(); err != nil {
		return err
	}
	buildingID, err := uuid.Parse(*buildingFlag)
	if err != nil {
		return fmt.Errorf("-building %q is not an id from list-buildings", *buildingFlag)
	}
	if *validDays < 1 || *validDays > maxInvitationDays {
		return fmt.Errorf("-days is %d, expected 1 to %d", *validDays, maxInvitationDays)
	}
	if err := validateFlags(map[string]flagValue{"role": {"Role", *role}, "max-uses": {"MaxUses", *maxUses}}); err != nil {
		return err
	}
	return c.useOperator(ctx, func(operator *building.Operator) error {
		invitation, err := operator.CreateInvitation(ctx, buildingID, api.InvitationInput{
			Role: api.Role(*role), MaxUses: *maxUses, ExpiresAt: time.Now().AddDate(0, 0, *validDays),
		})
		if err != nil {
			return err
		}
		return c.printInvitation(invitation)
	})
}

func (c command) listBuildings(ctx context.Context) error {
	if err := c.parseFlags(); err != nil {
		return err
	}
	return c.useOperator(ctx, func(operator *building.Operator) error {
		rows, err := operator.ListBuildings(ctx)
		if err != nil {
			return err
		}
		table := tabwriter.NewWriter(c.output, 0, 0, 2, ' ', 0)
		fmt.Fprintln(table, "ID\tNAME\tMANAGED BY\tMANAGERS\tTENANTS")
		for _, row := range rows {
			fmt.Fprintf(table, "%s\t%s\t%s\t%d\t%d\n", row.ID, row.Name, row.ManagerOrg, row.ManagerCount, row.TenantCount)
		}
		return table.Flush()
	})
}

// useOperator migrates first, so that create-building works before the server has ever run.
func (c command) useOperator(ctx context.Context, operation func(*building.Operator) error) error {
	database, err := config.LoadDatabase(c.environment)
	if err != nil {
		return err
	}
	if err := migrations.Apply(database.URL); err != nil {
		return err
	}
	pool, err := db.NewPool(ctx, database.URL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return operation(building.NewOperator(pool, clock.System{}))
}

func (c command) printInvitation(invitation db.Invitation) error {
	codeLabel := "Tenant code"
	if invitation.Role == string(api.RoleManager) {
		codeLabel = "Manager code"
	}
	_, err := fmt.Fprintf(c.output, "Building id: %s\n%s: %s\nUses: %d\nExpires: %s\n", invitation.BuildingID,
		codeLabel, building.FormatCode(invitation.Code), invitation.MaxUses, invitation.ExpiresAt.Format(time.RFC3339))
	return err
}
