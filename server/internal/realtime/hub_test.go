package realtime

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"

	"amptap/server/api"
	"amptap/server/internal/auth"
)

var session = auth.Session{SessionID: "session-1", User: api.User{CompanyID: "company-1"}}

func TestSlowSubscriberDelaysNobody(t *testing.T) {
	// synctest fails the test if a send or a receive blocks.
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub()
		slow, fast := hub.subscribe(session), hub.subscribe(session)

		for range 100 {
			hub.announceChange("company-1")
			<-fast.changes
		}

		assert.Len(t, slow.changes, 1)
	})
}

func TestLastUnsubscriptionDeletesTheCompanysEntry(t *testing.T) {
	hub := NewHub()

	hub.unsubscribe(hub.subscribe(session))

	assert.Empty(t, hub.subscribersByCompany)
}

func TestRevokedSessionIsToldOfNoLaterChange(t *testing.T) {
	hub := NewHub()
	revoked := hub.subscribe(session)

	hub.disconnectSession("session-1")
	hub.announceChange("company-1")

	assert.Empty(t, revoked.changes)
}
