package httpapi

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/labstack/echo/v5"
)

const byteOrderMark = '\uFEFF'

// validateURLText refuses a path or query that PostgreSQL cannot take as text.
func validateURLText(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		requestURL := c.Request().URL
		query, err := url.QueryUnescape(requestURL.RawQuery)
		if err != nil {
			return newInvalidRequestError("The query has an invalid percent-encoding.")
		}
		if err := validateText("The URL", requestURL.Path+"?"+query); err != nil {
			return err
		}
		return next(c)
	}
}

// normalizeJSONBody trims every string of the body, so that the schema's lengths apply to the trimmed text.
func normalizeJSONBody(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		body, err := io.ReadAll(request.Body)
		if err != nil {
			return newBodyReadError(err)
		}
		if len(body) > 0 {
			if body, err = normalizeJSON(body); err != nil {
				return err
			}
		}
		request.Body = io.NopCloser(bytes.NewReader(body))
		request.ContentLength = int64(len(body))
		return next(c)
	}
}

func normalizeJSON(body []byte) ([]byte, error) {
	if !utf8.Valid(body) {
		return nil, newInvalidRequestError("The request body is not valid UTF-8.")
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, newInvalidRequestError("The request body is not valid JSON.")
	}
	value, err := trimStrings("The request body", value)
	if err != nil {
		return nil, err
	}
	return json.Marshal(value)
}

// trimStrings returns value with its strings trimmed. An error message refers to value as name.
func trimStrings(name string, value any) (any, error) {
	var err error
	switch typedValue := value.(type) {
	case string:
		return strings.TrimFunc(typedValue, isTrimmable), validateText(name, typedValue)
	case []any:
		for index, element := range typedValue {
			if typedValue[index], err = trimStrings(name, element); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, member := range typedValue {
			if typedValue[key], err = trimStrings(fmt.Sprintf("Field %q", key), member); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

// isTrimmable includes the byte order mark because the app's String.prototype.trim does.
func isTrimmable(character rune) bool {
	return unicode.IsSpace(character) || character == byteOrderMark
}

func validateText(name, text string) error {
	if !utf8.ValidString(text) {
		return newInvalidRequestError(name + " is not valid UTF-8.")
	}
	if strings.ContainsRune(text, 0) {
		return newInvalidRequestError(name + " contains a NUL character.")
	}
	return nil
}
