package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestManagerAddsABuildingAndBecomesItsManager(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.manager.Post("/buildings", api.BuildingInput{Name: " Parkweg 3 ", ManagerOrg: "Régie du Lac"})

	building := testkit.Decode[api.Building](response, http.StatusCreated)
	assert.Equal(t, api.Building{ID: building.ID, Name: "Parkweg 3", ManagerOrg: "Régie du Lac", Timezone: "Europe/Zurich", MemberCount: 1}, building)
	assert.Equal(t, building, testkit.Decode[api.Building](f.manager.Get("/buildings/"+building.ID.String()), http.StatusOK))
}

func TestBuildingTakesOnlyAnIANATimezone(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	create := func(timezone string) testkit.Response {
		return f.manager.Post("/buildings", api.BuildingInput{Name: "Parkweg 3", ManagerOrg: "Park", Timezone: &timezone})
	}

	assert.Equal(t, "Europe/Lisbon", testkit.Decode[api.Building](create("Europe/Lisbon"), http.StatusCreated).Timezone)
	for _, timezone := range []string{"", "Local", "Zurich", "Europe", "+01:00"} {
		create(timezone).RequireInvalidField("timezone")
	}
}

func TestRenamingABuildingChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.manager.Patch(f.getBuildingPath(""), api.BuildingPatch{Name: new("Lindenweg 6")}).RequireStatus(http.StatusOK)

	membership := getMe(f.tenant).Memberships[0]
	assert.Equal(t, "Lindenweg 6", membership.BuildingName)
	assert.Equal(t, f.building.ManagerOrg, membership.ManagerOrg)
}

func TestBuildingsAreListedInNaturalOrderAcrossPages(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	for _, name := range []string{"Lindenweg 10", "zelgstrasse 1", "Äussere Gasse 2", "Lindenweg 4"} {
		f.manager.Post("/buildings", api.BuildingInput{Name: name, ManagerOrg: "Park"}).RequireStatus(http.StatusCreated)
	}

	names := collectPagedField(f.manager, "/buildings", "name")

	assert.Equal(t, []string{"Äussere Gasse 2", "Lindenweg 4", "Lindenweg 4", "Lindenweg 10", "zelgstrasse 1"}, names)
}

func TestBuildingCountsWhatIsInUse(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.building.AddTenant("3 b")
	archivedRoom := f.building.AddRoom()
	f.building.AddAppliance(archivedRoom.ID, "Dryer", api.ApplianceTypeDryer)
	f.manager.Delete("/rooms/" + archivedRoom.ID.String()).RequireStatus(http.StatusNoContent)
	f.createInvitation(api.RoleTenant, 1)
	f.requestFixedTime(f.tenant)
	f.reportWasher(f.tenant, nil)

	building := testkit.Decode[api.Building](f.manager.Get(f.getBuildingPath("")), http.StatusOK)

	assert.Equal(t, api.Building{
		ID: f.building.ID, Name: f.building.Name, ManagerOrg: f.building.ManagerOrg, Timezone: f.building.Timezone,
		RoomCount: 1, ApplianceCount: 1, ApartmentCount: 2, MemberCount: 4, ActiveInvitationCount: 1, OpenFaultCount: 1, PendingRequestCount: 1,
	}, building)
}

func TestBuildingListTotalsCoverAllPages(t *testing.T) {
	t.Parallel()
	first := newLaundryFixture(t)
	second := addLaundryFixture(t, first.Server)
	second.building.AddMember(first.manager, api.RoleManager, "")
	for _, f := range []*laundryFixture{first, second} {
		f.requestFixedTime(f.tenant)
		f.reportWasher(f.tenant, nil)
	}

	list := testkit.Decode[api.BuildingList](first.manager.Get("/buildings?limit=1"), http.StatusOK)

	assert.Len(t, list.Items, 1)
	assert.Equal(t, 2, list.OpenFaultCount)
	assert.Equal(t, 2, list.PendingRequestCount)
}
