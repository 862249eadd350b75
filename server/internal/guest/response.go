package guest

import (
	"bytes"
	"io"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"github.com/klauspost/compress/gzip"

	"oskastund/server/internal/model"
)

var gzipWriters = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

// pageData is any type that embeds page.
type pageData interface {
	getLanguage() model.Locale
}

// writePage renders the template called name. It writes nothing when that fails.
func writePage(w http.ResponseWriter, r *http.Request, status int, name string, data pageData) error {
	isCompressed, render := acceptsGzip(r), renderTemplate
	if isCompressed {
		render = renderGzipTemplate
	}
	body, err := render(data.getLanguage(), name, data)
	if err != nil {
		return err
	}
	writeHTML(w, r, status, body, isCompressed)
	return nil
}

func writeHTML(w http.ResponseWriter, r *http.Request, status int, body []byte, isCompressed bool) {
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Referrer-Policy", "same-origin")
	header.Set("Cache-Control", "private, no-store")
	if isPublicPage := r.URL.Path == "/" || r.URL.Path == "/privacy"; !isPublicPage {
		header.Set("X-Robots-Tag", "noindex")
	}
	writeBody(w, status, body, isCompressed)
}

func writeBody(w http.ResponseWriter, status int, body []byte, isCompressed bool) {
	header := w.Header()
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Vary", "Accept-Encoding")
	header.Set("Content-Length", strconv.Itoa(len(body)))
	if isCompressed {
		header.Set("Content-Encoding", "gzip")
	}
	w.WriteHeader(status)
	_, _ = w.Write(body) // An error means that the client has gone.
}

func writeRedirect(w http.ResponseWriter, location string) {
	w.Header().Set("Location", location)
	w.Header().Set("Cache-Control", "private, no-store")
	w.WriteHeader(http.StatusSeeOther)
}

func acceptsGzip(r *http.Request) bool {
	for entry := range strings.SplitSeq(r.Header.Get("Accept-Encoding"), ",") {
		coding, quality, hasQuality := strings.Cut(strings.ReplaceAll(entry, " ", ""), ";q=")
		if coding == "gzip" {
			return !hasQuality || strings.Trim(quality, "0.") != ""
		}
	}
	return false
}

// encodeGzip returns what write writes, compressed.
func encodeGzip(write func(io.Writer) error) ([]byte, error) {
	writer := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(writer)
	var output bytes.Buffer
	writer.Reset(&output)
	if err := write(writer); err != nil {
		return nil, err
	}
	err := writer.Close()
	return output.Bytes(), err
}
