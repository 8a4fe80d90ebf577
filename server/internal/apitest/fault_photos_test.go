package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/httpapi"
	"oblo/internal/testkit"
	"oblo/internal/testkit/phototest"
)

func newSmallJPEG() []byte {
	return phototest.NewJPEG(64, 32)
}

// padFile appends zeros, which JPEG decoders ignore.
func padFile(file []byte, byteCount int) []byte {
	return append(file, make([]byte, byteCount-len(file))...)
}

func TestFaultPhotoIsServedUprightAndWithoutMetadata(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, phototest.WithJPEGOrientation(newSmallJPEG(), 6))

	response := laundry.Anna.Get(*report.PhotoURL)

	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	served, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	require.Equal(t, image.Pt(32, 64), served.Bounds().Size())
	require.NotContains(t, string(response.Body), phototest.MetadataMarker)
}

func TestFaultPhotoIsVisibleToManagersButNotToNeighbours(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	report := laundry.ReportWasher(laundry.Anna, newSmallJPEG())

	laundry.Manager.Get(*report.PhotoURL).RequireStatus(http.StatusOK)
	laundry.Ben.Get(*report.PhotoURL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFaultPhotoOfExactly10MiBIsAccepted(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.ReportWasher(laundry.Anna, padFile(newSmallJPEG(), 10<<20))

	require.Equal(t, 1, laundry.CountPhotoFiles())
}

func TestRefusedFaultPhotoStoresNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	for _, testCase := range []struct {
		file           []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		{[]byte("%PDF-1.7"), http.StatusUnprocessableEntity, api.ErrorCodePhotoInvalid},
		{padFile(newSmallJPEG(), 10<<20+1), http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
		{padFile(newSmallJPEG(), 20<<20), http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
		{phototest.NewPNGHeader(10_000, 5_001), http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
	} {
		laundry.SendFault(laundry.Anna, nil, testCase.file).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	require.Zero(t, laundry.CountRows("fault_reports"))
	require.Zero(t, laundry.CountPhotoFiles())
}

func TestAccountDeletionRemovesThePhotoAndKeepsAnAnonymousReport(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, newSmallJPEG())

	laundry.Anna.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Zero(t, laundry.CountPhotoFiles())
	report.ApartmentLabel, report.PhotoURL = nil, nil
	require.Equal(t, []api.FaultReport{report}, laundry.ListBuildingFaults(false))
}

// failCommits makes the COMMIT of every new report fail, which leaves what a crash before it would leave.
func failCommits(laundry *testkit.Laundry) {
	laundry.ExecuteSQL(`
		CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'commit failed'; END $$;
		CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON fault_reports INITIALLY DEFERRED
		FOR EACH ROW EXECUTE FUNCTION fail_commit()`)
}

func TestJobDeletesThePhotoOfAReportThatWasNeverCommitted(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	keptReport := laundry.ReportWasher(laundry.Ben, newSmallJPEG())
	failCommits(laundry)
	laundry.SendFault(laundry.Anna, nil, newSmallJPEG()).RequireStatus(http.StatusInternalServerError)

	laundry.Clock.Advance(time.Hour)
	require.NoError(t, laundry.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, 1, laundry.CountPhotoFiles())
	laundry.Manager.Get(*keptReport.PhotoURL).RequireStatus(http.StatusOK)
}

func TestJobKeepsAPhotoWhoseReportMayStillCommit(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	failCommits(laundry)
	laundry.SendFault(laundry.Anna, nil, newSmallJPEG()).RequireStatus(http.StatusInternalServerError)

	laundry.Clock.Advance(httpapi.UploadTimeout)
	require.NoError(t, laundry.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, 1, laundry.CountPhotoFiles())
}

func TestJobDeletesOnlyThePhotosThatAnInterruptedAccountDeletionLeft(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.ReportWasher(laundry.Anna, newSmallJPEG())
	keptReport := laundry.ReportWasher(laundry.Ben, newSmallJPEG())
	require.NoError(t, laundry.Queries.DeleteUser(t.Context(), laundry.Anna.ID))

	require.NoError(t, laundry.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, 1, laundry.CountPhotoFiles())
	laundry.Manager.Get(*keptReport.PhotoURL).RequireStatus(http.StatusOK)
}
