package httpapi

import (
	"context"
	"database/sql"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

const readinessTimeout = 2 * time.Second

// RegisterHealthRoutes adds /healthz, which shows that the process answers, and /readyz, which also pings pool.
func RegisterHealthRoutes(router *echo.Echo, pool *sql.DB) {
	methods := []string{http.MethodGet, http.MethodHead}
	router.Match(methods, "/healthz", func(c *echo.Context) error {
		return c.NoContent(http.StatusNoContent)
	})
	router.Match(methods, "/readyz", func(c *echo.Context) error {
		ctx, cancel := context.WithTimeout(c.Request().Context(), readinessTimeout)
		defer cancel()
		if err := pool.PingContext(ctx); err != nil {
			return fmt.Errorf("%w: ping database: %w", errServiceUnavailable, err)
		}
		return c.NoContent(http.StatusNoContent)
	})
}
