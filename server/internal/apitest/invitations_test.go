package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/app"
)

func TestInvitationCodeHasEightUnambiguousCharacters(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	for range 30 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, f.createInvitation(api.RoleTenant, 1).Code)
	}
}

func TestInvitationMustExpireInTheFuture(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.manager.Post(f.getBuildingPath("/invitations"), api.InvitationInput{Role: api.RoleTenant, MaxUses: 1, ExpiresAt: f.Clock.Now()})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeExpiryInPast)
}

func TestInvitationsAreListedNewestFirstWithTheirStatus(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.createInvitation(api.RoleTenant, 1)
	f.Clock.Advance(8 * 24 * time.Hour)
	joinBuilding(f.CreateUser(), f.createInvitation(api.RoleTenant, 1).Code, "1A")
	f.Clock.Advance(time.Minute)
	f.manager.Delete("/invitations/" + f.createInvitation(api.RoleTenant, 1).ID.String()).RequireStatus(http.StatusOK)
	f.Clock.Advance(time.Minute)
	f.createInvitation(api.RoleTenant, 1)

	statuses := collectPagedField(f.manager, f.getBuildingPath("/invitations"), "status")

	assert.Equal(t, []string{"active", "revoked", "exhausted", "expired"}, statuses)
}

func TestInvitationCarriesTheAppDownloadURL(t *testing.T) {
	t.Parallel()
	const downloadURL = "https://example.com/oblo"
	f := newLaundryFixture(t, func(dependencies *app.Dependencies) { dependencies.Settings.AppDownloadURL = downloadURL })

	assert.Equal(t, new(downloadURL), f.createInvitation(api.RoleTenant, 1).AppDownloadURL)
}

func TestRevokingAnInvitationKeepsThoseWhoJoined(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation, user := f.createInvitation(api.RoleTenant, 5), f.CreateUser()
	joinBuilding(user, invitation.Code, "1A")

	f.manager.Delete("/invitations/" + invitation.ID.String()).RequireStatus(http.StatusOK)

	assert.Len(t, getMe(user).Memberships, 1)
}
