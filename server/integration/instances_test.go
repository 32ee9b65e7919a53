package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTokenFromOneInstanceWorksOnAnother(t *testing.T) {
	lead := shared.createLead(t)

	lead.withInstance(shared.startInstance(t)).get("/me").requireStatus(200)
}

func TestChangeReachesTheSocketOfAnotherInstance(t *testing.T) {
	lead := shared.createLead(t)
	socket := lead.openQuietSocket()

	lead.withInstance(shared.startInstance(t)).createCustomer()

	socket.requireMessage("changed")
}

func TestRemovalClosesTheSocketOnAnotherInstance(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("installer")
	socket := member.openQuietSocket()

	lead.withInstance(shared.startInstance(t)).removeMember(member.user.ID).requireStatus(204)

	socket.requireClose(4401)
}

func TestTwoInstancesSendEachEmailOnce(t *testing.T) {
	lead := shared.createLead(t)
	instances := []*instance{shared, shared.startInstance(t)}
	var recipients []string
	var invites []func() response
	for index := range 30 {
		recipient, caller := generateEmail(), lead.withInstance(instances[index%len(instances)])
		recipients = append(recipients, recipient)
		invites = append(invites, func() response { return caller.sendInvite(recipient, "installer") })
	}

	sendConcurrently(invites...)

	for _, recipient := range recipients {
		assert.Len(t, shared.waitForEmails(t, recipient), 1)
	}
}
