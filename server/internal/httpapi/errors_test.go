package httpapi

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	for _, code := range api.Contract.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByCode, api.ErrorCode(code.(string)))
	}
}

// serveWithoutServices sends request to a router whose services are all nil.
func serveWithoutServices(t *testing.T, request *http.Request) *httptest.ResponseRecorder {
	t.Helper()
	router, err := NewRouter(t.Context(), Services{Logger: slog.New(slog.DiscardHandler)}, nil, nil)
	require.NoError(t, err)
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder
}

func TestPanicIsAnInternalErrorWithoutDetails(t *testing.T) {
	response := serveWithoutServices(t, httptest.NewRequest(http.MethodGet, "/healthz", nil))

	assert.Equal(t, 500, response.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "the server failed to handle the request"}`, response.Body.String())
}

func TestInterruptedUploadGetsAStatusThatTheAppRetries(t *testing.T) {
	for _, readError := range []error{os.ErrDeadlineExceeded, io.ErrUnexpectedEOF} {
		t.Run(readError.Error(), func(t *testing.T) {
			response := serveWithoutServices(t, httptest.NewRequest(http.MethodPost, "/auth/login", iotest.ErrReader(readError)))

			assert.Equal(t, 503, response.Code)
		})
	}
}
