// Package seed fills a development database with sample data relative to today. It goes
// through the real services, so the data obeys every rule.
package seed

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"oblo/dev/fake"
	"oblo/internal/app"
	"oblo/internal/building"
	"oblo/internal/db"
	"oblo/internal/slot"
)

const (
	tenantEmail    = "tenant@example.com"
	neighbourEmail = "neighbour@example.com"
	managerEmail   = "manager@example.com"
)

// movableClock lets the seeder act in the past.
type movableClock struct {
	now time.Time
}

func (c *movableClock) Now() time.Time {
	return c.now
}

// seeder has an instance of its own, so that its clock and its notifications do not reach the running server.
type seeder struct {
	*app.App
	dependencies app.Dependencies
	queries      *db.Queries
	clock        *movableClock
	now          time.Time
	location     *time.Location
	today        slot.Date
}

// IsTestLogin reports whether email belongs to one of the seeded test logins.
func IsTestLogin(email string) bool {
	return slices.Contains([]string{tenantEmail, neighbourEmail, managerEmail}, strings.ToLower(strings.TrimSpace(email)))
}

// Apply seeds a database without buildings. On every call it gives the tenant a booking
// that can be checked into now, and prints the test logins to output.
func Apply(ctx context.Context, dependencies app.Dependencies, output io.Writer) error {
	s, err := newSeeder(dependencies)
	if err != nil {
		return err
	}
	buildings, err := s.queries.ListAllBuildings(ctx)
	if err != nil {
		return fmt.Errorf("list buildings: %w", err)
	}
	if len(buildings) == 0 {
		if err := s.createSampleData(ctx); err != nil {
			return err
		}
	}
	s.clock.now = s.now
	if err := s.Jobs.RunOnce(ctx); err != nil {
		return err
	}
	if err := s.ensureCurrentBooking(ctx); err != nil {
		return err
	}
	return s.printLogins(ctx, output)
}

func newSeeder(dependencies app.Dependencies) (*seeder, error) {
	location, err := time.LoadLocation(building.DefaultTimezone)
	if err != nil {
		return nil, err
	}
	now := dependencies.Clock.Now()
	clock := &movableClock{now: now}
	dependencies.Clock, dependencies.Mailer, dependencies.PushGateway = clock, fake.NewMailer(), fake.NewPushGateway(nil)
	instance, err := app.New(dependencies)
	return &seeder{
		App: instance, dependencies: dependencies, queries: db.New(dependencies.Pool),
		clock: clock, now: now, location: location, today: slot.GetDate(now, location),
	}, err
}

func (s *seeder) createSampleData(ctx context.Context) error {
	s.clock.now = s.now.AddDate(0, -2, 0)
	sample, err := s.createBuildings(ctx)
	if err != nil {
		return fmt.Errorf("create buildings: %w", err)
	}
	steps := []func(context.Context, *sampleData) error{
		s.createWeeklyBookings, s.createTenantHistory, s.createFixedRequests, s.createBlock,
		s.createWaitAlerts, s.createFaultReports, s.createClosedInvitations,
	}
	for index, step := range steps {
		s.clock.now = s.now
		if err := step(ctx, sample); err != nil {
			return fmt.Errorf("sample data step %d: %w", index+1, err)
		}
	}
	return nil
}

func (s *seeder) printLogins(ctx context.Context, output io.Writer) error {
	fmt.Fprintf(output, "Test logins (their sign-in codes appear here): %s, %s, %s\n", tenantEmail, neighbourEmail, managerEmail)
	var code string
	err := s.dependencies.Pool.QueryRow(ctx, `
		SELECT code FROM invitations i JOIN buildings b ON b.id = i.building_id
		WHERE b.name = $1 AND role = 'tenant' AND NOT revoked AND used_count < max_uses AND expires_at > $2
		ORDER BY created_at LIMIT 1`, mainBuildingName, s.now).Scan(&code)
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load invitation code: %w", err)
	}
	fmt.Fprintf(output, "Any other address can join %s with the code %s\n", mainBuildingName, building.FormatCode(code))
	return nil
}

// getInstant returns a full hour of a local date.
func (s *seeder) getInstant(date slot.Date, hour int) time.Time {
	return date.GetInstant(hour*60, s.location)
}

// getNextDate returns the first date after today that falls on the ISO weekday.
func (s *seeder) getNextDate(weekday int) slot.Date {
	date := s.today.Week().GetDate(weekday)
	if s.today.Before(date) {
		return date
	}
	return date.AddDays(7)
}
