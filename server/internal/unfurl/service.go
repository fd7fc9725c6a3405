// Package unfurl fills in an item from a product link or an uploaded photo.
package unfurl

import (
	"cmp"
	"context"
	"io"
	"log/slog"
	"net/netip"
	"time"

	"golang.org/x/sync/semaphore"

	"wishbow/server/api"
	"wishbow/server/internal/clock"
	"wishbow/server/internal/images"
	"wishbow/server/internal/unfurl/product"
	"wishbow/server/internal/weblink"
)

const (
	// defaultTimeout leaves time to send the answer within 8 seconds.
	defaultTimeout = 7800 * time.Millisecond
	// maxConcurrentDetections bounds the memory that pages and images occupy.
	maxConcurrentDetections = 32
	// maxConcurrentExtractions bounds the memory of parsed pages, which is many times their size.
	maxConcurrentExtractions = 2
)

// Config adjusts the Service. Its zero value is right for production.
type Config struct {
	// IsAddressAllowed decides which IP addresses may be dialled. The default is IsPublic.
	IsAddressAllowed func(netip.Addr) bool
	// Timeout bounds one detection, including the copy of its image.
	Timeout time.Duration
}

// Service detects links and stores uploads, under one rate limit per user.
type Service struct {
	images      *images.Store
	now         clock.Func
	logger      *slog.Logger
	timeout     time.Duration
	fetcher     fetcher
	rateLimiter *rateLimiter
	detections  *semaphore.Weighted
	extractions *semaphore.Weighted
}

// NewService returns a Service that keeps pictures in imageStore.
func NewService(imageStore *images.Store, now clock.Func, logger *slog.Logger, config Config) *Service {
	if config.IsAddressAllowed == nil {
		config.IsAddressAllowed = IsPublic
	}
	return &Service{
		images:      imageStore,
		now:         now,
		logger:      logger,
		timeout:     cmp.Or(config.Timeout, defaultTimeout),
		fetcher:     newFetcher(config.IsAddressAllowed),
		rateLimiter: &rateLimiter{windowsByUserID: map[string]requestWindow{}},
		detections:  semaphore.NewWeighted(maxConcurrentDetections),
		extractions: semaphore.NewWeighted(maxConcurrentExtractions),
	}
}

// DetectLink reads the product page that text links to. A page that cannot be fetched or read is
// not an error: the result then holds only the link.
func (s *Service) DetectLink(ctx context.Context, userID, text string) (api.LinkDetails, error) {
	link, err := weblink.Extract(text)
	if err != nil {
		return api.LinkDetails{}, err
	}
	if err := s.rateLimiter.countRequest(userID, s.now()); err != nil {
		return api.LinkDetails{}, err
	}

	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	// The error is dropped and not logged, because it can contain the link.
	details, _ := s.readDetails(ctx, userID, link)
	details.SourceURL = link
	return details, nil
}

func (s *Service) readDetails(ctx context.Context, userID, link string) (api.LinkDetails, error) {
	if err := s.detections.Acquire(ctx, 1); err != nil {
		return api.LinkDetails{}, err
	}
	defer s.detections.Release(1)

	page, err := s.fetcher.fetchPage(ctx, link)
	if err != nil {
		return api.LinkDetails{}, err
	}
	extracted, err := s.extractProduct(ctx, page)
	if err != nil {
		return api.LinkDetails{}, err
	}
	return api.LinkDetails{
		Title:       extracted.Title,
		ImageURL:    s.copyFirstImage(ctx, userID, extracted.ImageURLs),
		PriceAmount: extracted.PriceAmount,
		Currency:    extracted.Currency,
	}, nil
}

func (s *Service) extractProduct(ctx context.Context, page fetchedPage) (product.Product, error) {
	if err := s.extractions.Acquire(ctx, 1); err != nil {
		return product.Product{}, err
	}
	defer s.extractions.Release(1)
	return product.Extract(page.body, page.contentType, page.url)
}

// UploadImage stores a photo that the user took or chose.
func (s *Service) UploadImage(ctx context.Context, userID string, file io.Reader) (api.Image, error) {
	if err := s.rateLimiter.countRequest(userID, s.now()); err != nil {
		return api.Image{}, err
	}
	name, err := s.images.Save(ctx, userID, file)
	if err != nil {
		return api.Image{}, err
	}
	return api.Image{ImageURL: s.images.URL(name), ThumbnailURL: s.images.ThumbnailURL(name)}, nil
}
