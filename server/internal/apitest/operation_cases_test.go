package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/testkit"
)

var (
	exampleBlock      = api.BlockInput{Start: testkit.ParseZurichTime(tuesdayMorning), End: testkit.ParseZurichTime(tuesdayNoon), Reason: "Service"}
	exampleInvitation = api.InvitationInput{Role: api.RoleTenant, MaxUses: 1, ExpiresAt: testkit.ParseZurichTime(fridayMorning)}
	examplePreview    = api.RoomPreviewInput{OpenFrom: "08:00", OpenTo: "20:00", SlotMinutes: 60, OpenWeekdays: []int{1}}
)

// operationCases has one entry for each operation of openapi.yaml.
var operationCases = map[string]operationCase{
	"getHealth":    withRecord(anyone, getNoID, "", nil),
	"getReadiness": withRecord(anyone, getNoID, "", nil),
	"requestSignInCode": withBody(anyone, func(f *laundryFixture) any {
		return api.SignInCodeInput{Email: f.tenant.Email, Language: api.LanguageDe}
	}),
	"verifySignInCode": withBody(anyone, func(f *laundryFixture) any {
		return api.VerificationInput{Email: f.tenant.Email, Code: f.RequestSignInCode(f.tenant.Email)}
	}),

	"signOut":              withRecord(anyUser, getNoID, "", nil),
	"getMe":                withRecord(anyUser, getNoID, "", nil),
	"updateMe":             withRecord(anyUser, getNoID, "", api.UserPatch{}),
	"deleteMe":             withRecord(anyUser, getNoID, "", nil),
	"registerPushToken":    withRecord(anyUser, getNoID, "", api.PushTokenInput{Token: "device", Platform: api.PushPlatformAndroid}),
	"openEventSocket":      withRecord(anyUser, getNoID, "", nil),
	"listFaqEntries":       withRecord(anyUser, getNoID, "language=en", nil),
	"createSupportMessage": withRecord(anyUser, getNoID, "", api.SupportMessageInput{Text: "Hello"}),
	"redeemInvitation": withBody(anyUser, func(f *laundryFixture) any {
		return api.RedemptionInput{Code: addLaundryFixture(f.t, f.Server).createInvitation(api.RoleTenant, 1).Code, ApartmentLabel: new("1A")}
	}),
	"listBuildings":      withRecord(anyUser, getNoID, "", nil),
	"listBookings":       withRecord(anyUser, createBookingID, "scope=upcoming", nil),
	"listLatestFeedback": withRecord(anyUser, createFeedbackID, "", nil),
	"listWaitAlerts":     withRecord(anyUser, createWaitAlertID, "", nil),
	"listFixedRequests":  withRecord(anyUser, createRequestID, "", nil),
	"listFaults":         withRecord(anyUser, createFaultID, "", nil),

	"createBuilding": withRecord(anyManager, getNoID, "", api.BuildingInput{Name: "Parkweg 3", ManagerOrg: "Park"}),

	"leaveBuilding": withRecord(members, func(f *laundryFixture) uuid.UUID { f.building.AddManager(""); return f.building.ID }, "", nil),
	"listRooms":     withRecord(members, getBuildingID, "", nil),
	"getRoom":       withRecord(members, getRoomID, "", nil),
	"getSchedule":   withRecord(members, getRoomID, "", nil),
	"createBooking": withBody(members, func(f *laundryFixture) any { return f.newSlotInput(tuesdayMorning) }),
	"createWaitAlert": withBody(members, func(f *laundryFixture) any {
		f.createBooking(f.building.AddTenant("9Z"), tuesdayMorning)
		return f.newSlotInput(tuesdayMorning)
	}),
	"createFixedRequest": withBody(members, func(f *laundryFixture) any { return f.newFixedRequestInput() }),
	"createFault":        {members, func(f *laundryFixture) exampleRequest { return exampleRequest{form: f.newFaultFields(nil)} }},

	"getBuilding":               withRecord(managers, getBuildingID, "", nil),
	"updateBuilding":            withRecord(managers, getBuildingID, "", api.BuildingPatch{}),
	"listMembers":               withRecord(managers, getBuildingID, "", nil),
	"updateMember":              withRecord(managers, createMemberID, "", api.MemberPatch{ApartmentLabel: "1A"}),
	"removeMember":              withRecord(managers, createMemberID, "", nil),
	"listInvitations":           withRecord(managers, getBuildingID, "", nil),
	"createInvitation":          withRecord(managers, getBuildingID, "", exampleInvitation),
	"revokeInvitation":          withRecord(managers, createInvitationID, "", nil),
	"createRoom":                withRecord(managers, getBuildingID, "", newRoomInput("08:00", "20:00", 120)),
	"previewRoom":               withRecord(managers, getBuildingID, "", examplePreview),
	"updateRoom":                withRecord(managers, getRoomID, "", api.RoomPatch{}),
	"archiveRoom":               withRecord(managers, getRoomID, "", nil),
	"createAppliance":           withRecord(managers, getRoomID, "", api.ApplianceInput{Name: "Dryer", Type: api.ApplianceTypeDryer, DefaultTimerMin: 50}),
	"updateAppliance":           withRecord(managers, getWasherID, "", api.AppliancePatch{}),
	"archiveAppliance":          withRecord(managers, getWasherID, "", nil),
	"listManagedBookings":       withRecord(managers, getBuildingID, "", nil),
	"cancelManagedBooking":      withRecord(managers, createBookingID, "", api.CancellationInput{Reason: "Service"}),
	"listBuildingFeedback":      withRecord(managers, getBuildingID, "", nil),
	"listBuildingFixedRequests": withRecord(managers, getBuildingID, "status=pending", nil),
	"approveFixedRequest":       withRecord(managers, createRequestID, "", nil),
	"rejectFixedRequest":        withRecord(managers, createRequestID, "", nil),
	"listBlocks":                withRecord(managers, getBuildingID, "", nil),
	"createBlock":               withRecord(managers, getRoomID, "", exampleBlock),
	"deleteBlock":               withRecord(managers, createBlockID, "", nil),
	"listBuildingFaults":        withRecord(managers, getBuildingID, "resolved=false", nil),
	"updateFault":               withRecord(managers, createFaultID, "", api.FaultReportPatch{Status: api.FaultStatusResolved}),
	"resolveApplianceFaults":    withRecord(managers, getWasherID, "", nil),

	"getBooking":      withRecord(owner, createBookingID, "", nil),
	"cancelBooking":   withRecord(owner, createBookingID, "", nil),
	"checkIn":         withRecord(owner, createBookingID, "", nil),
	"reclaimBooking":  withRecord(owner, createNoShowID, "", nil),
	"checkOut":        withRecord(owner, createCheckedInBookingID, "", api.CheckOutInput{Rating: 4}),
	"deleteWaitAlert": withRecord(owner, createWaitAlertID, "", nil),

	"endFixedRequest": withRecord(ownerAndManagers, createFixedTimeID, "", nil),
	"getFault":        withRecord(ownerAndManagers, createFaultID, "", nil),
	"getFaultPhoto":   withRecord(ownerAndManagers, createFaultID, "", nil),
}

