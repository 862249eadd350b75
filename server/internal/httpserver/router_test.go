package httpserver

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"oskastund/server/internal/api"
	"oskastund/server/internal/auth"
	"oskastund/server/internal/catalog"
	"oskastund/server/internal/config"
	"oskastund/server/internal/guest"
	"oskastund/server/internal/media"
	"oskastund/server/internal/store/storetest"
)

func TestMain(m *testing.M) { storetest.Main(m) }

func createRouterOptions(t *testing.T, logOutput io.Writer) RouterOptions {
	t.Helper()
	database := storetest.Open(t)
	logger := slog.New(slog.NewTextHandler(logOutput, &slog.HandlerOptions{Level: slog.LevelDebug}))
	signer := auth.NewSigner(strings.Repeat("s", 32))
	library, err := media.NewLibrary(t.TempDir(), catalog.Illustrations())
	if err != nil {
		t.Fatal(err)
	}
	apiServer, err := api.NewServer(api.Options{Store: database, Signer: signer, Media: library, Logger: logger})
	if err != nil {
		t.Fatal(err)
	}
	guestServer := guest.NewServer(guest.Options{Store: database, Signer: signer, Logger: logger, PublicURL: "https://gifts.example"})
	return RouterOptions{API: apiServer, Guest: guestServer, Store: database, Logger: logger}
}

// assertResponse sends request, given as "METHOD target", and checks the status and a fragment of the body.
func assertResponse(t *testing.T, options RouterOptions, request string, expectedStatus int, expectedFragment string) {
	t.Helper()
	method, target, _ := strings.Cut(request, " ")
	recorder := httptest.NewRecorder()
	NewRouter(options).ServeHTTP(recorder, httptest.NewRequest(method, target, nil))
	if recorder.Code != expectedStatus || !strings.Contains(recorder.Body.String(), expectedFragment) {
		t.Errorf("%s: got %d %.300q, expected %d with %q", request, recorder.Code, recorder.Body, expectedStatus, expectedFragment)
	}
}

func TestUnknownAPIRouteHasTheErrorBody(t *testing.T) {
	options := createRouterOptions(t, io.Discard)
	for _, request := range []string{"GET /lists/1/unknown", "PUT /me", "GET /lists/%FF"} {
		assertResponse(t, options, request, http.StatusNotFound, `"code":"not_found"`)
	}
}

func TestUnknownPageIsHTML(t *testing.T) {
	options := createRouterOptions(t, io.Discard)
	for _, request := range []string{"GET /unknown", "GET /invites/%FF", "GET /reservations?token=%FF"} {
		assertResponse(t, options, request, http.StatusNotFound, "<html")
	}
}

func TestImageAcceptsHEADWithoutASession(t *testing.T) {
	assertResponse(t, createRouterOptions(t, io.Discard), "HEAD /media/illustration-teapot", http.StatusOK, "")
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	options := createRouterOptions(t, io.Discard)
	assertResponse(t, options, "GET /healthz", http.StatusOK, `"ok"`)
	options.Store.Close()
	assertResponse(t, options, "GET /healthz", http.StatusServiceUnavailable, `"unavailable"`)
}

func TestAppLinkFilesAreAbsentWithoutTheirSettings(t *testing.T) {
	options := createRouterOptions(t, io.Discard)
	assertResponse(t, options, "GET /.well-known/apple-app-site-association", http.StatusNotFound, "")
	assertResponse(t, options, "GET /.well-known/assetlinks.json", http.StatusNotFound, "")
}

func TestAppleAssociationNamesBothAppsAndOnlyInvites(t *testing.T) {
	options := createRouterOptions(t, io.Discard)
	options.AppLinks = config.AppLinks{AppleTeamID: "TEAM"}
	assertResponse(t, options, "GET /.well-known/apple-app-site-association", http.StatusOK,
		`{"appIDs":["TEAM.is.oskastund.app","TEAM.is.oskastund.app.staging"],"components":[{"/":"/invites/*"}]}`)
}

func TestAssetLinksHaveUpperCaseFingerprints(t *testing.T) {
	options := createRouterOptions(t, io.Discard)
	options.AppLinks = config.AppLinks{AndroidCertificateFingerprints: []string{"aa:bb", " CC:DD"}}
	assertResponse(t, options, "GET /.well-known/assetlinks.json", http.StatusOK,
		`"package_name":"is.oskastund.app","sha256_cert_fingerprints":["AA:BB","CC:DD"]`)
}

func TestLogHasRoutePatternsAndNoTokensOrAddresses(t *testing.T) {
	var logOutput bytes.Buffer
	router := NewRouter(createRouterOptions(t, &logOutput))
	for _, target := range []string{"/invites/SECRET", "/l/SECRET", "/reservations?token=SECRET", "/lists/SECRET", "/SECRET"} {
		request := httptest.NewRequest(http.MethodGet, target, nil)
		request.Header.Set("Authorization", "Bearer SECRET")
		request.RemoteAddr = "SECRET"
		router.ServeHTTP(httptest.NewRecorder(), request)
	}
	if text := logOutput.String(); strings.Contains(text, "SECRET") || !strings.Contains(text, "route=/invites/{token}") {
		t.Fatalf("unexpected log:\n%s", text)
	}
}
