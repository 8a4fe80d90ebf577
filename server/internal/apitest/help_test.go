package apitest

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/mail"
	"oblo/internal/testkit"
)

func TestFaqHasTheSameEntriesTranslatedIntoEveryLanguage(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	for language, expectedFirstQuestion := range map[string]string{
		"en": "How do I book a slot?",
		"de": "Wie reserviere ich eine Waschzeit?",
		"fr": "Comment réserver un créneau\u00a0?",
		"it": "Come prenoto un turno?",
	} {
		entries := testkit.Decode[api.FaqEntryList](laundry.Anna.Get("/faq?language="+language), http.StatusOK).Items

		require.Len(t, entries, 13, language)
		require.Equal(t, expectedFirstQuestion, entries[0].Question)
	}
}

func TestSupportMessageIsStoredAndMailedWithTheUserAsReplyTo(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Anna.Post("/support", api.SupportMessageInput{Text: " <b>Grüezi</b>\n🧺 "}).RequireStatus(http.StatusCreated)

	require.Equal(t, 1, laundry.CountRows("support_messages WHERE text = $1", "<b>Grüezi</b>\n🧺"))
	require.Equal(t, []mail.Message{{
		To:      testkit.SupportEmail,
		ReplyTo: laundry.Anna.Email,
		Subject: "Oblo support request from " + laundry.Anna.DisplayName + " (en)",
		Text:    "<b>Grüezi</b>\n🧺\n",
	}}, laundry.DispatchSupportMail())
}

func TestSupportMessageIsMailedAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Mailer.SetError(errors.New("SMTP is down"))
	laundry.Anna.Post("/support", api.SupportMessageInput{Text: "Hello"}).RequireStatus(http.StatusCreated)
	require.Empty(t, laundry.DispatchSupportMail())

	laundry.Mailer.SetError(nil)
	laundry.Clock.Advance(time.Minute)

	require.Len(t, laundry.DispatchSupportMail(), 1)
}

func TestRetriedSupportMessageIsMailedOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	input := api.SupportMessageInput{ID: new(uuid.New()), Text: "Hello"}

	responses := testkit.SendConcurrently(3, func(int) testkit.Response { return laundry.Anna.Post("/support", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 3}, testkit.CountStatuses(responses))
	require.Len(t, laundry.DispatchSupportMail(), 1)
}

func TestSupportMessageMayHave2000CodePoints(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Anna.Post("/support", api.SupportMessageInput{Text: strings.Repeat("🧺", 2000)}).RequireStatus(http.StatusCreated)
}

func TestInvalidSupportMessageStoresNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	for _, text := range []string{"", " \n ", "a\x00b", strings.Repeat("a", 2001)} {
		laundry.Anna.Post("/support", api.SupportMessageInput{Text: text}).RequireInvalidField("text")
	}

	require.Zero(t, laundry.CountRows("support_messages"))
}

func TestSupportMessagesAreLimitedTo20ADay(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	responses := testkit.SendConcurrently(21, func(int) testkit.Response {
		return laundry.Anna.Post("/support", api.SupportMessageInput{Text: "Hello"})
	})

	require.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 1}, testkit.CountStatuses(responses))
	require.Equal(t, 20, laundry.CountRows("support_messages"))
}
