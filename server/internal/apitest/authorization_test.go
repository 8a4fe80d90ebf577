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
	getClient func(f *laundryFixture) *testkit.Client
	// isOutsider marks callers who must learn nothing about the building.
	isOutsider bool
	// statuses is indexed by audience: anyone, anyUser, anyManager, members, managers, owner, ownerAndManagers.
	statuses [ownerAndManagers + 1]int
}

func leaveBuilding(f *laundryFixture, user *testkit.User) *testkit.Client {
	user.Post(f.getBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)
	return user.Client
}

var callerCases = []callerCase{
	{"anonymous", func(f *laundryFixture) *testkit.Client { return f.Anonymous }, true,
		[...]int{allowed, 401, 401, 401, 401, 401, 401}},
	{"non-member", func(f *laundryFixture) *testkit.Client { return f.CreateUser().Client }, true,
		[...]int{allowed, allowed, 403, 404, 404, 404, 404}},
	{"another building's manager", func(f *laundryFixture) *testkit.Client { return f.CreateBuilding().Manager.Client }, true,
		[...]int{allowed, allowed, allowed, 404, 404, 404, 404}},
	{"former manager", func(f *laundryFixture) *testkit.Client { return leaveBuilding(f, f.building.AddManager("7A")) }, true,
		[...]int{allowed, allowed, 403, 404, 404, 404, 404}},
	{"another tenant", func(f *laundryFixture) *testkit.Client { return f.building.AddTenant("7B").Client }, false,
		[...]int{allowed, allowed, 403, allowed, 403, 404, 404}},
	{"manager", func(f *laundryFixture) *testkit.Client { return f.building.AddManager("7C").Client }, false,
		[...]int{allowed, allowed, allowed, allowed, allowed, 404, allowed}},
	{"tenant who owns the record", func(f *laundryFixture) *testkit.Client { return f.tenant.Client }, false,
		[...]int{allowed, allowed, 403, allowed, 403, allowed, allowed}},
	{"former member who owns the record", func(f *laundryFixture) *testkit.Client { return leaveBuilding(f, f.tenant) }, true,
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
			f, request := operation.prepare(t, server)
			for _, caller := range callerCases {
				response := operation.send(caller.getClient(f), request)

				status := getAuthorizationStatus(operation, response)
				assert.Equal(t, caller.statuses[operationCases[operation.OperationID].audience], status, "%s got %s", caller.name, response.Body)
				if caller.isOutsider && operation.OperationID != "verifySignInCode" {
					assert.NotContains(t, string(response.Body), f.building.ID.String(), caller.name)
				}
				// A write that succeeded may have used up the records.
				if status == allowed && operation.method != http.MethodGet {
					f, request = operation.prepare(t, server)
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
	f := newLaundryFixture(t)

	f.tenant.Patch(getMembershipPath(f.tenant.MembershipID), api.MemberPatch{ApartmentLabel: "9Z"}).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
