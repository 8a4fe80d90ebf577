package apitest

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

// allowed stands for any 2xx status.
const allowed = http.StatusOK

// callerCase is a kind of caller with the status that they get from each audience's operations.
type callerCase struct {
	name      string
	getClient func(laundry *testkit.Laundry) *testkit.Client
	// isOutsider marks callers who must learn nothing about the building.
	isOutsider bool
	// statuses is indexed by audience: anyone, anyUser, anyManager, members, managers, owner, ownerAndManagers.
	statuses [ownerAndManagers + 1]int
}

func leaveBuilding(laundry *testkit.Laundry, user *testkit.User) *testkit.Client {
	user.Post(laundry.GetBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)
	return user.Client
}

var callerCases = []callerCase{
	{"anonymous", func(laundry *testkit.Laundry) *testkit.Client { return laundry.Anonymous }, true,
		[...]int{allowed, 401, 401, 401, 401, 401, 401}},
	{"non-member", func(laundry *testkit.Laundry) *testkit.Client { return laundry.CreateUser().Client }, true,
		[...]int{allowed, allowed, 403, 404, 404, 404, 404}},
	{"another building's manager", func(laundry *testkit.Laundry) *testkit.Client { return laundry.CreateBuilding().Manager.Client }, true,
		[...]int{allowed, allowed, allowed, 404, 404, 404, 404}},
	{"former manager", func(laundry *testkit.Laundry) *testkit.Client {
		return leaveBuilding(laundry, laundry.Building.AddManager("7A"))
	}, true,
		[...]int{allowed, allowed, 403, 404, 404, 404, 404}},
	{"another tenant", func(laundry *testkit.Laundry) *testkit.Client { return laundry.Building.AddTenant("7B").Client }, false,
		[...]int{allowed, allowed, 403, allowed, 403, 404, 404}},
	{"manager", func(laundry *testkit.Laundry) *testkit.Client { return laundry.Building.AddManager("7C").Client }, false,
		[...]int{allowed, allowed, allowed, allowed, allowed, 404, allowed}},
	{"tenant who owns the record", func(laundry *testkit.Laundry) *testkit.Client { return laundry.Anna.Client }, false,
		[...]int{allowed, allowed, 403, allowed, 403, allowed, allowed}},
	{"former member who owns the record", func(laundry *testkit.Laundry) *testkit.Client { return leaveBuilding(laundry, laundry.Anna) }, true,
		[...]int{allowed, allowed, 403, 404, 404, 404, 404}},
}

func TestEveryOperationHasACase(t *testing.T) {
	t.Parallel()
	var operationIDs []string
	for _, operation := range listContractOperations(t) {
		operationIDs = append(operationIDs, operation.OperationID)
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(operationCases)))
}

func TestEveryOperationAdmitsOnlyItsAudience(t *testing.T) {
	t.Parallel()
	for _, operation := range listContractOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			t.Parallel()
			server := testkit.NewServer(t)
			laundry, request := operation.prepare(server)
			for _, caller := range callerCases {
				response := operation.send(caller.getClient(laundry), request)

				status := getAuthorizationStatus(operation, response)
				assert.Equal(t, caller.statuses[operationCases[operation.OperationID].audience], status, "%s got %s", caller.name, response.Body)
				if caller.isOutsider && operation.OperationID != "verifySignInCode" {
					assert.NotContains(t, string(response.Body), laundry.Building.ID.String(), caller.name)
				}
				// A write that succeeded may have used up the records.
				if status == allowed && operation.method != http.MethodGet {
					laundry, request = operation.prepare(server)
				}
			}
		})
	}
}

func getAuthorizationStatus(operation contractOperation, response testkit.Response) int {
	// No listener runs here, so an authorised socket request ends in service_unavailable.
	isAuthorizedSocket := operation.OperationID == "openEventSocket" && response.Status == http.StatusServiceUnavailable
	if isAuthorizedSocket || response.Status < http.StatusMultipleChoices {
		return allowed
	}
	return response.Status
}

func TestTenantCannotChangeTheirOwnApartmentLabel(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.Anna.Patch(getMembershipPath(laundry.Anna.MembershipID), api.MemberPatch{ApartmentLabel: "9Z"})

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
