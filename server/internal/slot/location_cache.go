package slot

import (
	"fmt"
	"sync"
	"time"
)

// LocationCache loads each timezone once, because time.LoadLocation parses the zone file on every call.
// The zero value is ready for concurrent use.
type LocationCache struct {
	locations sync.Map
}

// Load returns the location with an IANA name.
func (c *LocationCache) Load(name string) (*time.Location, error) {
	cached, _ := c.locations.Load(name)
	if location, isCached := cached.(*time.Location); isCached {
		return location, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load timezone %q: %w", name, err)
	}
	c.locations.Store(name, location)
	return location, nil
}
