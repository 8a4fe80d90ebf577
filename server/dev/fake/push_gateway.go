package fake

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"oblo/internal/notification"
)

// PushGateway records pushes and devices.
type PushGateway struct {
	next notification.PushGateway

	mutex         sync.Mutex
	pushesByUser  map[uuid.UUID][]notification.Push
	devicesByUser map[uuid.UUID][]notification.Device
	sendError     error
}

// NewPushGateway returns a PushGateway that also passes each push to next, unless next is nil.
func NewPushGateway(next notification.PushGateway) *PushGateway {
	return &PushGateway{
		next:          next,
		pushesByUser:  map[uuid.UUID][]notification.Push{},
		devicesByUser: map[uuid.UUID][]notification.Device{},
	}
}

// Register records device.
func (g *PushGateway) Register(_ context.Context, device notification.Device) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.devicesByUser[device.UserID] = append(g.devicesByUser[device.UserID], device)
	return nil
}

// Send records push, unless SetError has set an error to return.
func (g *PushGateway) Send(ctx context.Context, userID uuid.UUID, push notification.Push) error {
	if err := g.recordPush(userID, push); err != nil || g.next == nil {
		return err
	}
	return g.next.Send(ctx, userID, push)
}

// SetError makes Send fail with err; nil restores it.
func (g *PushGateway) SetError(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.sendError = err
}

// ListPushes returns the user's pushes, oldest first.
func (g *PushGateway) ListPushes(userID uuid.UUID) []notification.Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.pushesByUser[userID])
}

// ListDevices returns the user's registrations, oldest first.
func (g *PushGateway) ListDevices(userID uuid.UUID) []notification.Device {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.devicesByUser[userID])
}

func (g *PushGateway) recordPush(userID uuid.UUID, push notification.Push) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.sendError == nil {
		g.pushesByUser[userID] = append(g.pushesByUser[userID], push)
	}
	return g.sendError
}
