// Package auth signs users in with a mailed code and authenticates their tokens.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/clock"
	"oblo/internal/db"
	"oblo/internal/mail"
	"oblo/internal/transaction"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Runner *transaction.Runner
	Clock  clock.Clock
	Mailer mail.Mailer
	// Secret signs tokens and keys the hashes of addresses and codes.
	Secret []byte
}

// Service implements sign-in, authentication and sign-out.
type Service struct {
	queries *db.Queries
	runner  *transaction.Runner
	clock   clock.Clock
	mailer  mail.Mailer
	secret  []byte
}

// NewService creates a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		queries: db.New(dependencies.Pool),
		runner:  dependencies.Runner,
		clock:   dependencies.Clock,
		mailer:  dependencies.Mailer,
		secret:  dependencies.Secret,
	}
}

// computeKeyedHash returns the HMAC of values. The purpose prefix keeps hashes of
// different kinds, and token signatures, apart.
func (s *Service) computeKeyedHash(purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return mac.Sum(nil)
}
