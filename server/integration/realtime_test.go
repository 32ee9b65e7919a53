package integration

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
)

func TestChangeIsAnnouncedToATeammate(t *testing.T) {
	lead := shared.createLead(t)
	socket := lead.addMember("installer").openQuietSocket()

	lead.createCustomer()

	socket.requireMessage("changed")
}

func TestTeamChangeIsAnnounced(t *testing.T) {
	lead := shared.createLead(t)
	member := lead.addMember("installer")
	socket := member.openQuietSocket()

	lead.changeRole(member.user.ID, "lead").requireStatus(200)

	socket.requireMessage("changed")
}

func TestChangeIsNotAnnouncedToAnotherCompany(t *testing.T) {
	lead := shared.createLead(t)
	socket := lead.openQuietSocket()

	shared.createLead(t).createCustomer()

	// Logging out closes the socket; an announcement would precede the close.
	shared.waitForNotifications(t)
	lead.post("/auth/logout", nil).requireStatus(204)
	socket.requireClose(4401)
}

func TestRevocationClosesTheSocket(t *testing.T) {
	testCases := map[string]func(lead, member client) response{
		"logout":         func(_, member client) response { return member.post("/auth/logout", nil) },
		"password reset": func(_, member client) response { return member.setPassword(member.requestResetToken(), newPassword) },
		"removal":        func(lead, member client) response { return lead.removeMember(member.user.ID) },
	}
	for name, revokeAccess := range testCases {
		t.Run(name, func(t *testing.T) {
			lead := shared.createLead(t)
			member := lead.addMember("installer")
			socket := member.openQuietSocket()

			revokeAccess(lead, member).requireStatus(204)

			socket.requireClose(4401)
		})
	}
}

func TestLogoutLeavesTheSocketOfAnotherSession(t *testing.T) {
	firstPhone := shared.createLead(t)
	secondPhone := firstPhone.logIn(firstPhone.user.Email)
	socket := secondPhone.openQuietSocket()

	firstPhone.post("/auth/logout", nil).requireStatus(204)

	secondPhone.createCustomer()
	socket.requireMessage("changed")
}

func TestSocketAcceptsAnyOrigin(t *testing.T) {
	lead := shared.createLead(t).withHeader("Origin", "https://other.example")

	lead.dialSocket(encodeJSON(t, object{"token": lead.token})).requireMessage("ready")
}

func TestSocketRefusesAFirstMessageThatIsNotJSON(t *testing.T) {
	shared.newClient(t).dialSocket("hello").requireClose(4401)
}

func TestSocketRefusesAnOversizedMessage(t *testing.T) {
	shared.newClient(t).dialSocket(strings.Repeat("a", 2049)).requireClose(websocket.CloseMessageTooBig)
}

func TestRealtimeRefusesAPlainRequest(t *testing.T) {
	shared.newClient(t).get("/realtime").requireError(400, "invalid_request")
}
