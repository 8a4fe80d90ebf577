package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestFaultFormRefusesAnInvalidField(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	for _, testCase := range []struct{ field, value string }{
		{"id", "1"},
		{"roomId", ""},
		{"roomId", "laundry"},
		{"applianceId", "washer"},
		{"category", ""},
		{"category", "fire"},
		{"description", strings.Repeat("🧺", 1001)},
		{"description", strings.Repeat("a", 100_000)},
		{"description", "a\x00b"},
		{"description", "\xff"},
	} {
		laundry.SendFault(laundry.Anna, map[string]string{testCase.field: testCase.value}, nil).RequireInvalidField(testCase.field)
	}

	require.Zero(t, laundry.CountRows("fault_reports"))
}

func TestFaultDescriptionMayHave1000CodePointsCountingALineBreakAsOne(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	line := strings.Repeat("🧺", 998)

	response := laundry.SendFault(laundry.Anna, map[string]string{"description": line + "\r\n!"}, nil)

	require.Equal(t, line+"\n!", testkit.Decode[api.FaultReport](response, http.StatusCreated).Description)
}

func TestFaultDescriptionIsRequiredOnlyForCategoryOther(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendFault(laundry.Anna, map[string]string{"category": "leak", "description": ""}, nil).RequireStatus(http.StatusCreated)
	laundry.SendFault(laundry.Anna, map[string]string{"category": "other", "description": " "}, nil).RequireInvalidField("description")
}

func TestFaultCannotNameAnApplianceOfAnotherRoom(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.SendFault(laundry.Anna, map[string]string{"roomId": laundry.Building.AddRoom().ID.String()}, nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTruncatedFaultFormStoresNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	body, contentType := testkit.EncodeFaultForm(t, laundry.NewFaultFields(nil), newSmallJPEG())

	for _, byteCount := range []int{0, 70, len(body) / 2, len(body) - 20} {
		request := laundry.Anna.NewRequest(http.MethodPost, "/faults", body[:byteCount])
		request.Header.Set("Content-Type", contentType)
		laundry.Anna.Do(request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}

	require.Zero(t, laundry.CountRows("fault_reports"))
}

func TestFaultSentAsJSONIsRefused(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Anna.Post("/faults", laundry.NewFaultFields(nil)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestConcurrentRetriesOfAFaultStoreAndNotifyOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	fields, file := laundry.NewFaultFields(map[string]string{"id": uuid.NewString()}), newSmallJPEG()

	responses := testkit.SendConcurrently(5, func(int) testkit.Response { return laundry.Anna.PostFaultForm(fields, file) })

	require.Equal(t, map[int]int{http.StatusCreated: 5}, testkit.CountStatuses(responses))
	require.Len(t, laundry.ListBuildingFaults(false), 1)
	require.Equal(t, 1, laundry.CountPhotoFiles())
	require.Len(t, laundry.DispatchPushes(laundry.Manager), 1)
}

func TestReusingAnotherTenantsFaultIDRevealsNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, nil)

	laundry.SendFault(laundry.Ben, map[string]string{"id": report.ID.String()}, nil).RequireInvalidField("id")
}

func TestFaultReportsAreLimitedTo20ADay(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	fields := laundry.NewFaultFields(nil)

	responses := testkit.SendConcurrently(22, func(int) testkit.Response { return laundry.Anna.PostFaultForm(fields, nil) })
	require.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 2}, testkit.CountStatuses(responses))

	laundry.Clock.Advance(24 * time.Hour)
	laundry.Anna.PostFaultForm(fields, nil).RequireStatus(http.StatusCreated)
}
