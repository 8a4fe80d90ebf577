package seed

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/building"
	"oblo/internal/db"
)

const (
	mainBuildingName = "Lindenstrasse 12"
	allDayRoomName   = "Laundry B"
	tenantLabel      = "2.2"
	neighbourLabel   = "1.3"
)

type resident struct {
	label       string
	displayName string
}

// sampleBuilding is a building with its first room.
type sampleBuilding struct {
	id             uuid.UUID
	roomID         uuid.UUID
	applianceIDs   map[string]uuid.UUID
	userIDsByLabel map[string]uuid.UUID
}

type sampleData struct {
	managerID uuid.UUID
	// main is the building of the test logins. The others fill the manager's list.
	main   *sampleBuilding
	others []*sampleBuilding
}

var (
	mainResidents = []resident{
		{tenantLabel, "Anna Keller"}, {neighbourLabel, "Marco Rossi"}, {"EG", "Ruth Ammann"}, {"1.1", "Luca Bernasconi"},
		{"1.2", "Claire Favre"}, {"2.1", "Jonas Meier"}, {"2.3", "Elira Krasniqi"}, {"3.1", "Tiago Ferreira"},
		{"3.2", "Nadia Brunner"}, {"4.1", "Samuel Rochat"}, {"4.2", "Mira Widmer"}, {"5.2", "Peter Caduff"},
	}
	otherBuildings = []struct {
		name      string
		residents []resident
	}{
		{"Lindenstrasse 14", []resident{{"1A", "Lea Huber"}, {"1B", "Noah Gerber"}, {"2A", "Sofia Conti"}, {"2B", "Yves Monnier"}}},
		{"Parkweg 3", []resident{{"1A", "Eva Steiner"}, {"1B", "Arben Berisha"}, {"2A", "Camille Dubois"}}},
		{"Parkweg 5", []resident{{"1A", "Urs Baumann"}, {"1B", "Giulia Ferrari"}}},
	}
	sampleAppliances = []api.ApplianceInput{
		{Name: "Washer 1", Type: api.ApplianceTypeWasher, DefaultTimerMin: 45},
		{Name: "Washer 2", Type: api.ApplianceTypeWasher, DefaultTimerMin: 60},
		{Name: "Dryer", Type: api.ApplianceTypeDryer, DefaultTimerMin: 50},
	}
)

func (s *seeder) createBuildings(ctx context.Context) (*sampleData, error) {
	managerID, err := s.createUser(ctx, managerEmail)
	if err != nil {
		return nil, err
	}
	sample := &sampleData{managerID: managerID}
	if sample.main, err = s.createBuilding(ctx, managerID, mainBuildingName, mainResidents); err != nil {
		return nil, err
	}
	allDayRoom := api.RoomInput{Name: allDayRoomName, OpenFrom: "00:00", OpenTo: "24:00", SlotMinutes: 120, MaxPerWeek: 7, HorizonDays: 14}
	if _, err := s.createRoom(ctx, managerID, sample.main.id, allDayRoom); err != nil {
		return nil, err
	}
	for _, definition := range otherBuildings {
		other, err := s.createBuilding(ctx, managerID, definition.name, definition.residents)
		if err != nil {
			return nil, err
		}
		sample.others = append(sample.others, other)
	}
	return sample, nil
}

func (s *seeder) createBuilding(ctx context.Context, managerID uuid.UUID, name string, residents []resident) (*sampleBuilding, error) {
	operator := building.NewOperator(s.dependencies.Pool, s.clock)
	managerInvitation, err := operator.CreateBuilding(ctx, api.BuildingInput{Name: name, ManagerOrg: "Genossenschaft am Park"})
	if err != nil {
		return nil, err
	}
	_, err = s.Building.RedeemInvitation(ctx, managerID, api.RedemptionInput{Code: managerInvitation.Code, DisplayName: new("Sandra Frei")})
	if err != nil {
		return nil, err
	}
	created, err := s.createRoom(ctx, managerID, managerInvitation.BuildingID, api.RoomInput{
		Name: "Laundry A", OpenFrom: "07:00", OpenTo: "19:00", SlotMinutes: 120, MaxPerWeek: 3, HorizonDays: 28,
		OpenWeekdays: &[]int{1, 2, 3, 4, 5, 6},
	})
	if err != nil {
		return nil, err
	}
	created.userIDsByLabel, err = s.createResidents(ctx, managerID, created.id, residents)
	return created, err
}

func (s *seeder) createRoom(ctx context.Context, managerID, buildingID uuid.UUID, input api.RoomInput) (*sampleBuilding, error) {
	room, err := s.Building.CreateRoom(ctx, managerID, buildingID, input)
	if err != nil {
		return nil, err
	}
	created := &sampleBuilding{id: buildingID, roomID: room.ID, applianceIDs: map[string]uuid.UUID{}}
	for _, applianceInput := range sampleAppliances {
		appliance, err := s.Building.CreateAppliance(ctx, managerID, room.ID, applianceInput)
		if err != nil {
			return nil, err
		}
		created.applianceIDs[appliance.Name] = appliance.ID
	}
	return created, nil
}

func (s *seeder) createResidents(ctx context.Context, managerID, buildingID uuid.UUID, residents []resident) (map[string]uuid.UUID, error) {
	invitation, err := s.Building.CreateInvitation(ctx, managerID, buildingID, api.InvitationInput{
		Role: api.RoleTenant, MaxUses: 50, ExpiresAt: s.now.AddDate(1, 0, 0),
	})
	if err != nil {
		return nil, err
	}
	userIDsByLabel := map[string]uuid.UUID{}
	for _, person := range residents {
		userID, err := s.createUser(ctx, getResidentEmail(person))
		if err != nil {
			return nil, err
		}
		_, err = s.Building.RedeemInvitation(ctx, userID, api.RedemptionInput{
			Code: invitation.Code, ApartmentLabel: &person.label, DisplayName: &person.displayName,
		})
		if err != nil {
			return nil, err
		}
		userIDsByLabel[person.label] = userID
	}
	return userIDsByLabel, nil
}

func getResidentEmail(person resident) string {
	switch person.label {
	case tenantLabel:
		return tenantEmail
	case neighbourLabel:
		return neighbourEmail
	default:
		return strings.ToLower(strings.ReplaceAll(person.displayName, " ", ".")) + "@example.com"
	}
}

func (s *seeder) createUser(ctx context.Context, email string) (uuid.UUID, error) {
	return s.queries.UpsertUser(ctx, db.UpsertUserParams{AuthSubject: email, Language: string(api.LanguageEn), CreatedAt: s.clock.Now()})
}

// createClosedInvitations adds an expired and a revoked code. The first manager code is the used-up one.
func (s *seeder) createClosedInvitations(ctx context.Context, sample *sampleData) error {
	s.clock.now = s.now.AddDate(0, 0, -70)
	input := api.InvitationInput{Role: api.RoleTenant, MaxUses: 12, ExpiresAt: s.now.AddDate(0, 0, -40)}
	if _, err := s.Building.CreateInvitation(ctx, sample.managerID, sample.main.id, input); err != nil {
		return err
	}
	input.ExpiresAt = s.now.AddDate(0, 1, 0)
	invitation, err := s.Building.CreateInvitation(ctx, sample.managerID, sample.main.id, input)
	if err != nil {
		return err
	}
	_, err = s.Building.RevokeInvitation(ctx, sample.managerID, invitation.ID)
	return err
}
