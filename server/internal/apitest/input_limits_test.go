package apitest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

type fieldLimit struct {
	operationID string
	field       string
	minimum     int
	maximum     int
}

var (
	// A minimum of 1 means that the text must not be blank.
	textLimits = []fieldLimit{
		{"updateMe", "displayName", 1, 80}, {"redeemInvitation", "displayName", 1, 80},
		{"createBuilding", "name", 1, 80}, {"createBuilding", "managerOrg", 1, 80},
		{"updateBuilding", "name", 1, 80}, {"updateBuilding", "managerOrg", 1, 80},
		{"createRoom", "name", 1, 80}, {"updateRoom", "name", 1, 80},
		{"createAppliance", "name", 1, 80}, {"updateAppliance", "name", 1, 80},
		{"redeemInvitation", "apartmentLabel", 0, 20}, {"updateMember", "apartmentLabel", 0, 20},
		{"checkOut", "comment", 0, 500}, {"createFixedRequest", "note", 0, 500},
		{"createBlock", "reason", 1, 500}, {"cancelManagedBooking", "reason", 1, 500},
		{"createSupportMessage", "text", 1, 2000},
	}
	numberLimits = []fieldLimit{
		{"updateMe", "reminderLeadMin", 5, 1440}, {"createInvitation", "maxUses", 1, 1000},
		{"updateRoom", "slotMinutes", 60, 480}, {"updateRoom", "maxPerWeek", 1, 50}, {"updateRoom", "horizonDays", 1, 60},
		{"updateAppliance", "defaultTimerMin", 5, 240}, {"checkOut", "rating", 1, 5}, {"createFixedRequest", "weekday", 1, 7},
	}
)

// send sets the field in a new example request of its operation.
func (l fieldLimit) send(t *testing.T, server *testkit.Server, operations []contractOperation, value any) testkit.Response {
	t.Helper()
	index := slices.IndexFunc(operations, func(operation contractOperation) bool { return operation.OperationID == l.operationID })
	return prepareOperation(server, operations[index]).sendField(t, l.field, value)
}

func (l fieldLimit) assertAccepted(t *testing.T, response testkit.Response) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusMultipleChoices, "%s %s: %s", l.operationID, l.field, response.Body)
}

func TestTextLimitsCountCodePoints(t *testing.T) {
	t.Parallel()
	server, operations := testkit.NewServer(t), listContractOperations(t)

	for _, limit := range textLimits {
		limit.assertAccepted(t, limit.send(t, server, operations, strings.Repeat("🧺", limit.maximum)))
		limit.send(t, server, operations, strings.Repeat("a", limit.maximum+1)).RequireInvalidField(limit.field)
	}
}

func TestRequiredTextMustNotBeBlank(t *testing.T) {
	t.Parallel()
	server, operations := testkit.NewServer(t), listContractOperations(t)

	for _, limit := range textLimits {
		if limit.minimum > 0 {
			limit.send(t, server, operations, " \n\u00a0\u200b").RequireInvalidField(limit.field)
		}
	}
}

func TestNumberLimitsAreInclusive(t *testing.T) {
	t.Parallel()
	server, operations := testkit.NewServer(t), listContractOperations(t)

	for _, limit := range numberLimits {
		limit.assertAccepted(t, limit.send(t, server, operations, limit.minimum))
		limit.assertAccepted(t, limit.send(t, server, operations, limit.maximum))
		limit.send(t, server, operations, limit.minimum-1).RequireInvalidField(limit.field)
		limit.send(t, server, operations, limit.maximum+1).RequireInvalidField(limit.field)
	}
}

func TestJSONBodyIsLimitedTo64KiB(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).CreateUser()
	largestBody := "{" + strings.Repeat(" ", 64<<10-2) + "}"

	user.Patch("/me", largestBody).RequireStatus(http.StatusOK)
	user.Patch("/me", largestBody+" ").RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestFieldNameInAnotherCaseBypassesNoLimit(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).CreateUser()

	user.Patch("/me", jsonObject{"DISPLAYNAME": strings.Repeat("a", 81), "LANGUAGE": "xx"}).RequireStatus(http.StatusOK)

	assert.Equal(t, user.DisplayName, getMe(user).DisplayName)
}

func TestNameInAnyScriptIsStoredAsTyped(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).CreateUser()
	const name = `Zoë d'Aujourd'hui; <b>李</b> "%s" 👩‍👧`

	user.Patch("/me", api.UserPatch{DisplayName: new(name)}).RequireStatus(http.StatusOK)

	assert.Equal(t, name, getMe(user).DisplayName)
}

func TestPageHoldsAtMostOneHundredRows(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	for range 101 {
		laundry.CreateInvitation(api.RoleTenant, 1)
	}

	list := testkit.Decode[api.InvitationList](laundry.Manager.Get(laundry.GetBuildingPath("/invitations?limit=100")), http.StatusOK)

	assert.Len(t, list.Items, 100)
	assert.NotNil(t, list.NextCursor)
	laundry.Manager.Get(laundry.GetBuildingPath("/invitations?limit=101")).RequireInvalidField("limit")
}
