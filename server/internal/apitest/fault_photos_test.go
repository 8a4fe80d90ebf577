package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/httpapi"
	"oblo/internal/testkit/phototest"
)

func newSmallJPEG(t *testing.T) []byte {
	t.Helper()
	return phototest.EncodeJPEG(t, phototest.NewImage(64, 32))
}

// padFile appends zeros, which JPEG decoders ignore.
func padFile(file []byte, byteCount int) []byte {
	return append(file, make([]byte, byteCount-len(file))...)
}

func (f *laundryFixture) countPhotoFiles() int {
	f.t.Helper()
	entries, err := os.ReadDir(f.Settings.UploadDirectory)
	require.NoError(f.t, err)
	return len(entries)
}

func TestFaultPhotoIsServedUprightAndWithoutMetadata(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	report := f.reportWasher(f.tenant, phototest.WithJPEGOrientation(newSmallJPEG(t), 6))

	response := f.tenant.Get(*report.PhotoURL)

	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	served, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	require.Equal(t, image.Pt(32, 64), served.Bounds().Size())
	require.NotContains(t, string(response.Body), phototest.MetadataMarker)
}

func TestFaultPhotoIsVisibleToManagersButNotToNeighbours(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	report := f.reportWasher(f.tenant, newSmallJPEG(t))

	f.manager.Get(*report.PhotoURL).RequireStatus(http.StatusOK)
	f.neighbour.Get(*report.PhotoURL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFaultPhotoOfExactly10MiBIsAccepted(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.reportWasher(f.tenant, padFile(newSmallJPEG(t), 10<<20))

	require.Equal(t, 1, f.countPhotoFiles())
}

func TestRefusedFaultPhotoStoresNothing(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	for _, testCase := range []struct {
		file           []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		{[]byte("%PDF-1.7"), http.StatusUnprocessableEntity, api.ErrorCodePhotoInvalid},
		{padFile(newSmallJPEG(t), 10<<20+1), http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
		{padFile(newSmallJPEG(t), 20<<20), http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
		{phototest.NewPNGHeader(10_000, 5_001), http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
	} {
		f.tenant.PostFaultForm(f.newFaultFields(nil), testCase.file).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	require.Zero(t, f.CountRows("fault_reports"))
	require.Zero(t, f.countPhotoFiles())
}

func TestAccountDeletionRemovesThePhotoAndKeepsAnAnonymousReport(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	report := f.reportWasher(f.tenant, newSmallJPEG(t))

	f.tenant.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Zero(t, f.countPhotoFiles())
	report.ApartmentLabel, report.PhotoURL = nil, nil
	require.Equal(t, []api.FaultReport{report}, f.listBuildingFaults(false))
}

// failCommits makes the COMMIT of every new report fail, which leaves what a crash before it would leave.
func (f *laundryFixture) failCommits() {
	f.t.Helper()
	_, err := f.Pool.Exec(f.t.Context(), `
		CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'commit failed'; END $$;
		CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON fault_reports INITIALLY DEFERRED
		FOR EACH ROW EXECUTE FUNCTION fail_commit()`)
	require.NoError(f.t, err)
}

func TestJobDeletesThePhotoOfAReportThatWasNeverCommitted(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	keptReport := f.reportWasher(f.neighbour, newSmallJPEG(t))
	f.failCommits()
	f.tenant.PostFaultForm(f.newFaultFields(nil), newSmallJPEG(t)).RequireStatus(http.StatusInternalServerError)

	f.Clock.Advance(time.Hour)
	require.NoError(t, f.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, 1, f.countPhotoFiles())
	f.manager.Get(*keptReport.PhotoURL).RequireStatus(http.StatusOK)
}

func TestJobKeepsAPhotoWhoseReportMayStillCommit(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.failCommits()
	f.tenant.PostFaultForm(f.newFaultFields(nil), newSmallJPEG(t)).RequireStatus(http.StatusInternalServerError)

	f.Clock.Advance(httpapi.UploadTimeout)
	require.NoError(t, f.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, 1, f.countPhotoFiles())
}

func TestJobDeletesOnlyThePhotosThatAnInterruptedAccountDeletionLeft(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.reportWasher(f.tenant, newSmallJPEG(t))
	keptReport := f.reportWasher(f.neighbour, newSmallJPEG(t))
	require.NoError(t, f.Queries.DeleteUser(t.Context(), f.tenant.ID))

	require.NoError(t, f.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, 1, f.countPhotoFiles())
	f.manager.Get(*keptReport.PhotoURL).RequireStatus(http.StatusOK)
}
