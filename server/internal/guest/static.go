package guest

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"io"
	"io/fs"
	"net/http"
	"path"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/theme"
)

//go:embed scripts/*.js
var scriptFiles embed.FS

type staticFile struct {
	contentType string
	content     []byte
	// gzipContent is nil for a format that is compressed already.
	gzipContent []byte
}

var (
	staticContentTypes = map[string]string{
		".js":    "text/javascript; charset=utf-8",
		".svg":   "image/svg+xml",
		".png":   "image/png",
		".woff2": "font/woff2",
	}
	staticFiles   = mustLoadStaticFiles()
	staticVersion = computeStaticVersion()
)

func getStaticURL(name string) string { return "/static/" + staticVersion + "/" + name }

// serveStaticFile also answers another release's URLs, which a deployment in progress requests,
// but lets browsers cache only those of this release.
func serveStaticFile(w http.ResponseWriter, r *http.Request) error {
	file, isKnown := staticFiles[chi.URLParam(r, "name")]
	if !isKnown {
		return errPageNotFound
	}
	w.Header().Set("Content-Type", file.contentType)
	w.Header().Set("Cache-Control", "no-store")
	if chi.URLParam(r, "version") == staticVersion {
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	if file.gzipContent != nil && acceptsGzip(r) {
		writeBody(w, http.StatusOK, file.gzipContent, true)
	} else {
		writeBody(w, http.StatusOK, file.content, false)
	}
	return nil
}

func mustLoadStaticFiles() map[string]staticFile {
	files := map[string]staticFile{}
	for pattern, source := range map[string]fs.FS{"scripts/*": scriptFiles, "*": theme.Assets} {
		for _, filePath := range mustGlob(source, pattern) {
			extension := path.Ext(filePath)
			file := staticFile{contentType: staticContentTypes[extension], content: mustReadFile(source, filePath)}
			if extension == ".js" || extension == ".svg" {
				file.gzipContent = mustCompress(file.content)
			}
			if file.contentType != "" {
				files[path.Base(filePath)] = file
			}
		}
	}
	return files
}

func mustCompress(content []byte) []byte {
	compressed, err := encodeGzip(func(writer io.Writer) error {
		_, err := writer.Write(content)
		return err
	})
	if err != nil {
		panic(err)
	}
	return compressed
}

func computeStaticVersion() string {
	hash := sha256.Sum256([]byte(theme.AssetsVersion + mustConcatenateFiles(scriptFiles, "scripts/*")))
	return hex.EncodeToString(hash[:6])
}