func getNoID(*laundryFixture) uuid.UUID           { return uuid.Nil }
func getBuildingID(f *laundryFixture) uuid.UUID   { return f.building.ID }
func getRoomID(f *laundryFixture) uuid.UUID       { return f.room.ID }
func getWasherID(f *laundryFixture) uuid.UUID     { return f.washer.ID }
func createMemberID(f *laundryFixture) uuid.UUID  { return f.building.AddTenant("9Z").MembershipID }
func createBookingID(f *laundryFixture) uuid.UUID { return f.createBooking(f.tenant, mondayMorning).ID }
func createRequestID(f *laundryFixture) uuid.UUID { return f.requestFixedTime(f.tenant).ID }
func createFaultID(f *laundryFixture) uuid.UUID {
	return f.reportWasher(f.tenant, newSmallJPEG(f.t)).ID
}

func createFixedTimeID(f *laundryFixture) uuid.UUID {
	return f.createFixedTime(f.tenant).ID
}

func createInvitationID(f *laundryFixture) uuid.UUID {
	return f.createInvitation(api.RoleTenant, 1).ID
}

func createCheckedInBookingID(f *laundryFixture) uuid.UUID {
	f.Clock.Advance(15 * time.Minute)
	return createBookingID(f)
}

func createNoShowID(f *laundryFixture) uuid.UUID {
	bookingID := createBookingID(f)
	f.Clock.Advance(45 * time.Minute)
	return bookingID
}

func createWaitAlertID(f *laundryFixture) uuid.UUID {
	f.createBooking(f.neighbour, tuesdayMorning)
	return f.createTuesdayWaitAlert(f.tenant).ID
}

func createBlockID(f *laundryFixture) uuid.UUID {
	return testkit.Decode[api.Block](f.manager.Post(f.getRoomPath("/blocks"), exampleBlock), http.StatusCreated).ID
}

func createFeedbackID(f *laundryFixture) uuid.UUID {
	bookingID := createCheckedInBookingID(f)
	f.tenant.Post("/bookings/"+bookingID.String()+"/checkout", api.CheckOutInput{Rating: 4}).RequireStatus(http.StatusOK)
	return bookingID
}
