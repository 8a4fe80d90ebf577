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
	f := newLaundryFixture(t)
	create := func(name string, applianceType api.ApplianceType) api.Appliance {
		input := api.ApplianceInput{Name: name, Type: applianceType, DefaultTimerMin: 45}
		return testkit.Decode[api.Appliance](f.manager.Post(f.getRoomPath("/appliances"), input), http.StatusCreated)
	}

	dryer, washer := create("Dryer", api.ApplianceTypeDryer), create("Washer 2", api.ApplianceTypeWasher)

	assert.Equal(t, []api.Appliance{washer, dryer}, f.getRoom().Appliances[1:])
}

func TestAppliancePatchChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.manager.Patch("/appliances/"+f.washer.ID.String(), api.AppliancePatch{DefaultTimerMin: new(90)})

	assert.Equal(t, api.Appliance{
		ID: f.washer.ID, RoomID: f.room.ID, Name: f.washer.Name, Type: api.ApplianceTypeWasher, DefaultTimerMin: 90, Status: api.ApplianceStatusOk,
	}, testkit.Decode[api.Appliance](response, http.StatusOK))
}

func TestArchivedApplianceLeavesTheRoom(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	path := "/appliances/" + f.washer.ID.String()

	f.manager.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.getRoom().Appliances)
	f.manager.Patch(path, api.AppliancePatch{}).RequireStatus(http.StatusNotFound)
}
