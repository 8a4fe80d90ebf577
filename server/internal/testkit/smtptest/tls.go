package smtptest

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"net"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Username and Password are the only credentials that a server from StartEncrypted accepts.
const (
	Username = "oblo@example.com"
	Password = "smtp-test-password" //nolint:gosec // It opens only a server that a test starts.
)

// StartEncrypted returns a server that requires authentication, and the path of its self-signed
// certificate. security is "starttls" or "tls", as in SMTP_SECURITY.
func StartEncrypted(t testing.TB, security string) (server *Server, certificatePath string) {
	t.Helper()
	publicKey, privateKey, err := ed25519.GenerateKey(rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)}, NotAfter: time.Now().Add(time.Hour)}
	certificate, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	require.NoError(t, err)
	certificatePath = filepath.Join(t.TempDir(), "certificate.pem")
	require.NoError(t, os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate}), 0o600))

	tlsConfig := &tls.Config{Certificates: []tls.Certificate{{Certificate: [][]byte{certificate}, PrivateKey: privateKey}}}
	listener := listenOnLoopback(t)
	if security == "tls" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	return start(t, listener, tlsConfig), certificatePath
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return &smtp.SMTPError{Code: 535, Message: "wrong password for " + username}
		}
		s.needsAuthentication = false
		return nil
	}), nil
}
