package wishlist

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"time"
	_ "time/tzdata" // A server without zone files still knows every IANA zone.

	"github.com/oapi-codegen/runtime/types"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

const (
	defaultTimeZone = "Europe/Berlin"
	minEventYear    = 1900
	maxEventYear    = 2999

	// Every UTC offset in use is a multiple of utcOffsetStep and at most maxUTCOffset.
	utcOffsetStep = 15 * time.Minute
	maxUTCOffset  = 14 * time.Hour
)

var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

var (
	errTimeZoneUnknown = apierror.New(api.ErrorCodeInvalidRequest, "timeZone is not an IANA time zone name.")
	errEventDateRange  = apierror.New(api.ErrorCodeInvalidRequest,
		fmt.Sprintf("eventDate must be in the years %d to %d.", minEventYear, maxEventYear))
)

// setEventDate sets the date and the zone of the list, and the reveal time that follows from them.
// eventDate is a calendar date at midnight UTC, or nil for none.
func (l *wishList) setEventDate(eventDate *types.Date, timeZone string) error {
	location, err := loadLocation(timeZone)
	if err != nil {
		return err
	}
	l.EventDate, l.RevealAt, l.TimeZone = nil, nil, timeZone
	if eventDate == nil {
		return nil
	}
	if eventDate.Year() < minEventYear || eventDate.Year() > maxEventYear {
		return errEventDateRange
	}
	l.EventDate, l.RevealAt = &eventDate.Time, new(computeRevealAt(eventDate.Time, location))
	return nil
}

func (l *wishList) hasEventDate(eventDate *types.Date) bool {
	if l.EventDate == nil || eventDate == nil {
		return l.EventDate == nil && eventDate == nil
	}
	return l.EventDate.Equal(eventDate.Time)
}

// loadLocation accepts only IANA spellings. time.LoadLocation also takes "Local" and any path in the
// server's zone directory, which another server and the guests' phones cannot resolve.
func loadLocation(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	if err != nil || !timeZonePattern.MatchString(name) || name == "Local" || name == "Factory" {
		return nil, errTimeZoneUnknown
	}
	return location, nil
}

// computeRevealAt returns the first instant whose date in location is after eventDate. It searches,
// because time.Date is unspecified where a zone skips or repeats midnight.
func computeRevealAt(eventDate time.Time, location *time.Location) time.Time {
	instant := eventDate.AddDate(0, 0, 1).Add(-maxUTCOffset)
	for !getCalendarDate(instant, location).After(eventDate) {
		instant = instant.Add(utcOffsetStep)
	}
	return instant
}

// getCalendarDate returns the date of instant in location, at midnight UTC.
func getCalendarDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// sortByEventDate orders today's and upcoming lists soonest first, then past lists latest first,
// then undated lists. Ties go newest first. "Today" is that of each list's zone.
func sortByEventDate(accesses []listAccess, now time.Time) error {
	const upcoming, past, undated = 0, 1, 2

	todayByZone := make(map[string]time.Time)
	for _, access := range accesses {
		if _, isKnown := todayByZone[access.List.TimeZone]; isKnown {
			continue
		}
		location, err := time.LoadLocation(access.List.TimeZone)
		if err != nil {
			return fmt.Errorf("load time zone of list %s: %w", access.List.ID, err)
		}
		todayByZone[access.List.TimeZone] = getCalendarDate(now, location)
	}
	getSortKey := func(list *wishList) (group int, rank int64) {
		switch {
		case list.EventDate == nil:
			return undated, 0
		case list.EventDate.Before(todayByZone[list.TimeZone]):
			return past, -list.EventDate.Unix()
		default:
			return upcoming, list.EventDate.Unix()
		}
	}

	slices.SortFunc(accesses, func(a, b listAccess) int {
		groupA, rankA := getSortKey(&a.List)
		groupB, rankB := getSortKey(&b.List)
		return cmp.Or(cmp.Compare(groupA, groupB), cmp.Compare(rankA, rankB),
			b.List.CreatedAt.Compare(a.List.CreatedAt), cmp.Compare(a.List.ID, b.List.ID))
	})
	return nil
}

func toAPIDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}
