// Package logging creates the logger and keeps user data in library errors out of it.
package logging

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// New returns a logger that writes JSON lines at level and above to output.
func New(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactAttribute}))
}

func redactAttribute(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() != slog.KindAny {
		return attribute
	}
	if err, isError := attribute.Value.Any().(error); isError {
		return slog.String(attribute.Key, redactError(err))
	}
	return attribute
}

// redactError returns the text of err without the URL of a failed request and without the
// message of a PostgreSQL error, which can quote a parameter value.
func redactError(err error) string {
	text := err.Error()
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		summary := fmt.Sprintf("SQLSTATE %s (table %q, column %q, constraint %q)",
			serverError.Code, serverError.TableName, serverError.ColumnName, serverError.ConstraintName)
		text = strings.ReplaceAll(text, serverError.Error(), summary)
	}
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		text = strings.ReplaceAll(text, urlError.Error(), fmt.Sprintf("%s URL: %v", urlError.Op, urlError.Err))
	}
	return text
}
