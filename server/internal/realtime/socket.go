package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"amptap/server/api"
	"amptap/server/internal/auth"
)

const (
	maxMessageBytes    = 2048
	credentialsTimeout = 10 * time.Second
	writeTimeout       = 10 * time.Second
	pingInterval       = 25 * time.Second
	pongTimeout        = 60 * time.Second
)

// ServeSocket authenticates socket by its first message and announces changes
// until the client leaves, its session is revoked or ctx is cancelled.
func (h *Hub) ServeSocket(ctx context.Context, socket *websocket.Conn, authService *auth.Service) {
	stopWatching := context.AfterFunc(ctx, func() { closeSocket(socket, websocket.CloseGoingAway) })
	defer stopWatching()

	socket.SetReadLimit(maxMessageBytes)
	subscriber, err := h.authenticateSocket(ctx, socket, authService)
	if errors.Is(err, auth.ErrUnauthorized) {
		closeSocket(socket, closeUnauthorized)
		return
	}
	if err != nil {
		// A slow network or a database outage must not sign the user out.
		closeSocket(socket, websocket.CloseTryAgainLater)
		return
	}
	defer h.unsubscribe(subscriber)

	go discardMessages(socket, subscriber)
	closeSocket(socket, writeMessages(socket, subscriber))
}

func (h *Hub) authenticateSocket(ctx context.Context, socket *websocket.Conn, authService *auth.Service) (*subscriber, error) {
	socket.SetReadDeadline(time.Now().Add(credentialsTimeout))
	_, message, err := socket.ReadMessage()
	if err != nil {
		return nil, err
	}
	var credentials api.RealtimeCredentials
	if err := json.Unmarshal(message, &credentials); err != nil {
		return nil, auth.ErrUnauthorized
	}

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	session, err := authService.Authenticate(ctx, credentials.Token)
	if err != nil {
		return nil, err
	}
	subscriber := h.subscribe(session)
	// A revocation between the first check and the subscription reached nobody.
	if _, err := authService.Authenticate(ctx, credentials.Token); err != nil {
		h.unsubscribe(subscriber)
		return nil, err
	}
	return subscriber, nil
}

// discardMessages is the socket's one reader. Reading is what processes pongs
// and detects that the client has left.
func discardMessages(socket *websocket.Conn, subscriber *subscriber) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
	trySend(subscriber.closeCode, websocket.CloseGoingAway)
}

// writeMessages is the socket's one writer. It returns the close code.
func writeMessages(socket *websocket.Conn, subscriber *subscriber) int {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	err := writeMessage(socket, api.RealtimeMessageTypeReady)
	for err == nil {
		select {
		case closeCode := <-subscriber.closeCode:
			return closeCode
		case <-subscriber.changes:
			err = writeMessage(socket, api.RealtimeMessageTypeChanged)
		case <-pingTicker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
	return websocket.CloseGoingAway
}

func writeMessage(socket *websocket.Conn, messageType api.RealtimeMessageType) error {
	socket.SetWriteDeadline(time.Now().Add(writeTimeout))
	return socket.WriteJSON(api.RealtimeMessage{Type: messageType})
}

// closeSocket ignores errors: the client may have left already.
func closeSocket(socket *websocket.Conn, closeCode int) {
	frame := websocket.FormatCloseMessage(closeCode, "")
	socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
	socket.Close()
}
