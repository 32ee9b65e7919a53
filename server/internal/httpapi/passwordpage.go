package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"amptap/server/api"
	"amptap/server/internal/passwordpage"
	"amptap/server/internal/validation"
)

// showPasswordPage leaves the token valid: mail scanners open links too.
func (h *handlers) showPasswordPage(c *gin.Context) {
	owner, err := h.Auth.FindLinkOwner(c.Request.Context(), c.Query("token"))
	if err != nil {
		renderErrorPage(c, err)
		return
	}
	renderPage(c, http.StatusOK, "form.html", passwordpage.Form{Owner: owner, Name: owner.Name})
}

func (h *handlers) submitPasswordPage(c *gin.Context) {
	token := c.Query("token")
	owner, err := h.Auth.FindLinkOwner(c.Request.Context(), token)
	if err != nil {
		renderErrorPage(c, err)
		return
	}
	if err := c.Request.ParseForm(); err != nil {
		renderErrorPage(c, wrapBodyError(err))
		return
	}

	form := passwordpage.Form{Owner: owner, Name: c.PostForm("name"), Password: c.PostForm("password")}
	err = h.applyPasswordForm(c, token, form)
	if err == nil {
		renderPage(c, http.StatusOK, "done.html", owner)
		return
	}
	refusal := classifyError(err)
	if refusal.Code != api.ErrorCodeValidationFailed {
		renderErrorPage(c, err)
		return
	}
	form.DescribeErrors(refusal.FieldErrors)
	renderPage(c, http.StatusUnprocessableEntity, "form.html", form)
}

func (h *handlers) applyPasswordForm(c *gin.Context, token string, form passwordpage.Form) error {
	fields := map[string]any{"token": token, "password": form.Password}
	if strings.TrimSpace(form.Name) != "" {
		fields["name"] = form.Name
	}
	request, err := validation.ParseFields[api.SetPasswordRequest](fields)
	if err != nil {
		return err
	}
	return h.Auth.SetPassword(c.Request.Context(), request)
}

func renderErrorPage(c *gin.Context, err error) {
	c.Error(err) // for the request log
	code := classifyError(err).Code
	templateName := "failed.html"
	if code == api.ErrorCodeInvalidToken {
		templateName = "expired.html"
	}
	renderPage(c, statusByCode[code], templateName, nil)
}

func renderPage(c *gin.Context, status int, templateName string, data any) {
	c.Header("Content-Security-Policy", "default-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'")
	// The page's URL holds the token.
	c.Header("Referrer-Policy", "no-referrer")
	c.Render(status, render.HTML{Template: passwordpage.Templates, Name: templateName, Data: data})
}

func servePageAsset(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(c.Writer, c.Request, passwordpage.Assets, "assets/"+c.Param("name"))
}
