package httpapi

import (
	"context"
	"net/http"
	"net/netip"

	"github.com/labstack/echo/v5"

	"wishbow/server/api"
	"wishbow/server/internal/auth"
)

const callerKey = "caller"

type echoContextKey struct{}

// exposeEchoContext makes the Echo context reachable from the context.Context that handlers receive.
func exposeEchoContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *echo.Context, request any) (any, error) {
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), echoContextKey{}, c)))
		return next(c, request)
	}
}

func getEchoContext(ctx context.Context) *echo.Context {
	return ctx.Value(echoContextKey{}).(*echo.Context)
}

// getCaller returns the user and session of the request. It panics in a public operation.
func getCaller(ctx context.Context) auth.Caller {
	return getEchoContext(ctx).Get(callerKey).(auth.Caller)
}

func getRequest(ctx context.Context) *http.Request {
	return getEchoContext(ctx).Request()
}

// getClientAddress returns the IP address of the client, behind any trusted proxies.
func getClientAddress(ctx context.Context) (netip.Addr, error) {
	return netip.ParseAddr(getEchoContext(ctx).RealIP())
}
