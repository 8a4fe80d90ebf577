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
	"requestSignInCode": withBody(anyone, func(laundry *testkit.Laundry) any {
		return api.SignInCodeInput{Email: laundry.Anna.Email, Language: api.LanguageDe}
	}),
	"verifySignInCode": withBody(anyone, func(laundry *testkit.Laundry) any {
		return api.VerificationInput{Email: laundry.Anna.Email, Code: laundry.RequestSignInCode(laundry.Anna.Email)}
	}),

	"signOut":              withRecord(anyUser, getNoID, "", nil),
	"getMe":                withRecord(anyUser, getNoID, "", nil),
	"updateMe":             withRecord(anyUser, getNoID, "", api.UserPatch{}),
	"deleteMe":             withRecord(anyUser, getNoID, "", nil),
	"registerPushToken":    withRecord(anyUser, getNoID, "", api.PushTokenInput{Token: "device", Platform: api.PushPlatformAndroid}),
	"openEventSocket":      withRecord(anyUser, getNoID, "", nil),
	"listFaqEntries":       withRecord(anyUser, getNoID, "language=en", nil),
	"createSupportMessage": withRecord(anyUser, getNoID, "", api.SupportMessageInput{Text: "Hello"}),
	"redeemInvitation": withBody(anyUser, func(laundry *testkit.Laundry) any {
		return api.RedemptionInput{Code: laundry.CreateLaundry().CreateInvitation(api.RoleTenant, 1).Code, ApartmentLabel: new("1A")}
	}),
	"listBuildings":      withRecord(anyUser, getNoID, "", nil),
	"listBookings":       withRecord(anyUser, createBookingID, "scope=upcoming", nil),
	"listLatestFeedback": withRecord(anyUser, createFeedbackID, "", nil),
	"listWaitAlerts":     withRecord(anyUser, createWaitAlertID, "", nil),
	"listFixedRequests":  withRecord(anyUser, createRequestID, "", nil),
	"listFaults":         withRecord(anyUser, createFaultID, "", nil),

	"createBuilding": withRecord(anyManager, getNoID, "", api.BuildingInput{Name: "Parkweg 3", ManagerOrg: "Park"}),

	"leaveBuilding": withRecord(members, func(laundry *testkit.Laundry) uuid.UUID { laundry.Building.AddManager(""); return laundry.Building.ID }, "", nil),
	"listRooms":     withRecord(members, getBuildingID, "", nil),
	"getRoom":       withRecord(members, getRoomID, "", nil),
	"getSchedule":   withRecord(members, getRoomID, "", nil),
	"createBooking": withBody(members, func(laundry *testkit.Laundry) any { return laundry.NewSlotInput(tuesdayMorning) }),
	"createWaitAlert": withBody(members, func(laundry *testkit.Laundry) any {
		laundry.Book(laundry.Building.AddTenant("9Z"), tuesdayMorning)
		return laundry.NewSlotInput(tuesdayMorning)
	}),
	"createFixedRequest": withBody(members, func(laundry *testkit.Laundry) any {
		return api.FixedRequestInput{RoomID: laundry.Room.ID, Weekday: 5, StartTime: "08:00", DurationMin: 120}
	}),
	"createFault": {members, func(laundry *testkit.Laundry) exampleRequest {
		return exampleRequest{form: laundry.NewFaultFields(nil)}
	}},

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

func getNoID(*testkit.Laundry) uuid.UUID               { return uuid.Nil }
func getBuildingID(laundry *testkit.Laundry) uuid.UUID { return laundry.Building.ID }
func getRoomID(laundry *testkit.Laundry) uuid.UUID     { return laundry.Room.ID }
func getWasherID(laundry *testkit.Laundry) uuid.UUID   { return laundry.Washer.ID }
func createMemberID(laundry *testkit.Laundry) uuid.UUID {
	return laundry.Building.AddTenant("9Z").MembershipID
}
func createBookingID(laundry *testkit.Laundry) uuid.UUID {
	return laundry.Book(laundry.Anna, mondayMorning).ID
}
func createRequestID(laundry *testkit.Laundry) uuid.UUID {
	return laundry.RequestFixedTime(laundry.Anna, 5, "08:00", 120).ID
}
func createFaultID(laundry *testkit.Laundry) uuid.UUID {
	return laundry.ReportWasher(laundry.Anna, newSmallJPEG()).ID
}

func createFixedTimeID(laundry *testkit.Laundry) uuid.UUID {
	return laundry.CreateFixedTime(laundry.Anna, 5, "08:00", 120).ID
}

func createInvitationID(laundry *testkit.Laundry) uuid.UUID {
	return laundry.CreateInvitation(api.RoleTenant, 1).ID
}

func createCheckedInBookingID(laundry *testkit.Laundry) uuid.UUID {
	laundry.Clock.Advance(15 * time.Minute)
	return createBookingID(laundry)
}

func createNoShowID(laundry *testkit.Laundry) uuid.UUID {
	bookingID := createBookingID(laundry)
	laundry.Clock.Advance(45 * time.Minute)
	return bookingID
}

func createWaitAlertID(laundry *testkit.Laundry) uuid.UUID {
	laundry.Book(laundry.Ben, tuesdayMorning)
	return laundry.CreateWaitAlert(laundry.Anna, tuesdayMorning).ID
}

func createBlockID(laundry *testkit.Laundry) uuid.UUID {
	return testkit.Decode[api.Block](laundry.Manager.Post(laundry.GetRoomPath("/blocks"), exampleBlock), http.StatusCreated).ID
}

func createFeedbackID(laundry *testkit.Laundry) uuid.UUID {
	bookingID := createCheckedInBookingID(laundry)
	laundry.Anna.Post("/bookings/"+bookingID.String()+"/checkout", api.CheckOutInput{Rating: 4}).RequireStatus(http.StatusOK)
	return bookingID
}
