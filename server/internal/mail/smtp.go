package mail

import (
	"context"
	"errors"
	"fmt"
	"net/textproto"
	"slices"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
	"golang.org/x/net/idna"
)

// smtpTimeout bounds each phase of an SMTP session, so that sign-in answers before the app's request timeout.
const smtpTimeout = 8 * time.Second

// SMTPOptions locates the SMTP server. An empty Username disables authentication.
type SMTPOptions struct {
	Host     string
	Port     int
	Username string
	Password string
	From     string
	// Security is "starttls" (also when empty), "tls" or "none".
	Security string
}

// SMTPMailer sends each message over a connection of its own and is safe for concurrent use.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer validates options without connecting.
func NewSMTPMailer(options SMTPOptions) (*SMTPMailer, error) {
	if err := gomail.NewMsg().From(options.From); err != nil {
		return nil, fmt.Errorf("parse SMTP sender %q: %w", options.From, err)
	}
	clientOptions := []gomail.Option{gomail.WithPort(options.Port), gomail.WithTimeout(smtpTimeout)}
	switch options.Security {
	case "", "starttls":
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		clientOptions = append(clientOptions, gomail.WithSSL())
	case "none":
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP security is %q, expected starttls, tls or none", options.Security)
	}
	if options.Username != "" {
		clientOptions = append(clientOptions,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(options.Username),
			gomail.WithPassword(options.Password),
		)
	}
	client, err := gomail.NewClient(options.Host, clientOptions...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: options.From}, nil
}

// Send returns nil once the SMTP server has accepted message.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	encoded, err := m.encodeMessage(message)
	if err != nil {
		return err
	}
	err = m.client.DialAndSendWithContext(ctx, encoded)
	// A failed QUIT after acceptance is no failure: a retry would duplicate the message.
	if err == nil || encoded.IsDelivered() {
		return nil
	}
	return redactSendError(err)
}

func (m *SMTPMailer) encodeMessage(message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := encoded.From(m.from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	// go-mail's parse errors quote the address, so they are not wrapped.
	if encoded.To(encodeDomain(message.To)) != nil {
		return nil, fmt.Errorf("parse To: %w", ErrRecipientRejected)
	}
	if message.ReplyTo != "" && encoded.ReplyTo(encodeDomain(message.ReplyTo)) != nil {
		return nil, errors.New("parse ReplyTo: malformed address")
	}
	encoded.Subject(strings.Join(strings.Fields(message.Subject), " "))
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.HTML != "" {
		encoded.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	}
	return encoded, nil
}

// encodeDomain converts a domain such as müller.ch to ASCII, which needs no SMTP extension.
// Any other address is returned as it is, for the SMTP server to judge.
func encodeDomain(address string) string {
	localPart, domain, _ := strings.Cut(address, "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	if err != nil {
		return address
	}
	return localPart + "@" + asciiDomain
}

// redactSendError keeps the status of a refusal and omits the reply text, which may name the recipient or the account.
func redactSendError(err error) error {
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		status := strings.TrimSpace(fmt.Sprintf("SMTP status %d %s", sendError.ErrorCode(), sendError.EnhancedStatusCode()))
		if isRecipientRejected(sendError) {
			return fmt.Errorf("send mail: %s: %w", status, ErrRecipientRejected)
		}
		return fmt.Errorf("send mail: %s: %s", sendError.Reason, status)
	}
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("send mail: greeting, STARTTLS or authentication refused: SMTP status %d", reply.Code)
	}
	return fmt.Errorf("send mail: %w", err)
}

// isRecipientRejected is false for a refusal to relay or a demand to authenticate (530, 554, or 5.7.x in
// RFC 3463). Servers send those in reply to the recipient too, but the operator can fix them.
func isRecipientRejected(sendError *gomail.SendError) bool {
	return sendError.Reason == gomail.ErrSMTPRcptTo &&
		slices.Contains([]int{501, 550, 551, 553}, sendError.ErrorCode()) &&
		!strings.HasPrefix(sendError.EnhancedStatusCode(), "5.7.")
}
