// Package httpapi serves the OpenAPI contract: routing, middleware, error mapping and thin handlers.
package httpapi

import (
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"wishbow/server/api"
	"wishbow/server/internal/images"
)

const (
	maxBodyBytes = 64 << 10
	// An image and its multipart framing.
	maxUploadBodyBytes = images.MaxBytes + maxBodyBytes
	// The app gives up after 15 seconds, so longer work only holds a database connection.
	requestTimeout = 15 * time.Second
)

// NewRouter returns a router that serves the API. It reads X-Forwarded-For only from trustedProxies.
func NewRouter(services Services, trustedProxies []netip.Prefix, logger *slog.Logger) (*echo.Echo, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI file: %w", err)
	}

	router := echo.NewWithConfig(echo.Config{
		Logger:           logger,
		HTTPErrorHandler: writeError,
		IPExtractor:      newIPExtractor(trustedProxies),
	})
	router.Use(logRequest, middleware.RecoverWithConfig(middleware.RecoverConfig{DisableStackAll: true}), setSecurityHeaders)

	authenticate := newAuthenticationMiddleware(services.Auth)
	middlewaresByOperationID := map[string][]echo.MiddlewareFunc{}
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			middlewaresByOperationID[getSourceOperationID(operation)] = newOperationMiddlewares(pathItem, operation, authenticate)
		}
	}
	api.RegisterHandlersWithOptions(router,
		api.NewStrictHandler(&Handlers{services}, []api.StrictMiddlewareFunc{exposeEchoContext}),
		api.RegisterHandlersOptions{OperationMiddlewares: middlewaresByOperationID})
	return router, nil
}

// newOperationMiddlewares derives the middleware chain of operation from its description.
func newOperationMiddlewares(pathItem *openapi3.PathItem, operation *openapi3.Operation, authenticate echo.MiddlewareFunc) []echo.MiddlewareFunc {
	isPublic := operation.Security != nil && len(*operation.Security) == 0
	isUpload := acceptsMediaType(operation, echo.MIMEMultipartForm)
	isWebSocket := operation.Responses.Status(http.StatusSwitchingProtocols) != nil

	var middlewares []echo.MiddlewareFunc
	if !isUpload && !isWebSocket {
		middlewares = append(middlewares, middleware.ContextTimeout(requestTimeout))
	}
	if !isPublic {
		middlewares = append(middlewares, authenticate)
	}
	middlewares = append(middlewares, validateURLText)
	switch {
	case isUpload:
		// The handler streams the body; schema validation would buffer it.
		return append(middlewares, middleware.BodyLimit(maxUploadBodyBytes), requireMultipartBody)
	case acceptsMediaType(operation, echo.MIMEApplicationJSON):
		middlewares = append(middlewares, middleware.BodyLimit(maxBodyBytes), normalizeJSONBody)
	case operation.RequestBody != nil:
		middlewares = append(middlewares, middleware.BodyLimit(maxBodyBytes))
	}
	return append(middlewares, newValidationMiddleware(pathItem, operation))
}

func acceptsMediaType(operation *openapi3.Operation, mediaType string) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content[mediaType] != nil
}

// getSourceOperationID returns the id as openapi.yaml spells it; the embedded copy capitalizes it.
func getSourceOperationID(operation *openapi3.Operation) string {
	return strings.ToLower(operation.OperationID[:1]) + operation.OperationID[1:]
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
