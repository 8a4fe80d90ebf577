package testkit

import (
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/db"
)

// Laundry is a server with one building, one room, one washer and three tenants in separate apartments.
// Its methods take times as "YYYY-MM-DD HH:MM" in Zurich. Those named Send return the response;
// the others require success.
type Laundry struct {
	*Server
	Building *Building
	Room     db.Room
	Washer   db.Appliance
	Manager  *User
	Anna     *User
	Ben      *User
	Carla    *User
}

// CreateLaundry adds a building to the server. roomOptions are those of Building.AddRoom.
func (s *Server) CreateLaundry(roomOptions ...func(*db.CreateRoomParams)) *Laundry {
	s.t.Helper()
	building := s.CreateBuilding()
	room := building.AddRoom(roomOptions...)
	return &Laundry{
		Server:   s,
		Building: building,
		Room:     room,
		Washer:   building.AddAppliance(room.ID, "Washer 1", api.ApplianceTypeWasher),
		Manager:  building.Manager,
		Anna:     building.AddTenant("1A"),
		Ben:      building.AddTenant("2B"),
		Carla:    building.AddTenant("3C"),
	}
}

// SetTime moves the clock and runs no job.
func (l *Laundry) SetTime(localTime string) {
	l.Clock.Set(ParseZurichTime(localTime))
}

// RunJobsAt moves the clock, runs every job and dispatches the notifications.
func (l *Laundry) RunJobsAt(localTime string) {
	l.t.Helper()
	l.SetTime(localTime)
	require.NoError(l.t, l.App.Jobs.RunOnce(l.t.Context()))
}

// GetBuildingPath returns the building's URL path with suffix.
func (l *Laundry) GetBuildingPath(suffix string) string {
	return "/buildings/" + l.Building.ID.String() + suffix
}

// GetRoomPath returns the room's URL path with suffix.
func (l *Laundry) GetRoomPath(suffix string) string {
	return "/rooms/" + l.Room.ID.String() + suffix
}

// GetRoom returns the room as a tenant sees it.
func (l *Laundry) GetRoom() api.Room {
	l.t.Helper()
	return Decode[api.Room](l.Anna.Get(l.GetRoomPath("")), http.StatusOK)
}

// UpdateRoom changes the room's settings as its manager.
func (l *Laundry) UpdateRoom(patch api.RoomPatch) {
	l.t.Helper()
	l.Manager.Patch(l.GetRoomPath(""), patch).RequireStatus(http.StatusOK)
}

// CreateInvitation returns a code that is valid for 7 days.
func (l *Laundry) CreateInvitation(role api.Role, maxUses int) api.Invitation {
	l.t.Helper()
	input := api.InvitationInput{Role: role, MaxUses: maxUses, ExpiresAt: l.Clock.Now().Add(7 * 24 * time.Hour)}
	return Decode[api.Invitation](l.Manager.Post(l.GetBuildingPath("/invitations"), input), http.StatusCreated)
}

// GetInvitation returns an invitation from the manager's list.
func (l *Laundry) GetInvitation(invitationID uuid.UUID) api.Invitation {
	l.t.Helper()
	invitations := Decode[api.InvitationList](l.Manager.Get(l.GetBuildingPath("/invitations")), http.StatusOK).Items
	index := slices.IndexFunc(invitations, func(invitation api.Invitation) bool { return invitation.ID == invitationID })
	require.NotEqual(l.t, -1, index, "invitation %s is not listed", invitationID)
	return invitations[index]
}
