package systemtest

import (
	"net/http"
	"os/exec"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/internal/testkit"
	"oblo/internal/testkit/phototest"
)

func (p *process) getResidentMegabytes() int {
	p.t.Helper()
	output, err := exec.CommandContext(p.t.Context(), "ps", "-o", "rss=", "-p", strconv.Itoa(p.command.Process.Pid)).Output()
	require.NoError(p.t, err)
	kilobytes, err := strconv.Atoi(strings.TrimSpace(string(output)))
	require.NoError(p.t, err)
	return kilobytes / 1024
}

func TestConcurrentUploadsOfTheLargestPhotoStayWithinBoundedMemory(t *testing.T) {
	// Each upload decodes to 200 MB, so all of them at once would need 2 GB.
	const uploadCount, maxResidentMegabytes = 10, 900
	d := newDeployment(t)
	server := d.startProcess()
	file := phototest.NewTransparentPNG(t, 10_000, 5_000)

	completedUploads := make(chan []testkit.Response, 1)
	go func() {
		completedUploads <- testkit.SendConcurrently(uploadCount, func(int) testkit.Response {
			return server.newClient(d.tenant.Token).PostFaultForm(d.newFaultFields(), file)
		})
	}()
	peakMegabytes := 0
	require.Eventually(t, func() bool {
		peakMegabytes = max(peakMegabytes, server.getResidentMegabytes())
		return len(completedUploads) > 0
	}, 3*testkit.WaitTimeout, 10*testkit.PollInterval)

	t.Logf("peak resident memory: %d MB", peakMegabytes)
	require.Equal(t, map[int]int{http.StatusCreated: uploadCount}, testkit.CountStatuses(<-completedUploads))
	require.Less(t, peakMegabytes, maxResidentMegabytes)
}
