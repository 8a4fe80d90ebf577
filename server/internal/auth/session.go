package auth

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/realtime"
	"oblo/internal/transaction"
)

const sessionLifetimeYears = 1

// Caller identifies the user and the session behind a request.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Session is a new session with its token.
type Session struct {
	Caller
	Token string
}

// OpenSession stores a session for the user and signs a token that names it.
func (s *Service) OpenSession(ctx context.Context, queries *db.Queries, userID uuid.UUID) (Session, error) {
	expiresAt := s.clock.Now().AddDate(sessionLifetimeYears, 0, 0)
	sessionID, err := queries.CreateSession(ctx, db.CreateSessionParams{UserID: userID, ExpiresAt: expiresAt})
	if err != nil {
		return Session{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return Session{}, fmt.Errorf("sign token: %w", err)
	}
	return Session{Caller: Caller{UserID: userID, SessionID: sessionID}, Token: token}, nil
}

// Authenticate checks the token's signature and expiry, and that its session still exists.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return Caller{}, apperror.Unauthorized()
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, apperror.Unauthorized()
	}
	userID, err := s.queries.GetSessionUserID(ctx, sessionID)
	if db.IsNoRows(err) {
		return Caller{}, apperror.Unauthorized()
	}
	if err != nil {
		return Caller{}, fmt.Errorf("load session: %w", err)
	}
	return Caller{UserID: userID, SessionID: sessionID}, nil
}

// SignOut revokes the session and closes its WebSockets.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		tx.Publish(realtime.NewSessionRevoked(sessionID))
		return tx.Queries.DeleteSession(ctx, sessionID)
	})
}
