package images

import (
	"net/http"
	"path/filepath"
	"strings"
)

// ServeHTTP answers GET and HEAD under RoutePrefix. The unguessable name is the only access control.
func (s *Store) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	fileName := strings.TrimPrefix(r.URL.Path, RoutePrefix)
	if !fileNamePattern.MatchString(fileName) {
		http.NotFound(w, r)
		return
	}
	// "private" keeps shared caches from serving a deleted image. ServeFile drops the header on errors.
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	http.ServeFile(w, r, filepath.Join(s.directory, fileName))
}
