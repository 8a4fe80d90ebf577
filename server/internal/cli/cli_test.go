package cli

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

var printedCodePattern = regexp.MustCompile(`(?m)code: (\S+)$`)

func runCommand(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	err := Run(t.Context(), arguments, map[string]string{"DATABASE_URL": databaseURL}, &output)
	return output.String(), err
}

// joinWithPrintedCode runs a command and redeems the code in its output as a new user.
func joinWithPrintedCode(t *testing.T, server *testkit.Server, arguments ...string) api.Membership {
	t.Helper()
	server.Clock.Set(time.Now())
	output, err := runCommand(t, server.DatabaseURL, arguments...)
	require.NoError(t, err)
	input := api.RedemptionInput{Code: printedCodePattern.FindStringSubmatch(output)[1], ApartmentLabel: new("1A")}
	return testkit.Decode[api.Membership](server.CreateUser().Post("/invitations/redeem", input), http.StatusOK)
}

func TestCreateBuildingPrintsACodeForItsFirstManager(t *testing.T) {
	t.Parallel()

	membership := joinWithPrintedCode(t, testkit.NewServer(t), "create-building", "-name", "Rue du Lac 7", "-manager-org", "Régie")

	assert.Equal(t, "Rue du Lac 7", membership.BuildingName)
	assert.Equal(t, api.RoleManager, membership.Role)
}

func TestCreateInvitationPrintsACodeWithTheGivenRole(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	building := server.CreateBuilding()

	membership := joinWithPrintedCode(t, server, "create-invitation", "-building", building.ID.String(), "-role", "tenant")

	assert.Equal(t, building.ID, membership.BuildingID)
	assert.Equal(t, api.RoleTenant, membership.Role)
}

func TestListBuildingsShowsIDsAndMemberCounts(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	building := server.CreateBuilding()
	building.AddTenant("1A")
	building.AddTenant("1B")

	output, err := runCommand(t, server.DatabaseURL, "list-buildings")

	require.NoError(t, err)
	assert.Regexp(t, building.ID.String()+` +Lindenweg 4 +Genossenschaft Linde +1 +2\n`, output)
}

func TestCommandsMigrateAnEmptyDatabaseAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	databaseURL := testkit.NewEmptyDatabaseURL(t)

	for _, name := range []string{"list-buildings", "migrate", "migrate"} {
		_, err := runCommand(t, databaseURL, name)
		require.NoError(t, err, name)
	}
}

func TestInvalidArgumentsAreExplainedAndStoreNothing(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	buildingID := server.CreateBuilding().ID.String()

	for expectedMessage, arguments := range map[string][]string{
		"missing command":          {},
		`unknown command "start"`:  {"start"},
		"JWT_SECRET":               {"serve"},
		"-name is required":        {"create-building", "-manager-org", "Park"},
		"-name is invalid":         {"create-building", "-manager-org", "Park", "-name", strings.Repeat("a", 81)},
		`unexpected argument "12"`: {"create-building", "-manager-org", "Park", "-name", "Parkweg", "12"},
		"timezone must be":         {"create-building", "-manager-org", "Park", "-name", "Parkweg", "-timezone", "Zurich"},
		"is not an id":             {"create-invitation", "-building", "Parkweg"},
		"not found":                {"create-invitation", "-building", uuid.NewString()},
		"-role is invalid":         {"create-invitation", "-building", buildingID, "-role", "owner"},
		"-max-uses is invalid":     {"create-invitation", "-building", buildingID, "-max-uses", "0"},
		"-days is 0":               {"create-invitation", "-building", buildingID, "-days", "0"},
	} {
		_, err := runCommand(t, server.DatabaseURL, arguments...)
		require.ErrorContains(t, err, expectedMessage)
	}

	assert.Equal(t, 1, server.CountRows("buildings"))
	assert.Zero(t, server.CountRows("invitations"))
}
