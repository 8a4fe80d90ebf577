package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestRoomListsWashersBeforeDryers(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	create := func(name string, applianceType api.ApplianceType) api.Appliance {
		input := api.ApplianceInput{Name: name, Type: applianceType, DefaultTimerMin: 45}
		return testkit.Decode[api.Appliance](laundry.Manager.Post(laundry.GetRoomPath("/appliances"), input), http.StatusCreated)
	}

	dryer, washer := create("Dryer", api.ApplianceTypeDryer), create("Washer 2", api.ApplianceTypeWasher)

	assert.Equal(t, []api.Appliance{washer, dryer}, laundry.GetRoom().Appliances[1:])
}

func TestAppliancePatchChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.Manager.Patch("/appliances/"+laundry.Washer.ID.String(), api.AppliancePatch{DefaultTimerMin: new(90)})

	assert.Equal(t, api.Appliance{
		ID: laundry.Washer.ID, RoomID: laundry.Room.ID, Name: laundry.Washer.Name,
		Type: api.ApplianceTypeWasher, DefaultTimerMin: 90, Status: api.ApplianceStatusOk,
	}, testkit.Decode[api.Appliance](response, http.StatusOK))
}

func TestArchivedApplianceLeavesTheRoom(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	path := "/appliances/" + laundry.Washer.ID.String()

	laundry.Manager.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, laundry.GetRoom().Appliances)
	laundry.Manager.Patch(path, api.AppliancePatch{}).RequireStatus(http.StatusNotFound)
}
