// Package clock abstracts the current time, so that rules can be tested at any instant.
package clock

import "time"

// Clock is the only source of the current time for product rules.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the current time in UTC, at PostgreSQL's precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
