package integration

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

type socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// dialSocket opens /realtime and sends firstMessage.
func (c client) dialSocket(firstMessage string) socket {
	c.t.Helper()
	connection, _, err := (&websocket.Dialer{}).Dial("ws://"+c.instance.address+"/realtime", c.header)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(c.t, connection.WriteMessage(websocket.TextMessage, []byte(firstMessage)))
	return socket{t: c.t, connection: connection}
}

// openSocket returns an authenticated socket. A "changed" for the test's set-up
// may still arrive on it; see waitForNotifications.
func (c client) openSocket() socket {
	c.t.Helper()
	opened := c.dialSocket(encodeJSON(c.t, object{"token": c.token}))
	opened.requireMessage("ready")
	return opened
}

// openQuietSocket returns a socket on which no earlier change is announced.
func (c client) openQuietSocket() socket {
	c.t.Helper()
	c.instance.waitForNotifications(c.t)
	return c.openSocket()
}

// waitForNotifications returns once the instance's earlier changes have been
// announced. Notifications arrive in order, so it waits for a later one.
func (i *instance) waitForNotifications(t testing.TB) {
	t.Helper()
	observer := i.createLead(t)
	observerSocket := observer.openSocket()
	// The first may share its flush with the earlier changes; the second cannot.
	for range 2 {
		observer.createCustomer()
		observerSocket.requireMessage("changed")
	}
}

func (s socket) requireMessage(expectedType string) {
	s.t.Helper()
	var message object
	require.NoError(s.t, s.connection.ReadJSON(&message))
	require.Equal(s.t, object{"type": expectedType}, message)
}

// requireClose requires that the next frame closes the socket with expectedCode.
func (s socket) requireClose(expectedCode int) {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode),
		"expected close code %d; message %q, error %v", expectedCode, message, err)
}
