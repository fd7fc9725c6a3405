// Command extractproduct runs link detection on the HTML on standard input and prints the result as
// JSON. It makes no request; imageUrl is the address from which the server would copy the picture.
package main

import (
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"net/url"
	"os"

	"wishbow/server/internal/unfurl/product"
)

type output struct {
	Title       string `json:"title"`
	ImageURL    string `json:"imageUrl"`
	PriceAmount string `json:"priceAmount"`
	Currency    string `json:"currency"`
}

func main() {
	link := flag.String("url", "", "address of the page (required)")
	contentType := flag.String("content-type", "text/html; charset=utf-8", "Content-Type header of the page")
	flag.Parse()

	if err := printProduct(*link, *contentType); err != nil {
		fmt.Fprintln(os.Stderr, "extractproduct:", err)
		os.Exit(1)
	}
}

func printProduct(link, contentType string) error {
	pageURL, err := url.Parse(link)
	if err != nil || !pageURL.IsAbs() {
		return fmt.Errorf("-url must be an absolute URL, got %q", link)
	}
	body, err := io.ReadAll(os.Stdin)
	if err != nil {
		return fmt.Errorf("read standard input: %w", err)
	}
	extracted, err := product.Extract(body, contentType, pageURL)
	if err != nil {
		return err
	}
	result := output{Title: extracted.Title, PriceAmount: extracted.PriceAmount, Currency: extracted.Currency}
	if len(extracted.ImageURLs) > 0 {
		result.ImageURL = extracted.ImageURLs[0]
	}
	return json.NewEncoder(os.Stdout).Encode(result)
}
