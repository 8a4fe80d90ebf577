package apitest

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestAcceptanceCheck11ReportedFaultWarnsUntilTheManagerResolvesIt(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	report := f.reportWasher(f.tenant, nil)

	require.Equal(t, api.FaultStatusOpen, report.Status)
	require.Equal(t, []api.FaultReport{report}, f.listBuildingFaults(false))
	require.Equal(t, api.ApplianceStatusFaulty, f.getSchedule().Appliances[0].Status)

	f.setFaultStatus(report, api.FaultStatusResolved).RequireStatus(http.StatusOK)

	require.Empty(t, f.listBuildingFaults(false))
	require.Equal(t, api.ApplianceStatusOk, f.getSchedule().Appliances[0].Status)
}

func TestFaultReportNamesItsRoomApplianceApartmentAndLocalDate(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.Clock.Set(testkit.ParseZurichTime("2027-02-02 00:30"))

	report := f.reportWasher(f.tenant, nil)

	require.Equal(t, api.FaultReport{
		ID: report.ID, BuildingID: f.building.ID, RoomID: f.room.ID, RoomName: "Laundry room",
		ApplianceID: &f.washer.ID, ApplianceName: new("Washer 1"), ApplianceType: new(api.ApplianceTypeWasher),
		ApartmentLabel: new("2A"), Category: api.FaultCategoryNotWorking, Description: "Error E21",
		Status: api.FaultStatusOpen, Date: "2027-02-02", CreatedAt: f.Clock.Now(),
	}, report)
}

func TestFaultOnTheRoomWarnsWithoutMarkingAnAppliance(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.tenant.PostFaultForm(f.newFaultFields(map[string]string{"applianceId": "", "category": "dirty"}), nil).RequireStatus(http.StatusCreated)

	schedule := f.getSchedule()
	require.Equal(t, []api.FaultSummary{{Category: api.FaultCategoryDirty, CreatedAt: f.Clock.Now()}}, schedule.UnresolvedFaults)
	require.Equal(t, api.ApplianceStatusOk, schedule.Appliances[0].Status)
}

func TestApplianceStaysFaultyWhileAnotherReportIsUnresolved(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	firstReport, secondReport := f.reportWasher(f.tenant, nil), f.reportWasher(f.neighbour, nil)
	f.setFaultStatus(secondReport, api.FaultStatusAcknowledged).RequireStatus(http.StatusOK)

	f.setFaultStatus(firstReport, api.FaultStatusResolved).RequireStatus(http.StatusOK)

	require.Equal(t, api.ApplianceStatusFaulty, f.getSchedule().Appliances[0].Status)
}

func TestConcurrentResolutionsLeaveTheApplianceOk(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	reports := make([]api.FaultReport, 8)
	for index := range reports {
		reports[index] = f.reportWasher(f.tenant, nil)
	}

	responses := testkit.SendConcurrently(len(reports), func(index int) testkit.Response {
		return f.setFaultStatus(reports[index], api.FaultStatusResolved)
	})

	require.Equal(t, map[int]int{http.StatusOK: len(reports)}, testkit.CountStatuses(responses))
	require.Equal(t, api.ApplianceStatusOk, f.getSchedule().Appliances[0].Status)
}

func TestResolvingAnApplianceResolvesAllItsReports(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.reportWasher(f.tenant, nil)
	f.reportWasher(f.neighbour, nil)

	f.manager.Post(fmt.Sprintf("/appliances/%s/resolve-faults", f.washer.ID), nil).RequireStatus(http.StatusNoContent)

	require.Len(t, f.listBuildingFaults(true), 2)
	require.Equal(t, api.ApplianceStatusOk, f.getSchedule().Appliances[0].Status)
}

func TestResolvingAnApplianceNotifiesEachReporterOnce(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	for _, reporter := range []*testkit.User{f.tenant, f.tenant, f.neighbour} {
		f.reportWasher(reporter, nil)
	}

	f.manager.Post(fmt.Sprintf("/appliances/%s/resolve-faults", f.washer.ID), nil).RequireStatus(http.StatusNoContent)

	require.Len(t, f.dispatchPushes(f.tenant.ID), 1)
	require.Len(t, f.dispatchPushes(f.neighbour.ID), 1)
}

func TestFaultStatusCannotMoveBackward(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	report := f.reportWasher(f.tenant, nil)
	f.setFaultStatus(report, api.FaultStatusResolved).RequireStatus(http.StatusOK)

	f.setFaultStatus(report, api.FaultStatusAcknowledged).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestNewFaultNotifiesEveryManagerAndNoTenant(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	secondManager := f.building.AddManager("")

	f.reportWasher(f.tenant, nil)

	for _, manager := range []*testkit.User{f.manager, secondManager} {
		pushes := f.dispatchPushes(manager.ID)
		require.Len(t, pushes, 1)
		require.Equal(t, "Laundry room, Washer 1: not working. The details are in Oblo.", pushes[0].Body)
	}
	require.Empty(t, f.dispatchPushes(f.neighbour.ID))
}

func TestReporterIsNotifiedOfTheResolutionOnlyAndOnce(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	report := f.reportWasher(f.tenant, nil)

	for _, status := range []api.FaultStatus{api.FaultStatusAcknowledged, api.FaultStatusResolved, api.FaultStatusResolved} {
		f.setFaultStatus(report, status).RequireStatus(http.StatusOK)
	}

	pushes := f.dispatchPushes(f.tenant.ID)
	require.Len(t, pushes, 1)
	require.Equal(t, api.NotificationTypeFaultResolved, pushes[0].Type)
}

func TestFaultReportIsHiddenFromAnotherTenant(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	report := f.reportWasher(f.tenant, nil)

	f.neighbour.Get("/faults/"+report.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReporterCannotResolveTheirFault(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	report := f.reportWasher(f.tenant, nil)

	response := f.tenant.Patch("/faults/"+report.ID.String(), api.FaultReportPatch{Status: api.FaultStatusResolved})

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestOwnFaultReportsArePaginatedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.reportWasher(f.neighbour, nil)
	var reports []api.FaultReport
	for range 3 {
		f.Clock.Advance(time.Minute)
		reports = slices.Insert(reports, 0, f.reportWasher(f.tenant, nil))
	}

	firstPage := testkit.Decode[api.FaultReportList](f.tenant.Get("/faults?limit=2"), http.StatusOK)
	lastPage := testkit.Decode[api.FaultReportList](f.tenant.Get("/faults?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	require.Equal(t, reports[:2], firstPage.Items)
	require.Equal(t, api.FaultReportList{Items: reports[2:]}, lastPage)
}

func TestFormerMemberListsNoFaultReportsOfThatBuilding(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.reportWasher(f.tenant, nil)

	f.tenant.Post(fmt.Sprintf("/buildings/%s/leave", f.building.ID), nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, testkit.Decode[api.FaultReportList](f.tenant.Get("/faults"), http.StatusOK).Items)
}
