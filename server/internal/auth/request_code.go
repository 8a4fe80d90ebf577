package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/mail"
	"oblo/internal/ratelimit"
	"oblo/internal/transaction"
)

const (
	codeLifetime = 10 * time.Minute
	codeRange    = 100_000_000
	// ipv6ClientPrefixBits groups IPv6 addresses by subnet, since one client holds a whole /64.
	ipv6ClientPrefixBits = 64
)

// reservation is what a code request stores before its mail is sent.
type reservation struct {
	codeID            uuid.UUID
	rateLimitEventIDs []uuid.UUID
}

// RequestCode mails a sign-in code. It never looks at the users table, so known and
// unknown addresses get the same response.
func (s *Service) RequestCode(ctx context.Context, input api.SignInCodeInput, clientIP string) error {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	message, err := mail.ComposeSignInCode(email, input.Language, code)
	if err != nil {
		return fmt.Errorf("compose sign-in mail: %w", err)
	}

	// The transaction ends before the SMTP session, so that a slow mail server holds no connection.
	var reserved reservation
	err = s.runner.Run(ctx, func(tx *transaction.Tx) (err error) {
		if reserved.rateLimitEventIDs, err = s.consumeMailLimits(ctx, tx, email, clientIP); err != nil {
			return err
		}
		reserved.codeID, err = tx.Queries.CreateSignInCode(ctx, db.CreateSignInCodeParams{
			EmailHash: s.computeKeyedHash("email", email),
			CodeHash:  s.computeKeyedHash("code", email, code),
			Language:  string(input.Language),
			ExpiresAt: s.clock.Now().Add(codeLifetime),
		})
		return err
	})
	if err != nil {
		return err
	}
	// A client must not be able to get mail sent but uncounted by disconnecting.
	return s.sendOrRelease(context.WithoutCancel(ctx), message, reserved)
}

func (s *Service) consumeMailLimits(ctx context.Context, tx *transaction.Tx, email, clientIP string) ([]uuid.UUID, error) {
	network := getClientNetwork(clientIP)
	limits := []struct {
		rule    ratelimit.Rule
		subject []string
	}{
		{ratelimit.Rule{Name: "sign_in_address_and_ip", Limit: 5, Window: time.Hour}, []string{email, network}},
		{ratelimit.Rule{Name: "sign_in_address", Limit: 20, Window: time.Hour}, []string{email}},
		{ratelimit.Rule{Name: "sign_in_ip", Limit: 300, Window: time.Hour}, []string{network}},
	}
	now := s.clock.Now()
	eventIDs := make([]uuid.UUID, len(limits))
	for index, limit := range limits {
		subject := string(s.computeKeyedHash("rate-limit", limit.subject...))
		err := ratelimit.Check(ctx, tx.Queries, now, limit.rule, subject)
		if err != nil {
			return nil, err
		}
		if eventIDs[index], err = ratelimit.Record(ctx, tx.Queries, now, limit.rule, subject); err != nil {
			return nil, err
		}
	}
	return eventIDs, nil
}

// sendOrRelease deletes the reservation if sending fails, because only mail that was
// sent counts against the limits.
func (s *Service) sendOrRelease(ctx context.Context, message mail.Message, reserved reservation) error {
	sendErr := s.mailer.Send(ctx, message)
	if sendErr == nil {
		return nil
	}
	if err := s.queries.DeleteSignInCode(ctx, reserved.codeID); err != nil {
		return fmt.Errorf("delete unsent sign-in code: %w", err)
	}
	if err := s.queries.DeleteRateLimitEvents(ctx, reserved.rateLimitEventIDs); err != nil {
		return fmt.Errorf("release rate limit events: %w", err)
	}
	if errors.Is(sendErr, mail.ErrRecipientRejected) {
		return newInvalidEmailError()
	}
	return apperror.New(api.ErrorCodeMailUnavailable, "sign-in mail could not be sent").WithCause(sendErr)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeRange))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%08d", number), nil
}

func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
