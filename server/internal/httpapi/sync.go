package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"amptap/server/api"
)

func (h *handlers) listChanges(c *gin.Context) error {
	page, err := h.ChangeFeed.ListChanges(c.Request.Context(), getSession(c).CompanyID, c.Query("since"))
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, page)
	return nil
}

func (h *handlers) applyOutboxItem(c *gin.Context) error {
	item, err := parseBody[api.OutboxItem](c)
	if err != nil {
		return err
	}
	acknowledgement, err := h.Outbox.ApplyItem(c.Request.Context(), getSession(c).User, item)
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, acknowledgement)
	return nil
}

func (h *handlers) openRealtime(socketCtx context.Context, c *gin.Context) {
	upgrader := websocket.Upgrader{
		// The socket authenticates by token, never by cookie, so a foreign page
		// gains nothing by opening it.
		CheckOrigin: func(*http.Request) bool { return true },
		// writeErrors writes the response instead.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	c.Status(http.StatusSwitchingProtocols) // for the request log
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		c.Error(api.NewError(api.ErrorCodeInvalidRequest, "the request is not a WebSocket handshake"))
		return
	}
	h.Hub.ServeSocket(socketCtx, socket, h.Auth)
}
