package unfurl

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/cookiejar"
	"net/netip"
	"net/url"
	"strings"
	"syscall"
	"time"

	"golang.org/x/net/publicsuffix"

	"wishbow/server/internal/images"
)

// Limits on a shop's response.
const (
	// MaxPageBytes applies after decompression.
	MaxPageBytes     = 8 << 20
	maxRedirectCount = 10
	maxHeaderBytes   = 256 << 10
)

const (
	userAgent      = "Mozilla/5.0 (compatible; Wishbow link preview)"
	pageMediaTypes = "text/html,application/xhtml+xml,*/*;q=0.1"
	// imageMediaTypes keeps image CDNs from answering with AVIF, which package images cannot decode.
	imageMediaTypes = "image/jpeg,image/png,image/webp,image/gif"
)

var errResponseTooLarge = errors.New("response body exceeds the size limit")

// fetcher downloads from addresses that users and shops choose. Its errors can contain the link,
// so they must not be logged.
type fetcher struct {
	transport *http.Transport
}

type fetchedPage struct {
	body        []byte
	contentType string
	// url is the address after redirects.
	url *url.URL
}

// newFetcher checks each address as it is dialled, which covers redirects and DNS answers. The
// transport has no proxy, because a proxy would dial in its place.
func newFetcher(isAddressAllowed func(netip.Addr) bool) fetcher {
	dialer := &net.Dialer{
		Timeout: defaultTimeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			target, err := netip.ParseAddrPort(address)
			if err != nil || !isAddressAllowed(target.Addr()) {
				return fmt.Errorf("address %s is not allowed", address)
			}
			return nil
		},
	}
	return fetcher{transport: &http.Transport{
		DialContext:            dialer.DialContext,
		ForceAttemptHTTP2:      true,
		TLSHandshakeTimeout:    defaultTimeout,
		MaxIdleConns:           32,
		IdleConnTimeout:        30 * time.Second,
		MaxResponseHeaderBytes: maxHeaderBytes,
	}}
}

// fetchPage returns the HTML at link. A body that stalls or breaks off gives what has arrived.
func (f fetcher) fetchPage(ctx context.Context, link string) (fetchedPage, error) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	response, err := f.sendRequest(ctx, link, pageMediaTypes)
	if err != nil {
		return fetchedPage{}, err
	}
	defer func() { _ = response.Body.Close() }()
	contentType := response.Header.Get("Content-Type")
	if contentType != "" && !strings.Contains(strings.ToLower(contentType), "html") {
		return fetchedPage{}, fmt.Errorf("content type %q is not HTML", contentType)
	}

	// The body gets three quarters of the remaining time, which leaves the rest for the image.
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		timer := time.AfterFunc(time.Until(deadline)*3/4, cancel)
		defer timer.Stop()
	}
	body, err := readLimited(response.Body, MaxPageBytes)
	if errors.Is(err, errResponseTooLarge) {
		return fetchedPage{}, err
	}
	if err != nil {
		// The text after the last tag may end in the middle of a price.
		body = body[:bytes.LastIndexByte(body, '>')+1]
	}
	return fetchedPage{body: body, contentType: contentType, url: response.Request.URL}, nil
}

func (f fetcher) fetchImage(ctx context.Context, link string) ([]byte, error) {
	response, err := f.sendRequest(ctx, link, imageMediaTypes)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	return readLimited(response.Body, images.MaxBytes)
}

func (f fetcher) sendRequest(ctx context.Context, link, mediaTypes string) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, link, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", mediaTypes)

	// Some shops redirect until their cookie comes back. The jar lasts for this request only.
	jar, err := cookiejar.New(&cookiejar.Options{PublicSuffixList: publicsuffix.List})
	if err != nil {
		return nil, err
	}
	client := http.Client{Transport: f.transport, Jar: jar, CheckRedirect: checkRedirectCount}
	response, err := client.Do(request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		_ = response.Body.Close()
		return nil, fmt.Errorf("response status is %d", response.StatusCode)
	}
	return response, nil
}

func checkRedirectCount(_ *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) > maxRedirectCount {
		return fmt.Errorf("more than %d redirects", maxRedirectCount)
	}
	return nil
}

// readLimited returns the bytes read so far together with a read error.
func readLimited(body io.Reader, maxBytes int64) ([]byte, error) {
	data, err := io.ReadAll(io.LimitReader(body, maxBytes+1))
	if int64(len(data)) > maxBytes {
		return nil, errResponseTooLarge
	}
	return data, err
}
