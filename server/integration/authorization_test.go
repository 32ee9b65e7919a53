package integration

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"amptap/server/api"
)

type route struct{ method, path string }

// listProtectedRoutes reads the routes from the contract, so tables cover new ones.
func listProtectedRoutes(pathPrefix string) (routes []route) {
	for path, pathItem := range api.Contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil && strings.HasPrefix(path, pathPrefix) {
				routes = append(routes, route{method, path})
			}
		}
	}
	return routes
}

func (c client) callRoute(called route, memberID string) response {
	c.t.Helper()
	return c.send(called.method, strings.Replace(called.path, "{id}", memberID, 1), object{"role": "lead"})
}

// refusedCallers turns a lead into each kind of caller that must get a 401.
var refusedCallers = map[string]func(lead client) client{
	"no token":        func(lead client) client { return shared.newClient(lead.t) },
	"malformed token": func(lead client) client { return lead.withToken("not-a-jwt") },
	"revoked token": func(lead client) client {
		revoked := lead.logIn(lead.user.Email)
		revoked.post("/auth/logout", nil).requireStatus(204)
		return revoked
	},
}

func TestContractProtectsTheExpectedRoutes(t *testing.T) {
	assert.ElementsMatch(t, []route{
		{"POST", "/auth/logout"}, {"GET", "/me"}, {"GET", "/sync"}, {"POST", "/outbox"},
		{"GET", "/team"}, {"POST", "/team/invite"}, {"PATCH", "/team/{id}"}, {"DELETE", "/team/{id}"},
	}, listProtectedRoutes("/"))
}

func TestEveryProtectedRouteRequiresASession(t *testing.T) {
	for callerName, createCaller := range refusedCallers {
		for _, route := range listProtectedRoutes("/") {
			t.Run(fmt.Sprint(callerName, route), func(t *testing.T) {
				lead := shared.createLead(t)

				createCaller(lead).callRoute(route, lead.user.ID).requireError(401, "unauthorized")
			})
		}
	}
}

func TestRealtimeRequiresASession(t *testing.T) {
	for callerName, createCaller := range refusedCallers {
		t.Run(callerName, func(t *testing.T) {
			caller := createCaller(shared.createLead(t))

			caller.dialSocket(encodeJSON(t, object{"token": caller.token})).requireClose(4401)
		})
	}
}

func TestEveryOutboxKindRequiresASession(t *testing.T) {
	for callerName, createCaller := range refusedCallers {
		for _, kind := range listOutboxKinds() {
			t.Run(callerName+" "+kind, func(t *testing.T) {
				lead, site := createLeadWithSite(t)
				recordsBefore := lead.fetchRecords()

				createCaller(lead).sendItem(site.buildItem(kind)).requireError(401, "unauthorized")

				assert.Equal(t, recordsBefore, lead.fetchRecords())
			})
		}
	}
}

func TestEveryTeamRouteRefusesAnInstaller(t *testing.T) {
	for _, route := range listProtectedRoutes("/team") {
		t.Run(fmt.Sprint(route), func(t *testing.T) {
			installer := shared.createLead(t).addMember("installer")

			installer.callRoute(route, installer.user.ID).requireError(403, "forbidden")
		})
	}
}

func TestMemberRoutesAcceptAnInstaller(t *testing.T) {
	for route, expectedStatus := range map[route]int{{"GET", "/me"}: 200, {"GET", "/sync"}: 200, {"POST", "/auth/logout"}: 204} {
		t.Run(fmt.Sprint(route), func(t *testing.T) {
			installer := shared.createLead(t).addMember("installer")

			installer.send(route.method, route.path, nil).requireStatus(expectedStatus)
		})
	}
}

func TestEveryOutboxKindAcceptsAnInstaller(t *testing.T) {
	for _, kind := range listOutboxKinds() {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)
			site.customerID = lead.createCustomer().ID // one that can be deleted

			lead.addMember("installer").sendItem(site.buildItem(kind)).requireStatus(200)
		})
	}
}

func TestNoOutboxKindReachesAnotherCompany(t *testing.T) {
	// These two name no existing record: they create the caller's own.
	acceptedKinds := []string{"createCustomer", "recordPmuWriteAttempt"}
	for _, kind := range listOutboxKinds() {
		t.Run(kind, func(t *testing.T) {
			owner, site := createLeadWithSite(t)
			pageBefore := owner.fetchPage("")
			expectedStatus := 404
			if slices.Contains(acceptedKinds, kind) {
				expectedStatus = 200
			}

			result := shared.createLead(t).sendItem(site.buildItem(kind)).requireStatus(expectedStatus)

			assert.NotContains(t, result.body, owner.user.CompanyID)
			assert.Equal(t, pageBefore, owner.fetchPage(""))
		})
	}
}

func TestSiteCannotMoveToAnotherCompanysCustomer(t *testing.T) {
	otherCustomer := shared.createLead(t).createCustomer()
	lead, site := createLeadWithSite(t)

	lead.sendItem(site.buildItem("updateSite", object{"customerId": otherCustomer.ID})).requireError(404, "not_found")
}

func TestRepeatingAnotherCompanysItemCreatesASeparateRecord(t *testing.T) {
	owner, otherLead := shared.createLead(t), shared.createLead(t)
	item := siteFixture{}.buildItem("createCustomer")
	ownersCustomers := owner.applyItem(item).Customers

	otherCustomer := otherLead.applyItem(item).Customers[0]

	assert.Equal(t, otherLead.user.CompanyID, otherCustomer.CompanyID)
	assert.Equal(t, ownersCustomers, owner.fetchRecords().Customers)
}

func TestMemberOfAnotherCompanyIsNotFound(t *testing.T) {
	for _, route := range listProtectedRoutes("/team/{id}") {
		t.Run(fmt.Sprint(route), func(t *testing.T) {
			member := shared.createLead(t).addMember("installer")

			shared.createLead(t).callRoute(route, member.user.ID).requireError(404, "not_found")

			assert.Equal(t, member.user, decodeBody[api.User](member.get("/me")))
		})
	}
}

func TestReadsOmitOtherCompanies(t *testing.T) {
	for _, path := range []string{"/me", "/sync", "/team"} {
		t.Run(path, func(t *testing.T) {
			owner, site := createLeadWithSite(t)

			body := shared.createLead(t).get(path).requireStatus(200).body

			for _, identifier := range []string{owner.user.CompanyID, owner.user.ID, site.id, site.customerID, site.serial} {
				assert.NotContains(t, body, identifier)
			}
		})
	}
}
