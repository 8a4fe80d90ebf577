package testkit

import (
	"crypto/rand"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/text"
)

// User is a signed-in user who can send requests.
type User struct {
	*Client
	ID          uuid.UUID
	SessionID   uuid.UUID
	Email       string
	DisplayName string
	// MembershipID is set for a user from AddTenant or AddManager.
	MembershipID uuid.UUID
}

// Building is a building in Europe/Zurich. Its builders write rows directly, so they
// cause no event or notification.
type Building struct {
	db.Building
	// Manager has no apartment.
	Manager *User
	server  *Server
}

// CreateUser returns a user with English as their language and no membership.
func (s *Server) CreateUser() *User {
	s.t.Helper()
	ctx, suffix := s.t.Context(), strings.ToLower(rand.Text()[:10])
	user := &User{Email: "user-" + suffix + "@example.com", DisplayName: "Name " + suffix}
	var err error
	user.ID, err = s.Queries.UpsertUser(ctx, db.UpsertUserParams{
		AuthSubject: user.Email, Language: string(api.LanguageEn), CreatedAt: s.Clock.Now(),
	})
	require.NoError(s.t, err)
	require.NoError(s.t, s.Queries.UpdateUser(ctx, db.UpdateUserParams{ID: user.ID, DisplayName: &user.DisplayName}))
	session, err := s.App.Auth.OpenSession(ctx, s.Queries, user.ID)
	require.NoError(s.t, err)
	user.Client, user.SessionID = s.NewClient(session.Token), session.SessionID
	return user
}

// CreateBuilding returns a building with one manager and no room.
func (s *Server) CreateBuilding() *Building {
	s.t.Helper()
	row, err := s.Queries.CreateBuilding(s.t.Context(), db.CreateBuildingParams{
		Name: "Lindenweg 4", ManagerOrg: "Genossenschaft Linde", Timezone: "Europe/Zurich",
	})
	require.NoError(s.t, err)
	building := &Building{Building: row, server: s}
	building.Manager = building.AddManager("")
	return building
}

// AddTenant returns a new user who is a tenant of the building.
func (b *Building) AddTenant(apartmentLabel string) *User {
	b.server.t.Helper()
	user := b.server.CreateUser()
	user.MembershipID = b.AddMember(user, api.RoleTenant, apartmentLabel)
	return user
}

// AddManager returns a new user who is a manager of the building. apartmentLabel may be empty.
func (b *Building) AddManager(apartmentLabel string) *User {
	b.server.t.Helper()
	user := b.server.CreateUser()
	user.MembershipID = b.AddMember(user, api.RoleManager, apartmentLabel)
	return user
}

// AddMember makes an existing user a member and returns the membership id.
func (b *Building) AddMember(user *User, role api.Role, apartmentLabel string) uuid.UUID {
	b.server.t.Helper()
	membership, err := b.server.Queries.UpsertMembership(b.server.t.Context(), db.UpsertMembershipParams{
		UserID: user.ID, BuildingID: b.ID, Role: string(role),
		ApartmentLabel: apartmentLabel, ApartmentKey: text.ToComparisonKey(apartmentLabel),
	})
	require.NoError(b.server.t, err)
	return membership.ID
}

// AddRoom returns a room that is open every day from 08:00 to 20:00, with 120-minute slots,
// 2 bookings a week and a horizon of 28 days, unless an option changes that.
func (b *Building) AddRoom(options ...func(*db.CreateRoomParams)) db.Room {
	b.server.t.Helper()
	params := db.CreateRoomParams{
		BuildingID: b.ID, Name: "Laundry room", OpenFromMin: 8 * 60, OpenToMin: 20 * 60,
		SlotMinutes: 120, MaxPerWeek: 2, HorizonDays: 28, OpenWeekdays: []int{1, 2, 3, 4, 5, 6, 7},
	}
	for _, option := range options {
		option(&params)
	}
	room, err := b.server.Queries.CreateRoom(b.server.t.Context(), params)
	require.NoError(b.server.t, err)
	return room
}

// AddAppliance returns an appliance with a 60-minute default timer.
func (b *Building) AddAppliance(roomID uuid.UUID, name string, applianceType api.ApplianceType) db.Appliance {
	b.server.t.Helper()
	appliance, err := b.server.Queries.CreateAppliance(b.server.t.Context(), db.CreateApplianceParams{
		RoomID: roomID, Name: name, Type: string(applianceType), DefaultTimerMin: 60,
	})
	require.NoError(b.server.t, err)
	return appliance
}
