// Package httpapi serves the HTTP routes. It is the only package that uses Gin.
package httpapi

import (
	"compress/gzip"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/changefeed"
	"amptap/server/internal/mail"
	"amptap/server/internal/outbox"
	"amptap/server/internal/realtime"
	"amptap/server/internal/team"
)

// minCompressedBytes exempts acknowledgements, where compression saves little.
const minCompressedBytes = 4096

// Services is what the handlers call.
type Services struct {
	Pool       *pgxpool.Pool
	Auth       *auth.Service
	Team       *team.Service
	Outbox     *outbox.Service
	ChangeFeed *changefeed.Service
	Mail       *mail.Queue
	Hub        *realtime.Hub
	Logger     *slog.Logger
}

type handlers struct {
	Services
	limits *rateLimits
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every route. Cancelling socketCtx closes the
// WebSockets, which http.Server.Shutdown does not track.
func NewRouter(socketCtx context.Context, services Services, corsOrigins, trustedProxies []string) (http.Handler, error) {
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(services.Logger), setCommonHeaders, writeErrors, recoverPanics, limitRequest)
	router.NoRoute(handle(func(*gin.Context) error { return api.NewError(api.ErrorCodeNotFound, "no such route") }))

	h := &handlers{Services: services, limits: newRateLimits()}

	// CORS would refuse these: Android sends an Origin with a WebSocket, and the
	// page's form posts with "Origin: null".
	router.GET("/realtime", func(c *gin.Context) { h.openRealtime(socketCtx, c) })
	router.GET("/set-password", h.showPasswordPage)
	router.POST("/set-password", h.submitPasswordPage)
	router.GET("/assets/:name", servePageAsset)

	public := router.Group("")
	if len(corsOrigins) > 0 {
		public.Use(allowOrigins(corsOrigins))
		public.OPTIONS("/*path")
	}
	public.GET("/healthz", handle(h.getHealth))
	public.POST("/auth/login", handle(h.logIn))
	public.POST("/auth/reset", handle(h.requestPasswordReset))
	public.POST("/auth/password", handle(h.setPassword))

	members := public.Group("", handle(h.requireSession))
	members.POST("/auth/logout", handle(h.logOut))
	members.GET("/me", getCurrentUser)
	members.GET("/sync", handle(h.listChanges))
	members.POST("/outbox", handle(h.applyOutboxItem))

	leads := members.Group("/team", handle(requireLead))
	leads.GET("", handle(h.listMembers))
	leads.POST("/invite", handle(h.inviteMember))
	leads.PATCH("/:id", handle(requireMemberID), handle(h.changeMemberRole))
	leads.DELETE("/:id", handle(requireMemberID), handle(h.removeMember))

	compress, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(router), nil
}

func allowOrigins(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type"},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        time.Hour,
	})
}
