package config

import (
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newMinimalEnvironment(t *testing.T) map[string]string {
	t.Helper()
	return map[string]string{
		"DATABASE_URL":     "postgres://oblo@127.0.0.1/oblo",
		"JWT_SECRET":       strings.Repeat("s", 32),
		"SMTP_HOST":        "smtp.example.com",
		"SMTP_FROM":        "Oblo <oblo@example.com>",
		"SUPPORT_EMAIL":    "support@example.com",
		"UPLOAD_DIRECTORY": t.TempDir(),
	}
}

func TestDefaultsTrustNoProxyAndEncryptMail(t *testing.T) {
	server, err := LoadServer(newMinimalEnvironment(t))

	require.NoError(t, err)
	assert.Empty(t, server.Settings.TrustedProxies)
	assert.Equal(t, SMTP{Host: "smtp.example.com", Port: 587, From: "Oblo <oblo@example.com>", Security: "starttls"}, server.SMTP)
	assert.Equal(t, uint16(8080), server.Port)
	assert.Equal(t, slog.LevelInfo, server.LogLevel)
}

func TestEachMissingVariableIsNamed(t *testing.T) {
	for name := range newMinimalEnvironment(t) {
		environment := newMinimalEnvironment(t)
		delete(environment, name)

		_, err := LoadServer(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestEachInvalidValueIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":       strings.Repeat("s", 31),
		"SUPPORT_EMAIL":    "support",
		"APP_DOWNLOAD_URL": "example.com/oblo",
		"UPLOAD_DIRECTORY": filepath.Join(t.TempDir(), "missing"),
	} {
		environment := newMinimalEnvironment(t)
		environment[name] = value

		_, err := LoadServer(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestTrustedProxiesMayBeSeparatedByCommaAndSpace(t *testing.T) {
	environment := newMinimalEnvironment(t)
	environment["TRUSTED_PROXIES"] = "127.0.0.1, 192.0.2.0/24"

	server, err := LoadServer(environment)

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "192.0.2.0/24"}, server.Settings.TrustedProxies)
}

func TestWriteCheckLeavesNoFile(t *testing.T) {
	server, err := LoadServer(newMinimalEnvironment(t))
	require.NoError(t, err)

	entries, err := os.ReadDir(server.Settings.UploadDirectory)

	require.NoError(t, err)
	assert.Empty(t, entries)
}
