package auth

import (
	"context"
	"crypto/hmac"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

const maxFailedAttemptCount = 5

// VerifyCode consumes a sign-in code and opens a session. It creates the user at their first sign-in.
func (s *Service) VerifyCode(ctx context.Context, input api.VerificationInput) (Session, error) {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return Session{}, err
	}
	codeHash := s.computeKeyedHash("code", email, strings.ReplaceAll(text.ToComparisonKey(input.Code), "-", ""))
	now := s.clock.Now()

	var session Session
	// A refusal is returned after the commit, because a rollback would undo the failure count.
	var refusal error
	err = s.runner.Run(ctx, func(tx *transaction.Tx) error {
		codes, err := tx.Queries.LockSignInCodes(ctx, s.computeKeyedHash("email", email))
		if err != nil {
			return fmt.Errorf("lock sign-in codes: %w", err)
		}
		isValid := func(code db.SignInCode) bool { return code.ExpiresAt.After(now) }
		matchIndex := slices.IndexFunc(codes, func(code db.SignInCode) bool { return hmac.Equal(code.CodeHash, codeHash) })
		switch {
		case matchIndex >= 0 && isValid(codes[matchIndex]):
			session, err = s.redeemCode(ctx, tx, email, codes[matchIndex], now)
			return err
		case matchIndex >= 0 || !slices.ContainsFunc(codes, isValid):
			refusal = apperror.New(api.ErrorCodeSignInCodeExpired, "code is expired, used or voided")
			return nil
		default:
			refusal = apperror.New(api.ErrorCodeSignInCodeInvalid, "code is wrong")
			return recordFailure(ctx, tx, codes, now)
		}
	})
	if err != nil {
		return Session{}, err
	}
	return session, refusal
}

func (s *Service) redeemCode(ctx context.Context, tx *transaction.Tx, email string, code db.SignInCode, now time.Time) (Session, error) {
	if err := tx.Queries.ExpireSignInCodes(ctx, db.ExpireSignInCodesParams{Ids: []uuid.UUID{code.ID}, Now: now}); err != nil {
		return Session{}, fmt.Errorf("expire used sign-in code: %w", err)
	}
	userID, err := tx.Queries.UpsertUser(ctx, db.UpsertUserParams{AuthSubject: email, Language: code.Language, CreatedAt: now})
	if err != nil {
		return Session{}, fmt.Errorf("upsert user: %w", err)
	}
	return s.OpenSession(ctx, tx.Queries, userID)
}

// recordFailure counts a wrong attempt against every valid code of the address, and
// voids them all once any has reached the limit.
func recordFailure(ctx context.Context, tx *transaction.Tx, codes []db.SignInCode, now time.Time) error {
	var validIDs []uuid.UUID
	failedAttemptCount := 0
	for _, code := range codes {
		if code.ExpiresAt.After(now) {
			validIDs = append(validIDs, code.ID)
			failedAttemptCount = max(failedAttemptCount, code.FailedAttemptCount+1)
		}
	}
	if failedAttemptCount >= maxFailedAttemptCount {
		return tx.Queries.ExpireSignInCodes(ctx, db.ExpireSignInCodesParams{Ids: validIDs, Now: now})
	}
	return tx.Queries.IncrementSignInFailures(ctx, validIDs)
}
