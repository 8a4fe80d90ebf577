// Other systems count resident memory in other units, or keep counting pages that were returned.
//go:build linux

package systemtest

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/internal/testkit"
	"oblo/internal/testkit/phototest"
)

// getPeakResidentMegabytes reads the kernel's record of a process that has exited.
func (p *process) getPeakResidentMegabytes() int {
	usage, _ := p.command.ProcessState.SysUsage().(*syscall.Rusage)
	return int(usage.Maxrss >> 10)
}

func TestConcurrentUploadsNeedTheMemoryOfOnePhoto(t *testing.T) {
	t.Parallel()
	const uploadCount, width, height = 2, 10_000, 5_000
	for name, testCase := range map[string]struct {
		file                 []byte
		maxResidentMegabytes int
	}{
		"16-bit PNG":            {phototest.NewTransparentPNG(t, width, height), 650},
		"progressive JPEG":      {phototest.NewProgressiveJPEG(width, height, 3), 1000},
		"progressive CMYK JPEG": {phototest.NewProgressiveJPEG(width, height, 4), 1600},
	} {
		t.Run(name, func(t *testing.T) {
			d := newDeployment(t)
			server := d.startProcess()

			responses := testkit.SendConcurrently(uploadCount, func(int) testkit.Response {
				return server.newClient(d.tenant.Token).PostFaultForm(d.newFaultFields(), testCase.file)
			})

			require.Equal(t, map[int]int{http.StatusCreated: uploadCount}, testkit.CountStatuses(responses))
			require.NoError(t, server.stop(syscall.SIGTERM))
			peakMegabytes := server.getPeakResidentMegabytes()
			t.Logf("peak resident memory: %d MB", peakMegabytes)
			require.Less(t, peakMegabytes, testCase.maxResidentMegabytes)
		})
	}
}
