package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"amptap/server/api"
)

func (h *handlers) getHealth(c *gin.Context) error {
	if err := h.Pool.Ping(c.Request.Context()); err != nil {
		return fmt.Errorf("ping database: %w", err)
	}
	c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
	return nil
}
