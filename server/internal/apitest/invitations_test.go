package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/app"
	"oblo/internal/testkit"
)

func TestInvitationCodeHasEightUnambiguousCharacters(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	for range 30 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, laundry.CreateInvitation(api.RoleTenant, 1).Code)
	}
}

func TestInvitationMustExpireInTheFuture(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	input := api.InvitationInput{Role: api.RoleTenant, MaxUses: 1, ExpiresAt: laundry.Clock.Now()}

	response := laundry.Manager.Post(laundry.GetBuildingPath("/invitations"), input)

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeExpiryInPast)
}

func TestInvitationsAreListedNewestFirstWithTheirStatus(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.CreateInvitation(api.RoleTenant, 1)
	laundry.Clock.Advance(8 * 24 * time.Hour)
	joinBuilding(laundry.CreateUser(), laundry.CreateInvitation(api.RoleTenant, 1).Code, "1A")
	laundry.Clock.Advance(time.Minute)
	laundry.Manager.Delete("/invitations/" + laundry.CreateInvitation(api.RoleTenant, 1).ID.String()).RequireStatus(http.StatusOK)
	laundry.Clock.Advance(time.Minute)
	laundry.CreateInvitation(api.RoleTenant, 1)

	statuses := collectPagedField(laundry.Manager, laundry.GetBuildingPath("/invitations"), "status")

	assert.Equal(t, []string{"active", "revoked", "exhausted", "expired"}, statuses)
}

func TestInvitationCarriesTheAppDownloadURL(t *testing.T) {
	t.Parallel()
	const downloadURL = "https://example.com/oblo"
	laundry := testkit.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Settings.AppDownloadURL = downloadURL }).CreateLaundry()

	assert.Equal(t, new(downloadURL), laundry.CreateInvitation(api.RoleTenant, 1).AppDownloadURL)
}

func TestRevokingAnInvitationKeepsThoseWhoJoined(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation, user := laundry.CreateInvitation(api.RoleTenant, 5), laundry.CreateUser()
	joinBuilding(user, invitation.Code, "1A")

	laundry.Manager.Delete("/invitations/" + invitation.ID.String()).RequireStatus(http.StatusOK)

	assert.Len(t, getMe(user).Memberships, 1)
}
