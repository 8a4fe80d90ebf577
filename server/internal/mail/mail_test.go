package mail_test

import (
	"crypto/tls"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/mail"
	"oblo/internal/testkit/smtptest"
)

const recipient = "anna@example.com"

func TestSMTPMailerDeliversBothPartsUnchanged(t *testing.T) {
	server := smtptest.Start(t)
	message := mail.Message{
		To: recipient, ReplyTo: "ben@example.com", Subject: "Waschküche 🧺", Text: "Grüezi\n.\n洗濯 = 🧺", HTML: "<p>Grüezi</p>",
	}

	require.NoError(t, server.NewMailer().Send(t.Context(), message))

	require.Equal(t, []mail.Message{message}, server.ListMessages(recipient))
}

func TestSMTPMailerKeepsLineBreaksOutOfHeaders(t *testing.T) {
	server := smtptest.Start(t)
	message := mail.Message{To: recipient, Subject: "Hello\r\nReply-To: eve@example.com", Text: "text"}

	require.NoError(t, server.NewMailer().Send(t.Context(), message))

	received := server.WaitForMessage(recipient, 0)
	require.Equal(t, "Hello Reply-To: eve@example.com", received.Subject)
	require.Empty(t, received.ReplyTo)
}

func TestSMTPMailerReportsPermanentRefusalWithoutTheAddress(t *testing.T) {
	server := smtptest.Start(t)
	server.SetBehavior(smtptest.RefusePermanently)

	err := server.NewMailer().Send(t.Context(), mail.Message{To: recipient, Text: "text"})

	require.ErrorIs(t, err, mail.ErrRecipientRejected)
	require.NotContains(t, err.Error(), recipient)
}

func TestSMTPMailerReportsTemporaryRefusalWithoutTheAddress(t *testing.T) {
	server := smtptest.Start(t)
	server.SetBehavior(smtptest.RefuseTemporarily)

	err := server.NewMailer().Send(t.Context(), mail.Message{To: recipient, Text: "text"})

	require.ErrorContains(t, err, "451")
	require.NotErrorIs(t, err, mail.ErrRecipientRejected)
	require.NotContains(t, err.Error(), recipient)
}

func TestSMTPMailerDoesNotAttributeARelayRefusalToTheAddress(t *testing.T) {
	server := smtptest.Start(t)
	server.SetBehavior(smtptest.RefuseRelaying)

	err := server.NewMailer().Send(t.Context(), mail.Message{To: recipient, Text: "text"})

	require.ErrorContains(t, err, "550 5.7.1")
	require.NotErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestSMTPMailerSendsAnAccentedDomainInASCII(t *testing.T) {
	server := smtptest.Start(t)

	require.NoError(t, server.NewMailer().Send(t.Context(), mail.Message{To: "anna@müller.example", ReplyTo: "ben@genève.example", Text: "text"}))

	messages := server.ListMessages("anna@xn--mller-kva.example")
	require.Len(t, messages, 1)
	require.Equal(t, "ben@xn--genve-6ra.example", messages[0].ReplyTo)
}

func TestSMTPMailerRefusesAnUntrustedCertificate(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			server, _ := smtptest.StartEncrypted(t, security)
			mailer, err := mail.NewSMTPMailer(mail.SMTPOptions{Host: "127.0.0.1", Port: server.Port, From: "oblo@example.com", Security: security})
			require.NoError(t, err)

			err = mailer.Send(t.Context(), mail.Message{To: recipient, Text: "text"})

			require.ErrorAs(t, err, new(*tls.CertificateVerificationError))
		})
	}
}

func TestSMTPMailerRequiresEncryptionByDefault(t *testing.T) {
	server := smtptest.Start(t)
	mailer, err := mail.NewSMTPMailer(mail.SMTPOptions{Host: "127.0.0.1", Port: server.Port, From: "oblo@example.com"})
	require.NoError(t, err)

	err = mailer.Send(t.Context(), mail.Message{To: recipient, Text: "text"})

	require.ErrorContains(t, err, "STARTTLS")
	require.Zero(t, server.CountRecipients())
}

func TestNewSMTPMailerRejectsInvalidOptions(t *testing.T) {
	for name, options := range map[string]mail.SMTPOptions{
		"sender":   {Host: "127.0.0.1", Port: 25, From: "oblo"},
		"security": {Host: "127.0.0.1", Port: 25, From: "oblo@example.com", Security: "ssl"},
		"port":     {Host: "127.0.0.1", Port: 70000, From: "oblo@example.com"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := mail.NewSMTPMailer(options)

			require.ErrorContains(t, err, name)
		})
	}
}

func TestComposeEscapesTextInTheHTMLPartOnly(t *testing.T) {
	message, err := mail.Compose(recipient, mail.Content{Title: "Title", Body: "<b>Tom & Jerry</b>"})

	require.NoError(t, err)
	require.Equal(t, "Title\n\n<b>Tom & Jerry</b>\n", message.Text)
	require.Contains(t, message.HTML, "&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;")
}

func TestComposeSignInCodeShowsTheCodeInTheRequestedLanguage(t *testing.T) {
	message, err := mail.ComposeSignInCode(recipient, api.LanguageDe, "01234567")

	require.NoError(t, err)
	require.Equal(t, "01234567 ist Ihr Anmeldecode für Oblo", message.Subject)
	require.Contains(t, message.Text, "\n01234567\n")
	require.Contains(t, message.HTML, ">01234567<")
	require.Contains(t, message.HTML, `lang="de"`)
}
