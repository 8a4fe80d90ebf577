package main

import (
	"sync/atomic"
	"time"

	"oblo/internal/clock"
)

// offsetClock is the system clock shifted by an offset, so it runs on after it is set.
type offsetClock struct {
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) set(currentTime time.Time) {
	c.offset.Store(int64(currentTime.Sub(clock.System{}.Now())))
}
