package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/testkit"
)

// jsonObject is a request body that need not fit the contract.
type jsonObject = map[string]any

// addLaundryFixture adds a building with its room and members to an existing server.
func addLaundryFixture(t *testing.T, server *testkit.Server) *laundryFixture {
	t.Helper()
	building := server.CreateBuilding()
	room := building.AddRoom()
	return &laundryFixture{
		Server: server, t: t, building: building, room: room,
		washer:  building.AddAppliance(room.ID, "Washer 1", api.ApplianceTypeWasher),
		manager: building.Manager, tenant: building.AddTenant("2A"), neighbour: building.AddTenant("3B"),
	}
}

func (f *laundryFixture) getBuildingPath(suffix string) string {
	return "/buildings/" + f.building.ID.String() + suffix
}

func (f *laundryFixture) getRoomPath(suffix string) string {
	return "/rooms/" + f.room.ID.String() + suffix
}

func (f *laundryFixture) createInvitation(role api.Role, maxUses int) api.Invitation {
	input := api.InvitationInput{Role: role, MaxUses: maxUses, ExpiresAt: f.Clock.Now().Add(7 * 24 * time.Hour)}
	return testkit.Decode[api.Invitation](f.manager.Post(f.getBuildingPath("/invitations"), input), http.StatusCreated)
}

func (f *laundryFixture) getInvitation(invitationID uuid.UUID) api.Invitation {
	for _, invitation := range testkit.Decode[api.InvitationList](f.manager.Get(f.getBuildingPath("/invitations")), http.StatusOK).Items {
		if invitation.ID == invitationID {
			return invitation
		}
	}
	return api.Invitation{}
}

func (f *laundryFixture) newSlotInput(zurichStart string) api.SlotInput {
	return api.SlotInput{RoomID: f.room.ID, Start: testkit.ParseZurichTime(zurichStart)}
}

func (f *laundryFixture) createBooking(user *testkit.User, zurichStart string) api.Booking {
	return testkit.Decode[api.Booking](user.Post("/bookings", f.newSlotInput(zurichStart)), http.StatusCreated)
}

func (f *laundryFixture) createTuesdayWaitAlert(user *testkit.User) api.WaitAlert {
	return testkit.Decode[api.WaitAlert](user.Post("/wait-alerts", f.newSlotInput(tuesdayMorning)), http.StatusCreated)
}

func (f *laundryFixture) newFixedRequestInput() api.FixedRequestInput {
	return api.FixedRequestInput{RoomID: f.room.ID, Weekday: 5, StartTime: "08:00", DurationMin: 120}
}

func (f *laundryFixture) requestFixedTime(user *testkit.User) api.FixedRequest {
	return testkit.Decode[api.FixedRequest](user.Post("/fixed-requests", f.newFixedRequestInput()), http.StatusCreated)
}

func (f *laundryFixture) createFixedTime(user *testkit.User) api.FixedRequest {
	path := "/fixed-requests/" + f.requestFixedTime(user).ID.String() + "/approve"
	return testkit.Decode[api.FixedRequest](f.manager.Post(path, nil), http.StatusOK)
}

func (f *laundryFixture) getSlotState(zurichStart string) api.SlotState {
	for _, slot := range testkit.Decode[api.Schedule](f.manager.Get(f.getRoomPath("/schedule")), http.StatusOK).Slots {
		if slot.Start.Equal(testkit.ParseZurichTime(zurichStart)) {
			return slot.State
		}
	}
	return ""
}

func redeemCode(user *testkit.User, code, apartmentLabel string) testkit.Response {
	return user.Post("/invitations/redeem", api.RedemptionInput{Code: code, ApartmentLabel: &apartmentLabel})
}

func joinBuilding(user *testkit.User, code, apartmentLabel string) api.Membership {
	return testkit.Decode[api.Membership](redeemCode(user, code, apartmentLabel), http.StatusOK)
}

func getMe(user *testkit.User) api.User {
	return testkit.Decode[api.User](user.Get("/me"), http.StatusOK)
}

func getMembershipPath(membershipID uuid.UUID) string {
	return "/memberships/" + membershipID.String()
}

// collectPagedField reads a list in pages of two and returns one field of every item.
func collectPagedField(user *testkit.User, path, field string) []string {
	type listPage struct {
		Items      []jsonObject `json:"items"`
		NextCursor string       `json:"nextCursor"`
	}
	var values []string
	for query := "?limit=2"; ; {
		list := testkit.Decode[listPage](user.Get(path+query), http.StatusOK)
		for _, item := range list.Items {
			values = append(values, item[field].(string))
		}
		if list.NextCursor == "" {
			return values
		}
		query = "?limit=2&cursor=" + list.NextCursor
	}
}
