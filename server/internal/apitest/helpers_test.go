package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/testkit"
)

// jsonObject is a request body that need not fit the contract.
type jsonObject = map[string]any

// Slots in the week in which the clock starts.
const (
	mondayMorning  = "2027-02-01 08:00"
	tuesdayMorning = "2027-02-02 08:00"
	tuesdayNoon    = "2027-02-02 12:00"
	fridayMorning  = "2027-02-05 08:00"
)

func redeemCode(user *testkit.User, code, apartmentLabel string) testkit.Response {
	return user.Post("/invitations/redeem", api.RedemptionInput{Code: code, ApartmentLabel: &apartmentLabel})
}

func joinBuilding(user *testkit.User, code, apartmentLabel string) api.Membership {
	return testkit.Decode[api.Membership](redeemCode(user, code, apartmentLabel), http.StatusOK)
}

func getMe(user *testkit.User) api.User {
	return testkit.Decode[api.User](user.Get("/me"), http.StatusOK)
}

func getMembershipPath(membershipID uuid.UUID) string {
	return "/memberships/" + membershipID.String()
}

// collectPagedField reads a list in pages of two and returns one field of every item.
func collectPagedField(user *testkit.User, path, field string) []string {
	type listPage struct {
		Items      []jsonObject `json:"items"`
		NextCursor string       `json:"nextCursor"`
	}
	var values []string
	for query := "?limit=2"; ; {
		list := testkit.Decode[listPage](user.Get(path+query), http.StatusOK)
		for _, item := range list.Items {
			values = append(values, item[field].(string))
		}
		if list.NextCursor == "" {
			return values
		}
		query = "?limit=2&cursor=" + list.NextCursor
	}
}
