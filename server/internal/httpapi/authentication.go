package httpapi

import (
	"errors"

	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"wishbow/server/internal/auth"
	"wishbow/server/internal/live"
)

var errNoSubprotocolToken = errors.New("request offers no session token as a WebSocket subprotocol")

// newAuthenticationMiddleware stores the auth.Caller of the request's session token, or refuses the request.
func newAuthenticationMiddleware(service *auth.Service) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ContextKey:       callerKey,
		TokenLookup:      "header:Authorization:Bearer ",
		TokenLookupFuncs: []middleware.ValuesExtractor{extractSubprotocolToken},
		ParseTokenFunc: func(c *echo.Context, token string) (any, error) {
			return service.Authenticate(c.Request().Context(), token)
		},
		ErrorHandler: func(_ *echo.Context, err error) error {
			// A database failure must not become a 401, which signs the user out of the app.
			if parsingError, ok := errors.AsType[*echojwt.TokenParsingError](err); ok {
				return parsingError.Err
			}
			return auth.ErrUnauthorized
		},
	})
}

// extractSubprotocolToken reads the token of a browser's WebSocket, which cannot set headers.
func extractSubprotocolToken(c *echo.Context) ([]string, middleware.ExtractorSource, error) {
	token := live.GetProtocolToken(c.Request())
	if token == "" {
		return nil, middleware.ExtractorSourceHeader, errNoSubprotocolToken
	}
	return []string{token}, middleware.ExtractorSourceHeader, nil
}
