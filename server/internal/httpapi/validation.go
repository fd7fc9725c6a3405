package httpapi

import (
	"errors"
	"fmt"
	"mime"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"
)

// newValidationMiddleware validates requests against operation. Echo has already matched the
// route, so it calls the validator directly and skips the second routing pass of the stock middleware.
func newValidationMiddleware(pathItem *openapi3.PathItem, operation *openapi3.Operation) echo.MiddlewareFunc {
	// The empty document has no security requirement: authentication is a separate middleware.
	route := &routers.Route{Spec: &openapi3.T{}, PathItem: pathItem, Operation: operation}
	options := &openapi3filter.Options{KeepValidatedValue: true}

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			pathParameters := map[string]string{}
			for _, pathValue := range c.PathValues() {
				pathParameters[pathValue.Name] = pathValue.Value
			}
			input := &openapi3filter.RequestValidationInput{
				Request: c.Request(), PathParams: pathParameters, Route: route, Options: options,
			}
			if err := openapi3filter.ValidateRequest(c.Request().Context(), input); err != nil {
				return newValidationError(err)
			}
			return next(c)
		}
	}
}

func requireMultipartBody(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		mediaType, parameters, err := mime.ParseMediaType(c.Request().Header.Get(echo.HeaderContentType))
		if err != nil || mediaType != echo.MIMEMultipartForm || parameters["boundary"] == "" {
			return newInvalidRequestError("The request body must be multipart/form-data with a boundary.")
		}
		return next(c)
	}
}

// newValidationError names the invalid field and the rule, without the schema dump of the validator.
func newValidationError(err error) error {
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if !isRequestError || errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return err
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return newInvalidRequestError(requestError.Error())
	}

	subject := "The request body"
	if requestError.Parameter != nil {
		subject = fmt.Sprintf("Parameter %q", requestError.Parameter.Name)
	} else if path := schemaError.JSONPointer(); len(path) > 0 {
		subject = fmt.Sprintf("Field %q", strings.Join(path, "."))
	}
	return newInvalidRequestError(fmt.Sprintf("%s is invalid: %s.", subject, schemaError.Reason))
}
