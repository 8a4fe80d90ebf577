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
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.Manager.Post("/buildings", api.BuildingInput{Name: " Parkweg 3 ", ManagerOrg: "Régie du Lac"})

	building := testkit.Decode[api.Building](response, http.StatusCreated)
	assert.Equal(t, api.Building{ID: building.ID, Name: "Parkweg 3", ManagerOrg: "Régie du Lac", Timezone: "Europe/Zurich", MemberCount: 1}, building)
	assert.Equal(t, building, testkit.Decode[api.Building](laundry.Manager.Get("/buildings/"+building.ID.String()), http.StatusOK))
}

func TestBuildingTakesOnlyAnIANATimezone(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	create := func(timezone string) testkit.Response {
		return laundry.Manager.Post("/buildings", api.BuildingInput{Name: "Parkweg 3", ManagerOrg: "Park", Timezone: &timezone})
	}

	assert.Equal(t, "Europe/Lisbon", testkit.Decode[api.Building](create("Europe/Lisbon"), http.StatusCreated).Timezone)
	for _, timezone := range []string{"", "Local", "Zurich", "Europe", "+01:00"} {
		create(timezone).RequireInvalidField("timezone")
	}
}

func TestRenamingABuildingChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Manager.Patch(laundry.GetBuildingPath(""), api.BuildingPatch{Name: new("Lindenweg 6")}).RequireStatus(http.StatusOK)

	membership := getMe(laundry.Anna).Memberships[0]
	assert.Equal(t, "Lindenweg 6", membership.BuildingName)
	assert.Equal(t, laundry.Building.ManagerOrg, membership.ManagerOrg)
}

func TestBuildingsAreListedInNaturalOrderAcrossPages(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	for _, name := range []string{"Lindenweg 10", "zelgstrasse 1", "Äussere Gasse 2", "Lindenweg 4"} {
		laundry.Manager.Post("/buildings", api.BuildingInput{Name: name, ManagerOrg: "Park"}).RequireStatus(http.StatusCreated)
	}

	names := collectPagedField(laundry.Manager, "/buildings", "name")

	assert.Equal(t, []string{"Äussere Gasse 2", "Lindenweg 4", "Lindenweg 4", "Lindenweg 10", "zelgstrasse 1"}, names)
}

func TestBuildingCountsWhatIsInUse(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Building.AddTenant("2 b")
	archivedRoom := laundry.Building.AddRoom()
	laundry.Building.AddAppliance(archivedRoom.ID, "Dryer", api.ApplianceTypeDryer)
	laundry.Manager.Delete("/rooms/" + archivedRoom.ID.String()).RequireStatus(http.StatusNoContent)
	laundry.CreateInvitation(api.RoleTenant, 1)
	laundry.RequestFixedTime(laundry.Anna, 5, "08:00", 120)
	laundry.ReportWasher(laundry.Anna, nil)

	building := testkit.Decode[api.Building](laundry.Manager.Get(laundry.GetBuildingPath("")), http.StatusOK)

	assert.Equal(t, api.Building{
		ID: laundry.Building.ID, Name: laundry.Building.Name, ManagerOrg: laundry.Building.ManagerOrg, Timezone: laundry.Building.Timezone,
		RoomCount: 1, ApplianceCount: 1, ApartmentCount: 3, MemberCount: 5, ActiveInvitationCount: 1, OpenFaultCount: 1, PendingRequestCount: 1,
	}, building)
}

func TestBuildingListTotalsCoverAllPages(t *testing.T) {
	t.Parallel()
	first := testkit.NewServer(t).CreateLaundry()
	second := first.CreateLaundry()
	second.Building.AddMember(first.Manager, api.RoleManager, "")
	for _, laundry := range []*testkit.Laundry{first, second} {
		laundry.RequestFixedTime(laundry.Anna, 5, "08:00", 120)
		laundry.ReportWasher(laundry.Anna, nil)
	}

	list := testkit.Decode[api.BuildingList](first.Manager.Get("/buildings?limit=1"), http.StatusOK)

	assert.Len(t, list.Items, 1)
	assert.Equal(t, 2, list.OpenFaultCount)
	assert.Equal(t, 2, list.PendingRequestCount)
}
