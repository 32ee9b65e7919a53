package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/ratelimit"
)

func (h *handlers) logIn(c *gin.Context) error {
	request, err := parseBody[api.LoginRequest](c)
	if err != nil {
		return err
	}
	if err := h.limits.concurrentLogins.Acquire(c.Request.Context(), 1); err != nil {
		return err
	}
	defer h.limits.concurrentLogins.Release(1)

	address := getClientAddress(c)
	refund, err := ratelimit.Reserve(
		h.limits.failedLoginsByAddress.For(address),
		h.limits.failedLoginsByEmailAndAddress.For(request.Email+" "+address),
		h.limits.failedLoginsByEmail.For(request.Email))
	if err != nil {
		return err
	}
	response, err := h.Auth.LogIn(c.Request.Context(), request)
	if !errors.Is(err, auth.ErrInvalidCredentials) {
		refund()
	}
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, response)
	return nil
}

func (h *handlers) logOut(c *gin.Context) error {
	if err := h.Auth.LogOut(c.Request.Context(), getSession(c).SessionID); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}

func (h *handlers) requestPasswordReset(c *gin.Context) error {
	request, err := parseBody[api.ResetRequest](c)
	if err != nil {
		return err
	}
	_, err = ratelimit.Reserve(
		h.limits.resetsByAddress.For(getClientAddress(c)),
		h.limits.resetsByEmail.For(request.Email))
	if err != nil {
		return err
	}
	if err := h.Mail.EnqueueReset(c.Request.Context(), request.Email); err != nil {
		return err
	}
	h.Mail.RequestDelivery()
	c.Status(http.StatusNoContent)
	return nil
}

func (h *handlers) setPassword(c *gin.Context) error {
	request, err := parseBody[api.SetPasswordRequest](c)
	if err != nil {
		return err
	}
	if err := h.Auth.SetPassword(c.Request.Context(), request); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}

func getCurrentUser(c *gin.Context) {
	c.JSON(http.StatusOK, getSession(c).User)
}
