package realtime

import (
	"sync"

	"github.com/gorilla/websocket"

	"amptap/server/internal/auth"
)

// closeUnauthorized tells the app to return to Sign in, not to reconnect.
const closeUnauthorized = 4401

// subscriber is one authenticated socket. Its channels hold one value and are
// never waited on, so a slow client delays nobody: a second "changed" would
// say nothing that the waiting one does not.
type subscriber struct {
	sessionID string
	companyID string
	changes   chan struct{}
	closeCode chan int
}

// Hub tracks this instance's sockets.
type Hub struct {
	mutex                sync.Mutex
	subscribersByCompany map[string]map[*subscriber]struct{}
}

// NewHub returns a Hub without sockets.
func NewHub() *Hub {
	return &Hub{subscribersByCompany: map[string]map[*subscriber]struct{}{}}
}

func (h *Hub) subscribe(session auth.Session) *subscriber {
	added := &subscriber{
		sessionID: session.SessionID,
		companyID: session.CompanyID,
		changes:   make(chan struct{}, 1),
		closeCode: make(chan int, 1),
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribersByCompany[added.companyID] == nil {
		h.subscribersByCompany[added.companyID] = map[*subscriber]struct{}{}
	}
	h.subscribersByCompany[added.companyID][added] = struct{}{}
	return added
}

func (h *Hub) unsubscribe(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribersByCompany[removed.companyID], removed)
	if len(h.subscribersByCompany[removed.companyID]) == 0 {
		delete(h.subscribersByCompany, removed.companyID)
	}
}

func (h *Hub) announceChange(companyID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribersByCompany[companyID] {
		trySend(subscriber.changes, struct{}{})
	}
}

func (h *Hub) disconnectSession(sessionID string) {
	h.visitSubscribers(func(subscriber *subscriber) {
		if subscriber.sessionID == sessionID {
			// Otherwise a later change could be announced before the socket closes.
			delete(h.subscribersByCompany[subscriber.companyID], subscriber)
			trySend(subscriber.closeCode, closeUnauthorized)
		}
	})
}

func (h *Hub) disconnectAll() {
	h.visitSubscribers(func(subscriber *subscriber) {
		trySend(subscriber.closeCode, websocket.CloseServiceRestart)
	})
}

func (h *Hub) visitSubscribers(visit func(*subscriber)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByCompany {
		for subscriber := range subscribers {
			visit(subscriber)
		}
	}
}

func trySend[Value any](channel chan<- Value, value Value) {
	select {
	case channel <- value:
	default:
	}
}
