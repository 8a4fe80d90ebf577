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
	laundry := testkit.NewServer(t).CreateLaundry()

	report := laundry.ReportWasher(laundry.Anna, nil)

	require.Equal(t, api.FaultStatusOpen, report.Status)
	require.Equal(t, []api.FaultReport{report}, laundry.ListBuildingFaults(false))
	require.Equal(t, api.ApplianceStatusFaulty, laundry.GetSchedule(laundry.Ben, testkit.StartTime).Appliances[0].Status)

	laundry.SendFaultStatus(report, api.FaultStatusResolved).RequireStatus(http.StatusOK)

	require.Empty(t, laundry.ListBuildingFaults(false))
	require.Equal(t, api.ApplianceStatusOk, laundry.GetSchedule(laundry.Ben, testkit.StartTime).Appliances[0].Status)
}

func TestFaultReportNamesItsRoomApplianceApartmentAndLocalDate(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2027-02-02 00:30")

	report := laundry.ReportWasher(laundry.Anna, nil)

	require.Equal(t, api.FaultReport{
		ID: report.ID, BuildingID: laundry.Building.ID, RoomID: laundry.Room.ID, RoomName: "Laundry room",
		ApplianceID: &laundry.Washer.ID, ApplianceName: new("Washer 1"), ApplianceType: new(api.ApplianceTypeWasher),
		ApartmentLabel: new("1A"), Category: api.FaultCategoryNotWorking, Description: "Error E21",
		Status: api.FaultStatusOpen, Date: "2027-02-02", CreatedAt: laundry.Clock.Now(),
	}, report)
}

func TestFaultOnTheRoomWarnsWithoutMarkingAnAppliance(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendFault(laundry.Anna, map[string]string{"applianceId": "", "category": "dirty"}, nil).RequireStatus(http.StatusCreated)

	schedule := laundry.GetSchedule(laundry.Ben, testkit.StartTime)
	require.Equal(t, []api.FaultSummary{{Category: api.FaultCategoryDirty, CreatedAt: laundry.Clock.Now()}}, schedule.UnresolvedFaults)
	require.Equal(t, api.ApplianceStatusOk, schedule.Appliances[0].Status)
}

func TestApplianceStaysFaultyWhileAnotherReportIsUnresolved(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	firstReport, secondReport := laundry.ReportWasher(laundry.Anna, nil), laundry.ReportWasher(laundry.Ben, nil)
	laundry.SendFaultStatus(secondReport, api.FaultStatusAcknowledged).RequireStatus(http.StatusOK)

	laundry.SendFaultStatus(firstReport, api.FaultStatusResolved).RequireStatus(http.StatusOK)

	require.Equal(t, api.ApplianceStatusFaulty, laundry.GetSchedule(laundry.Ben, testkit.StartTime).Appliances[0].Status)
}

func TestConcurrentResolutionsLeaveTheApplianceOk(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	reports := make([]api.FaultReport, 8)
	for index := range reports {
		reports[index] = laundry.ReportWasher(laundry.Anna, nil)
	}

	responses := testkit.SendConcurrently(len(reports), func(index int) testkit.Response {
		return laundry.SendFaultStatus(reports[index], api.FaultStatusResolved)
	})

	require.Equal(t, map[int]int{http.StatusOK: len(reports)}, testkit.CountStatuses(responses))
	require.Equal(t, api.ApplianceStatusOk, laundry.GetSchedule(laundry.Ben, testkit.StartTime).Appliances[0].Status)
}

func TestResolvingAnApplianceResolvesAllItsReports(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.ReportWasher(laundry.Anna, nil)
	laundry.ReportWasher(laundry.Ben, nil)

	laundry.Manager.Post(fmt.Sprintf("/appliances/%s/resolve-faults", laundry.Washer.ID), nil).RequireStatus(http.StatusNoContent)

	require.Len(t, laundry.ListBuildingFaults(true), 2)
	require.Equal(t, api.ApplianceStatusOk, laundry.GetSchedule(laundry.Ben, testkit.StartTime).Appliances[0].Status)
}

func TestResolvingAnApplianceNotifiesEachReporterOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	for _, reporter := range []*testkit.User{laundry.Anna, laundry.Anna, laundry.Ben} {
		laundry.ReportWasher(reporter, nil)
	}

	laundry.Manager.Post(fmt.Sprintf("/appliances/%s/resolve-faults", laundry.Washer.ID), nil).RequireStatus(http.StatusNoContent)

	require.Len(t, laundry.DispatchPushes(laundry.Anna), 1)
	require.Len(t, laundry.DispatchPushes(laundry.Ben), 1)
}

func TestFaultStatusCannotMoveBackward(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, nil)
	laundry.SendFaultStatus(report, api.FaultStatusResolved).RequireStatus(http.StatusOK)

	laundry.SendFaultStatus(report, api.FaultStatusAcknowledged).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestNewFaultNotifiesEveryManagerAndNoTenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	secondManager := laundry.Building.AddManager("")

	laundry.ReportWasher(laundry.Anna, nil)

	for _, manager := range []*testkit.User{laundry.Manager, secondManager} {
		pushes := laundry.DispatchPushes(manager)
		require.Len(t, pushes, 1)
		require.Equal(t, "Laundry room, Washer 1: not working. The details are in Oblo.", pushes[0].Body)
	}
	require.Empty(t, laundry.DispatchPushes(laundry.Ben))
}

func TestReporterIsNotifiedOfTheResolutionOnlyAndOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, nil)

	for _, status := range []api.FaultStatus{api.FaultStatusAcknowledged, api.FaultStatusResolved, api.FaultStatusResolved} {
		laundry.SendFaultStatus(report, status).RequireStatus(http.StatusOK)
	}

	pushes := laundry.DispatchPushes(laundry.Anna)
	require.Len(t, pushes, 1)
	require.Equal(t, api.NotificationTypeFaultResolved, pushes[0].Type)
}

func TestFaultReportIsHiddenFromAnotherTenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, nil)

	laundry.Ben.Get("/faults/"+report.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReporterCannotResolveTheirFault(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, nil)

	response := laundry.Anna.Patch("/faults/"+report.ID.String(), api.FaultReportPatch{Status: api.FaultStatusResolved})

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestOwnFaultReportsArePaginatedNewestFirst(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.ReportWasher(laundry.Ben, nil)
	var reports []api.FaultReport
	for range 3 {
		laundry.Clock.Advance(time.Minute)
		reports = slices.Insert(reports, 0, laundry.ReportWasher(laundry.Anna, nil))
	}

	firstPage := testkit.Decode[api.FaultReportList](laundry.Anna.Get("/faults?limit=2"), http.StatusOK)
	lastPage := testkit.Decode[api.FaultReportList](laundry.Anna.Get("/faults?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	require.Equal(t, reports[:2], firstPage.Items)
	require.Equal(t, api.FaultReportList{Items: reports[2:]}, lastPage)
}

func TestFormerMemberListsNoFaultReportsOfThatBuilding(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.ReportWasher(laundry.Anna, nil)

	laundry.Anna.Post(laundry.GetBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, testkit.Decode[api.FaultReportList](laundry.Anna.Get("/faults"), http.StatusOK).Items)
}
