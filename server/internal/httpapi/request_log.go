package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

// logRequest writes one line for each request. It logs the route pattern, because paths hold tokens.
func logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		ctx, startTime := c.Request().Context(), time.Now()
		err := next(c)
		if err != nil {
			writeError(c, err)
		}
		_, status := echo.ResolveResponseStatus(c.Response(), nil)

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request().Method),
			slog.String("route", c.Path()),
			slog.Int("status", status),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		// The text of a 4xx error can quote the request, and a disconnected client is no server fault.
		if status >= http.StatusInternalServerError && ctx.Err() == nil {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", err))
		}
		c.Logger().LogAttrs(ctx, level, "request", attributes...)
		return nil
	}
}
