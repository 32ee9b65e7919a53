package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests logs the route's pattern, never the URL, whose query can hold a
// token. Only the server's own failures are logged with their error.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.Any("code", classifyError(lastError).Code))
			if c.Writer.Status() >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func setCommonHeaders(c *gin.Context) {
	// Android's HTTP client caches responses on disk unless told not to.
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
