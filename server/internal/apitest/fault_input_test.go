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
	f := newLaundryFixture(t)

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
		f.tenant.PostFaultForm(f.newFaultFields(map[string]string{testCase.field: testCase.value}), nil).RequireInvalidField(testCase.field)
	}

	require.Zero(t, f.CountRows("fault_reports"))
}

func TestFaultDescriptionMayHave1000CodePointsCountingALineBreakAsOne(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	line := strings.Repeat("🧺", 998)

	response := f.tenant.PostFaultForm(f.newFaultFields(map[string]string{"description": line + "\r\n!"}), nil)

	require.Equal(t, line+"\n!", testkit.Decode[api.FaultReport](response, http.StatusCreated).Description)
}

func TestFaultDescriptionIsRequiredOnlyForCategoryOther(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.tenant.PostFaultForm(f.newFaultFields(map[string]string{"category": "leak", "description": ""}), nil).RequireStatus(http.StatusCreated)
	f.tenant.PostFaultForm(f.newFaultFields(map[string]string{"category": "other", "description": " "}), nil).RequireInvalidField("description")
}

func TestFaultCannotNameAnApplianceOfAnotherRoom(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.tenant.PostFaultForm(f.newFaultFields(map[string]string{"roomId": f.building.AddRoom().ID.String()}), nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTruncatedFaultFormStoresNothing(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	body, contentType := testkit.EncodeFaultForm(t, f.newFaultFields(nil), newSmallJPEG(t))

	for _, byteCount := range []int{0, 70, len(body) / 2, len(body) - 20} {
		request := f.tenant.NewRequest(http.MethodPost, "/faults", body[:byteCount])
		request.Header.Set("Content-Type", contentType)
		f.tenant.Do(request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}

	require.Zero(t, f.CountRows("fault_reports"))
}

func TestFaultSentAsJSONIsRefused(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.tenant.Post("/faults", f.newFaultFields(nil)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestConcurrentRetriesOfAFaultStoreAndNotifyOnce(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	fields, file := f.newFaultFields(map[string]string{"id": uuid.NewString()}), newSmallJPEG(t)

	responses := testkit.SendConcurrently(5, func(int) testkit.Response { return f.tenant.PostFaultForm(fields, file) })

	require.Equal(t, map[int]int{http.StatusCreated: 5}, testkit.CountStatuses(responses))
	require.Len(t, f.listBuildingFaults(false), 1)
	require.Equal(t, 1, f.countPhotoFiles())
	require.Len(t, f.dispatchPushes(f.manager.ID), 1)
}

func TestReusingAnotherTenantsFaultIDRevealsNothing(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	report := f.reportWasher(f.tenant, nil)

	f.neighbour.PostFaultForm(f.newFaultFields(map[string]string{"id": report.ID.String()}), nil).RequireInvalidField("id")
}

func TestFaultReportsAreLimitedTo20ADay(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	fields := f.newFaultFields(nil)

	responses := testkit.SendConcurrently(22, func(int) testkit.Response { return f.tenant.PostFaultForm(fields, nil) })
	require.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 2}, testkit.CountStatuses(responses))

	f.Clock.Advance(24 * time.Hour)
	f.tenant.PostFaultForm(fields, nil).RequireStatus(http.StatusCreated)
}
