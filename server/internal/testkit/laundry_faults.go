package testkit

import (
	"fmt"
	"maps"
	"net/http"
	"os"

	"github.com/stretchr/testify/require"

	"oblo/api"
)

// NewFaultFields returns the form of a report that the washer is not working, with overrides applied.
func (l *Laundry) NewFaultFields(overrides map[string]string) map[string]string {
	fields := map[string]string{
		"roomId": l.Room.ID.String(), "applianceId": l.Washer.ID.String(), "category": "not_working", "description": "Error E21",
	}
	maps.Copy(fields, overrides)
	return fields
}

// SendFault sends the form of NewFaultFields. A nil photo is left out.
func (l *Laundry) SendFault(reporter *User, overrides map[string]string, photo []byte) Response {
	return reporter.PostFaultForm(l.NewFaultFields(overrides), photo)
}

// ReportWasher reports that the washer is not working. A nil photo is left out.
func (l *Laundry) ReportWasher(reporter *User, photo []byte) api.FaultReport {
	l.t.Helper()
	return Decode[api.FaultReport](l.SendFault(reporter, nil, photo), http.StatusCreated)
}

// SendFaultStatus asks, as the manager, to move a report to status.
func (l *Laundry) SendFaultStatus(report api.FaultReport, status api.FaultStatus) Response {
	return l.Manager.Patch("/faults/"+report.ID.String(), api.FaultReportPatch{Status: status})
}

// ListBuildingFaults returns the first page of the manager's resolved or unresolved reports.
func (l *Laundry) ListBuildingFaults(isResolved bool) []api.FaultReport {
	l.t.Helper()
	return Decode[api.FaultReportList](l.Manager.Get(l.GetBuildingPath(fmt.Sprintf("/faults?resolved=%t", isResolved))), http.StatusOK).Items
}

// CountPhotoFiles returns the number of files in the upload directory.
func (s *Server) CountPhotoFiles() int {
	s.t.Helper()
	entries, err := os.ReadDir(s.Settings.UploadDirectory)
	require.NoError(s.t, err)
	return len(entries)
}
