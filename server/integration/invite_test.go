package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestInviteAddsAPendingMember(t *testing.T) {
	lead := shared.createLead(t)
	email := generateEmail()

	invited := lead.inviteMember(" "+strings.ToUpper(email), "installer")

	assertFields(t, invited.user, object{
		"companyId": lead.user.CompanyID, "email": email, "name": "", "role": "installer", "active": true, "invitePending": true,
	})
}

func TestRepeatedInviteEmailsTheSameMemberAgain(t *testing.T) {
	lead := shared.createLead(t)
	first := lead.inviteMember(generateEmail(), "installer")

	second := lead.inviteMember(first.user.Email, "installer")

	assert.Equal(t, first.user.ID, second.user.ID)
	assert.Len(t, shared.waitForEmails(t, first.user.Email), 2)
}

func TestInviteRefusesACurrentMember(t *testing.T) {
	lead := shared.createLead(t)

	lead.sendInvite(lead.user.Email, "installer").requireError(409, "email_in_use")
}

func TestInviteRefusesAMemberOfAnotherCompany(t *testing.T) {
	otherLead := shared.createLead(t)

	shared.createLead(t).sendInvite(otherLead.user.Email, "installer").requireError(409, "email_in_use")
}

func TestInviteRefusesAnUndeliverableAddress(t *testing.T) {
	for _, email := range []string{"sam", "sam@firm", "Sam<sam@firm.example>", "sam@firm.example,", "sam@firm.example\r\nBcc: x"} {
		t.Run(email, func(t *testing.T) {
			shared.createLead(t).sendInvite(email, "installer").requireFieldErrors("email")
		})
	}
}

func TestInviteRefusesAnUnknownRole(t *testing.T) {
	shared.createLead(t).sendInvite(generateEmail(), "owner").requireFieldErrors("role")
}

func TestWithdrawnInviteCannotBeAccepted(t *testing.T) {
	lead := shared.createLead(t)
	invited := lead.inviteMember(generateEmail(), "installer")

	lead.removeMember(invited.user.ID).requireStatus(204)

	lead.setPassword(invited.token, password).requireError(400, "invalid_token")
}

func TestReturningMemberKeepsTheirID(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("installer")
	lead.removeMember(member.user.ID).requireStatus(204)

	returned := member.acceptInvite(lead.inviteMember(member.user.Email, "installer"), "Priya Raman")

	assert.Equal(t, member.user.ID, returned.user.ID)
}

func TestInvitingARemovedMemberDoesNotRestoreTheirSession(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("installer")
	lead.removeMember(member.user.ID).requireStatus(204)

	lead.inviteMember(member.user.Email, "installer")

	member.get("/me").requireError(401, "unauthorized")
}

func TestRemovedMemberCanJoinAnotherCompany(t *testing.T) {
	lead, otherLead := shared.createLead(t), shared.createLead(t)
	member := lead.addMember("installer")
	lead.removeMember(member.user.ID).requireStatus(204)

	moved := member.acceptInvite(otherLead.inviteMember(member.user.Email, "installer"), "Priya Raman")

	assert.Equal(t, otherLead.user.CompanyID, moved.user.CompanyID)
}
