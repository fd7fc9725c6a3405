package logging_test

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"wishbow/server/internal/logging"
)

func logError(err error) string {
	var output strings.Builder
	logging.New(&output, slog.LevelInfo).Error("failed", "error", err)
	return output.String()
}

func TestLogger_ReplacesPostgreSQLMessageWithItsCode(t *testing.T) {
	line := logError(fmt.Errorf("create item: %w", &pgconn.PgError{Code: "22P02", Message: `invalid input syntax: "Teapot"`}))

	assert.Contains(t, line, "create item: SQLSTATE 22P02")
	assert.NotContains(t, line, "Teapot")
}

func TestLogger_RemovesURLOfFailedRequest(t *testing.T) {
	line := logError(fmt.Errorf("fetch page: %w", &url.Error{Op: "Get", URL: "https://shop.test/teapot", Err: errors.New("EOF")}))

	assert.Contains(t, line, "fetch page: Get URL: EOF")
}
