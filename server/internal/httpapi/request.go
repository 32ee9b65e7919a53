package httpapi

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"amptap/server/api"
	"amptap/server/internal/validation"
)

const (
	maxBodyBytes = 64 << 10
	// requestTimeout is shorter than the app's 15 s, so the app gets an answer.
	requestTimeout = 10 * time.Second
)

// limitRequest bounds a request's body size and its time in the database.
func limitRequest(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}

// parseBody returns the normalised and validated JSON body.
func parseBody[Request any](c *gin.Context) (request Request, err error) {
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return request, wrapBodyError(err)
	}
	return validation.ParseJSON[Request](body)
}

func wrapBodyError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return api.NewError(api.ErrorCodePayloadTooLarge, "the body exceeds %d bytes", maxBodyBytes)
	}
	// The app never retries a 400, and a stalled upload says nothing of its item.
	if _, ok := errors.AsType[net.Error](err); ok || errors.Is(err, io.ErrUnexpectedEOF) {
		return api.NewError(api.ErrorCodeUnavailable, "the body did not arrive completely")
	}
	return api.NewError(api.ErrorCodeInvalidRequest, "the body is malformed")
}
