package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

const (
	annaEmail = "anna@example.com"
	// wrongSignInCode has nine digits, so it never equals a generated code.
	wrongSignInCode = "123456789"
)

func requestSignInCode(server *testkit.Server, email string, language api.Language) testkit.Response {
	return server.Anonymous.Post("/auth/request-code", api.SignInCodeInput{Email: email, Language: language})
}

func verifySignInCode(server *testkit.Server, email, code string) testkit.Response {
	return server.Anonymous.Post("/auth/verify", api.VerificationInput{Email: email, Code: code})
}

func enterWrongSignInCodes(server *testkit.Server, attemptCount int) {
	for range attemptCount {
		verifySignInCode(server, annaEmail, wrongSignInCode).RequireError(http.StatusUnauthorized, api.ErrorCodeSignInCodeInvalid)
	}
}

func TestSignInCreatesAUserWithTheRequestedLanguageAndDefaults(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	requestSignInCode(server, annaEmail, api.LanguageIt).RequireStatus(http.StatusNoContent)

	session := testkit.Decode[api.AuthSession](verifySignInCode(server, annaEmail, server.GetLatestSignInCode(annaEmail)), http.StatusOK)

	expectedUser := api.User{
		ID: session.User.ID, Email: annaEmail, Language: api.LanguageIt, ReminderOn: true, ReminderLeadMin: 60,
		CreatedAt: server.Clock.Now(), Memberships: []api.Membership{},
	}
	assert.Equal(t, expectedUser, session.User)
	assert.Equal(t, expectedUser, testkit.Decode[api.User](server.NewClient(session.Token).Get("/me"), http.StatusOK))
}

func TestSignInIgnoresTheCaseAndPaddingOfTheAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	firstUser := server.SignIn(annaEmail)
	requestSignInCode(server, " Anna@Example.com ", api.LanguageEn).RequireStatus(http.StatusNoContent)

	session := testkit.Decode[api.AuthSession](verifySignInCode(server, annaEmail, server.GetLatestSignInCode(annaEmail)), http.StatusOK)

	assert.Equal(t, firstUser.ID, session.User.ID)
}

func TestSignInIgnoresInvisibleCharactersAroundAPastedAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	requestSignInCode(server, "\u202a"+annaEmail+"\u202c\u200b", api.LanguageEn).RequireStatus(http.StatusNoContent)

	assert.Len(t, server.Mailer.ListMessages(annaEmail), 1)
}

func TestSignInKeepsTheLanguageOfAnExistingUser(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.SignIn(annaEmail)
	requestSignInCode(server, annaEmail, api.LanguageFr).RequireStatus(http.StatusNoContent)

	session := testkit.Decode[api.AuthSession](verifySignInCode(server, annaEmail, server.GetLatestSignInCode(annaEmail)), http.StatusOK)

	assert.Equal(t, api.LanguageEn, session.User.Language)
}

func TestSignInCodeMayBeTypedWithSpaces(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(annaEmail)

	verifySignInCode(server, annaEmail, " "+code[:4]+" "+code[4:]+"\n").RequireStatus(http.StatusOK)
}

func TestRequestingASignInCodeStoresNeitherAddressNorCode(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	code := server.RequestSignInCode(annaEmail)

	assert.Empty(t, server.ListTablesContaining(annaEmail))
	assert.Empty(t, server.ListTablesContaining(code))
}

func TestSignInCodeRequestAnswersAlikeForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	known := requestSignInCode(server, server.CreateUser().Email, api.LanguageEn)
	unknown := requestSignInCode(server, annaEmail, api.LanguageEn)

	assert.Equal(t, known, unknown)
}

func TestSignInRejectsWhatIsNoBareAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	for _, email := range []string{
		" ", "anna", "anna@", "@example.com", "anna@localhost", "anna@[127.0.0.1]", "anna @example.com", "Anna <anna@example.com>",
		"anna@example.com, ben@example.com", "anna@example.com\r\nBcc: ben@example.com", `"anna"@example.com`,
	} {
		requestSignInCode(server, email, api.LanguageEn).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidEmail)
	}
}

func TestSignInCodeLastsTenMinutes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	firstCode, secondCode := server.RequestSignInCode(annaEmail), server.RequestSignInCode(annaEmail)

	server.Clock.Advance(10*time.Minute - time.Second)
	verifySignInCode(server, annaEmail, firstCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	verifySignInCode(server, annaEmail, secondCode).RequireError(http.StatusUnauthorized, api.ErrorCodeSignInCodeExpired)
}

func TestSignInCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(annaEmail)

	responses := testkit.SendConcurrently(6, func(int) testkit.Response { return verifySignInCode(server, annaEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 5}, testkit.CountStatuses(responses))
}

func TestSignInCodeWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.RequestSignInCode("ben@example.com")

	verifySignInCode(server, "ben@example.com", server.RequestSignInCode(annaEmail)).RequireStatus(http.StatusUnauthorized)
}

func TestFourWrongAttemptsLeaveTheSignInCodeValid(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(annaEmail)

	enterWrongSignInCodes(server, 4)

	verifySignInCode(server, annaEmail, code).RequireStatus(http.StatusOK)
}

func TestFiveWrongAttemptsVoidEverySignInCodeOfTheAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	firstCode := server.RequestSignInCode(annaEmail)
	enterWrongSignInCodes(server, 4)
	secondCode := server.RequestSignInCode(annaEmail)

	enterWrongSignInCodes(server, 1)

	verifySignInCode(server, annaEmail, firstCode).RequireError(http.StatusUnauthorized, api.ErrorCodeSignInCodeExpired)
	verifySignInCode(server, annaEmail, secondCode).RequireError(http.StatusUnauthorized, api.ErrorCodeSignInCodeExpired)
}

func TestNewSignInCodeWorksAfterTheOldOnesWereVoided(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.RequestSignInCode(annaEmail)
	enterWrongSignInCodes(server, 5)

	verifySignInCode(server, annaEmail, server.RequestSignInCode(annaEmail)).RequireStatus(http.StatusOK)
}

func TestConcurrentWrongAttemptsGetNoExtraTries(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.RequestSignInCode(annaEmail)

	responses := testkit.SendConcurrently(20, func(int) testkit.Response { return verifySignInCode(server, annaEmail, wrongSignInCode) })

	comparedCount := 0
	for _, response := range responses {
		if strings.Contains(string(response.Body), string(api.ErrorCodeSignInCodeInvalid)) {
			comparedCount++
		}
	}
	assert.Equal(t, 5, comparedCount)
}

func TestTokenLastsAYear(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.SignIn(annaEmail)

	server.Clock.Set(server.Clock.Now().AddDate(1, 0, 0).Add(-time.Second))
	user.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignOutRevokesThatTokenOnly(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	phone, tablet := server.SignIn(annaEmail), server.SignIn(annaEmail)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}
