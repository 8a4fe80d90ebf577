package systemtest

import (
	"io"
	"log"
	"net/http/httputil"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/internal/app"
	"oblo/internal/testkit"
)

// process is a running `oblo serve`.
type process struct {
	t       *testing.T
	command *exec.Cmd
	logPath string
	baseURL string
	// remote forwards its clients' requests to the process, and answers 502 if that fails.
	remote testkit.Server
}

// newCommand runs the binary in an empty directory with only the deployment's variables.
func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), binaryPath, arguments...)
	command.Dir = d.t.TempDir()
	command.Env = []string{
		"DATABASE_URL=" + d.databaseURL + "&pool_max_conns=4&application_name=" + applicationName,
		"LISTEN_HOST=127.0.0.1", "PORT=0",
		"JWT_SECRET=" + d.Settings.JWTSecret,
		"SUPPORT_EMAIL=" + d.Settings.SupportEmail,
		"UPLOAD_DIRECTORY=" + d.Settings.UploadDirectory,
		"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + strconv.Itoa(d.smtpPort), "SMTP_SECURITY=none", "SMTP_FROM=oblo@example.com",
	}
	command.Env = append(command.Env, d.environment...)
	return command
}

// startProcess returns once the process listens. It is killed when the test ends.
func (d *deployment) startProcess() *process {
	t := d.t
	t.Helper()
	started := &process{t: t, command: d.newCommand("serve"), logPath: filepath.Join(t.TempDir(), "log"), remote: *d.Server}
	logFile, err := os.Create(started.logPath)
	require.NoError(t, err)
	started.command.Stdout, started.command.Stderr = logFile, logFile
	require.NoError(t, started.command.Start())
	require.NoError(t, logFile.Close())
	t.Cleanup(func() {
		_ = started.command.Wait()
		if t.Failed() {
			t.Log(started.readLog())
		}
	})

	addressPattern := regexp.MustCompile(`"address":"([^"]+)"`)
	waitUntil(t, func() bool { return addressPattern.MatchString(started.readLog()) })
	target := &url.URL{Scheme: "http", Host: addressPattern.FindStringSubmatch(started.readLog())[1]}
	forwarder := httputil.NewSingleHostReverseProxy(target)
	forwarder.ErrorLog = log.New(io.Discard, "", 0)
	started.baseURL, started.remote.App = target.String(), &app.App{Handler: forwarder}
	return started
}

// newClient is anonymous with an empty token.
func (p *process) newClient(token string) *testkit.Client {
	return p.remote.NewClient(token)
}

func (p *process) openSocket(user *testkit.User) *testkit.Socket {
	p.t.Helper()
	return testkit.OpenSocket(p.t, p.baseURL, user.Token)
}

// stop sends signal and returns the error of the process's exit.
func (p *process) stop(signal os.Signal) error {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
	return p.command.Wait()
}

func (p *process) readLog() string {
	content, _ := os.ReadFile(p.logPath)
	return string(content)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, testkit.WaitTimeout, testkit.PollInterval)
}
