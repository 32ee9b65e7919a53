package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

func TestTeamListsMembersByNameThenInvites(t *testing.T) {
	lead := shared.createNamedLead(t, "Northside Electrical", "Zoe")
	lead.inviteMember(generateEmail(), "installer")
	lead.acceptInvite(lead.inviteMember(generateEmail(), "installer"), "adam")

	members := decodeBody[api.Team](lead.get("/team")).Members

	require.Len(t, members, 3)
	assert.Equal(t, []string{"adam", "Zoe", ""}, []string{members[0].Name, members[1].Name, members[2].Name})
}

func TestTeamOmitsRemovedMembers(t *testing.T) {
	lead := shared.createLead(t)

	lead.removeMember(lead.addMember("installer").user.ID).requireStatus(204)

	assert.Equal(t, []api.User{lead.user}, decodeBody[api.Team](lead.get("/team")).Members)
}

func TestPromotionAppliesToTheNextRequest(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("installer")

	lead.changeRole(member.user.ID, "lead").requireStatus(200)

	member.get("/team").requireStatus(200)
}

func TestDemotionAppliesToTheNextRequest(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("lead")

	lead.changeRole(member.user.ID, "installer").requireStatus(200)

	member.get("/team").requireError(403, "forbidden")
}

func TestRemovalAppliesToTheNextRequest(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("installer")

	lead.removeMember(member.user.ID).requireStatus(204)

	member.get("/sync").requireError(401, "unauthorized")
}

func TestRemovedMemberKeepsTheirNameInTheFeed(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("installer")
	cursor := lead.fetchPage("").Cursor

	lead.removeMember(member.user.ID).requireStatus(204)

	assertFields(t, lead.fetchPage(cursor).ChangedRecords.Users[0],
		object{"id": member.user.ID, "name": "Priya Raman", "active": false, "invitePending": false})
}

func TestLastLeadCannotBeDemoted(t *testing.T) {
	lead := shared.createLead(t)

	lead.changeRole(lead.user.ID, "installer").requireError(409, "last_lead")

	lead.get("/team").requireStatus(200)
}

func TestLastLeadCannotBeRemoved(t *testing.T) {
	lead := shared.createLead(t)

	lead.removeMember(lead.user.ID).requireError(409, "last_lead")

	lead.get("/team").requireStatus(200)
}

func TestInvitedLeadDoesNotCountAsALead(t *testing.T) {
	lead := shared.createLead(t)
	lead.inviteMember(generateEmail(), "lead")

	lead.changeRole(lead.user.ID, "installer").requireError(409, "last_lead")
}

func TestLeadCanBecomeAnInstallerWhenAnotherLeadRemains(t *testing.T) {
	lead := shared.createLead(t)
	lead.addMember("lead")

	changed := decodeBody[api.User](lead.changeRole(lead.user.ID, "installer"))

	assert.EqualValues(t, "installer", changed.Role)
}

func TestTwoLeadsDemotingEachOtherLeaveOneLead(t *testing.T) {
	firstLead := shared.createLead(t)
	secondLead := firstLead.addMember("lead")

	statuses := firstLead.raceRequests(
		func() response { return firstLead.changeRole(secondLead.user.ID, "installer") },
		func() response { return secondLead.changeRole(firstLead.user.ID, "installer") })

	assert.Equal(t, []int{200, 403}, statuses)
	assert.Equal(t, 1, shared.countRows(t, "users WHERE company_id = $1 AND role = 'lead'", firstLead.user.CompanyID))
}

func TestTwoLeadsRemovingEachOtherLeaveOneLead(t *testing.T) {
	firstLead := shared.createLead(t)
	secondLead := firstLead.addMember("lead")

	statuses := firstLead.raceRequests(
		func() response { return firstLead.removeMember(secondLead.user.ID) },
		func() response { return secondLead.removeMember(firstLead.user.ID) })

	assert.Equal(t, []int{204, 403}, statuses)
	assert.Equal(t, 1, shared.countRows(t, "users WHERE company_id = $1 AND active", firstLead.user.CompanyID))
}

func TestUnknownMemberIDIsNotFound(t *testing.T) {
	for _, memberID := range []string{"unknown", "%00", "%ff"} {
		t.Run(memberID, func(t *testing.T) {
			shared.createLead(t).removeMember(memberID).requireError(404, "not_found")
		})
	}
}
