package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/team"
	"amptap/server/internal/validation"
)

const sessionKey = "session"

func (h *handlers) requireSession(c *gin.Context) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.ErrUnauthorized
	}
	session, err := h.Auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	return nil
}

// getSession returns the session that requireSession stored.
func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}

func requireLead(c *gin.Context) error {
	if getSession(c).Role != api.RoleLead {
		return team.ErrNotLead
	}
	return nil
}

// requireMemberID keeps NUL and invalid UTF-8 in the path from the database.
func requireMemberID(c *gin.Context) error {
	if !validation.IsID(c.Param("id")) {
		return team.ErrMemberNotFound
	}
	return nil
}
