package testkit

import (
	"sync"
	"time"
)

// StartTime is the clock's initial value: Monday 2027-02-01 at 06:00 in Zurich, in week 2027-W05.
const StartTime = "2027-02-01 06:00"

// Clock stands still until it is set or advanced.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a clock at StartTime.
func NewClock() *Clock {
	return &Clock{now: ParseZurichTime(StartTime)}
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// ParseZurichTime converts "YYYY-MM-DD HH:MM" in Europe/Zurich to UTC. It panics on any other format.
func ParseZurichTime(value string) time.Time {
	location, err := time.LoadLocation("Europe/Zurich")
	if err != nil {
		panic(err)
	}
	instant, err := time.ParseInLocation("2006-01-02 15:04", value, location)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}
