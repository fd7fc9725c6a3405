package product

import (
	"bytes"
	"io"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
)

// decodeBody returns body as UTF-8.
func decodeBody(body []byte, contentType string) io.Reader {
	encoding, name, isCertain := charset.DetermineEncoding(body, contentType)
	// DetermineEncoding reads 1,024 bytes and guesses windows-1252 if they are ASCII and declare nothing.
	if name == "windows-1252" && !isCertain && utf8.Valid(body) {
		return bytes.NewReader(body)
	}
	return encoding.NewDecoder().Reader(bytes.NewReader(body))
}
