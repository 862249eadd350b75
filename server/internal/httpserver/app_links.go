package httpserver

import (
	"encoding/json"
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/config"
)

// appIdentifiers are the bundle ids and package names of the production and staging builds.
var appIdentifiers = []string{"is.oskastund.app", "is.oskastund.app.staging"}

type jsonObject = map[string]any

// registerAppLinks serves each platform's association file when its setting is present.
// Only invite links open the app: a guest link must open in the browser.
func registerAppLinks(router chi.Router, settings config.AppLinks) {
	serveDocument := func(document any) http.HandlerFunc {
		return func(w http.ResponseWriter, _ *http.Request) { writeJSON(w, http.StatusOK, document) }
	}
	if settings.AppleTeamID != "" {
		router.Get("/.well-known/apple-app-site-association", serveDocument(buildAppleAssociation(settings.AppleTeamID)))
	}
	if len(settings.AndroidCertificateFingerprints) > 0 {
		router.Get("/.well-known/assetlinks.json", serveDocument(buildAssetLinks(settings.AndroidCertificateFingerprints)))
	}
}

func buildAppleAssociation(teamID string) jsonObject {
	var appIDs []string
	for _, bundleID := range appIdentifiers {
		appIDs = append(appIDs, teamID+"."+bundleID)
	}
	details := []jsonObject{{"appIDs": appIDs, "components": []jsonObject{{"/": "/invites/*"}}}}
	return jsonObject{"applinks": jsonObject{"details": details}}
}

func buildAssetLinks(fingerprints []string) []jsonObject {
	var normalizedFingerprints []string
	for _, fingerprint := range fingerprints {
		normalizedFingerprints = append(normalizedFingerprints, strings.ToUpper(strings.TrimSpace(fingerprint)))
	}
	var statements []jsonObject
	for _, packageName := range appIdentifiers {
		statements = append(statements, jsonObject{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": jsonObject{
				"namespace":                "android_app",
				"package_name":             packageName,
				"sha256_cert_fingerprints": normalizedFingerprints,
			},
		})
	}
	return statements
}

func writeJSON(w http.ResponseWriter, status int, document any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// The documents always encode, so an error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(document)
}
