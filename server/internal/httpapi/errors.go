package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"amptap/server/api"
	"amptap/server/internal/database"
	"amptap/server/internal/ratelimit"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:         http.StatusBadRequest,
	api.ErrorCodeInvalidToken:           http.StatusBadRequest,
	api.ErrorCodeInvalidCredentials:     http.StatusUnauthorized,
	api.ErrorCodeUnauthorized:           http.StatusUnauthorized,
	api.ErrorCodeForbidden:              http.StatusForbidden,
	api.ErrorCodeNotFound:               http.StatusNotFound,
	api.ErrorCodeVersionConflict:        http.StatusConflict,
	api.ErrorCodeSerialInUse:            http.StatusConflict,
	api.ErrorCodeCustomerHasActiveSites: http.StatusConflict,
	api.ErrorCodeCustomerDeleted:        http.StatusConflict,
	api.ErrorCodeSiteDecommissioned:     http.StatusConflict,
	api.ErrorCodeIDInUse:                http.StatusConflict,
	api.ErrorCodeLastLead:               http.StatusConflict,
	api.ErrorCodeEmailInUse:             http.StatusConflict,
	api.ErrorCodePayloadTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeValidationFailed:       http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:            http.StatusTooManyRequests,
	api.ErrorCodeInternalError:          http.StatusInternalServerError,
	api.ErrorCodeUnavailable:            http.StatusServiceUnavailable,
}

// handle adapts a handler or guard that returns its error to writeErrors.
func handle(handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			c.Error(err)
			c.Abort()
		}
	}
}

// writeErrors writes every JSON error response.
func writeErrors(c *gin.Context) {
	c.Next()
	lastError := c.Errors.Last()
	if lastError == nil || c.Writer.Written() {
		return
	}
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](lastError); ok {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(exceeded.RetryAfter.Seconds()))))
	}
	response := classifyError(lastError)
	c.JSON(statusByCode[response.Code], response)
}

// classifyError returns what the client may know of err.
func classifyError(err error) *api.Error {
	if refusal, ok := errors.AsType[*api.Error](err); ok {
		return refusal
	}
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return api.NewError(api.ErrorCodeRateLimited, "%s", exceeded)
	}
	if database.IsUnavailable(err) {
		return api.NewError(api.ErrorCodeUnavailable, "the database is unavailable")
	}
	return api.NewError(api.ErrorCodeInternalError, "the server failed to handle the request")
}

// recoverPanics replaces Gin's log of a panic, which dumps the request's URL.
var recoverPanics = gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
	c.Error(fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	c.Abort()
})
