package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amptap/server/api"
	"amptap/server/internal/ratelimit"
)

func (h *handlers) listMembers(c *gin.Context) error {
	members, err := h.Team.ListMembers(c.Request.Context(), getSession(c).CompanyID)
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, api.Team{Members: members})
	return nil
}

func (h *handlers) inviteMember(c *gin.Context) error {
	request, err := parseBody[api.InviteRequest](c)
	if err != nil {
		return err
	}
	lead := getSession(c).User
	// Refused invites count too: email_in_use reveals that an account exists.
	_, err = ratelimit.Reserve(
		h.limits.invitesByCompany.For(lead.CompanyID),
		h.limits.invitesByCompanyAndEmail.For(lead.CompanyID+" "+request.Email))
	if err != nil {
		return err
	}
	member, err := h.Team.InviteMember(c.Request.Context(), lead, request)
	if err != nil {
		return err
	}
	h.Mail.RequestDelivery()
	c.JSON(http.StatusOK, member)
	return nil
}

func (h *handlers) changeMemberRole(c *gin.Context) error {
	request, err := parseBody[api.ChangeRoleRequest](c)
	if err != nil {
		return err
	}
	member, err := h.Team.ChangeRole(c.Request.Context(), getSession(c).User, c.Param("id"), request.Role)
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, member)
	return nil
}

func (h *handlers) removeMember(c *gin.Context) error {
	if err := h.Team.RemoveMember(c.Request.Context(), getSession(c).User, c.Param("id")); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}
