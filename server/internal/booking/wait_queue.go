package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/slot"
)

// waitQueueInterval is the time that a notified waiter has before the next one is notified.
const waitQueueInterval = 5 * time.Minute

// listQueue returns the waiting alerts of the slot that begins at start, oldest first.
func (c *calendar) listQueue(start time.Time) []waitAlert {
	var queue []waitAlert
	for _, alert := range c.alerts {
		if alert.start.Equal(start) {
			queue = append(queue, alert)
		}
	}
	return queue
}

// findQueuePosition returns a slot's queue and the member's index in it, or -1.
func (c *calendar) findQueuePosition(start time.Time, owner member) ([]waitAlert, int) {
	queue := c.listQueue(start)
	return queue, slices.IndexFunc(queue, func(alert waitAlert) bool { return alert.owner.isSameMember(owner) })
}

// advanceWaitQueues derives each queue's next step from the state of its slot, so the code that frees
// a slot needs no knowledge of waiters.
func (e *editor) advanceWaitQueues(ctx context.Context) error {
	for remaining := e.alerts; len(remaining) > 0; {
		queue := e.listQueue(remaining[0].start)
		if err := e.advanceWaitQueue(ctx, queue); err != nil {
			return err
		}
		remaining = remaining[len(queue):]
	}
	return nil
}

func (e *editor) advanceWaitQueue(ctx context.Context, queue []waitAlert) error {
	head := queue[0]
	interval, isOnGrid := e.grid.FindSlot(head.start)
	switch {
	case !isOnGrid || e.getTiming(interval) == api.SlotTimingPast || e.checkVacant(interval) != nil:
		return e.setAdvanceTime(ctx, head, nil)
	case e.getTiming(interval) == api.SlotTimingBeyondHorizon:
		return e.setAdvanceTime(ctx, head, new(e.getHorizonEntry(interval.Start)))
	case head.advanceAt != nil && e.now.Before(*head.advanceAt):
		return nil
	}

	for _, alert := range queue {
		isNotified, err := e.notifyWaiter(ctx, alert, interval)
		if err != nil {
			return err
		}
		// A waiter at their weekly limit delays nobody.
		if isNotified && !e.isAtLimit(alert.owner, interval.Start) {
			break
		}
	}
	return e.setAdvanceTime(ctx, head, new(e.now.Add(waitQueueInterval)))
}

// notifyWaiter returns false for an alert that its owner has just deleted, which takes no room lock.
func (e *editor) notifyWaiter(ctx context.Context, alert waitAlert, interval slot.Interval) (bool, error) {
	rowCount, err := e.tx.Queries.MarkWaitAlertNotified(ctx, db.MarkWaitAlertNotifiedParams{ID: alert.id, Now: e.now})
	if err != nil {
		return false, fmt.Errorf("mark wait alert %s notified: %w", alert.id, err)
	}
	if rowCount == 0 {
		return false, nil
	}
	return true, e.notify(ctx, alert.owner.userID, notification.NewSlotFreed(e.toNotificationSlot(interval), getBookableUntil(interval)))
}

// setAdvanceTime schedules the next step of head's queue. nil pauses the queue until its slot is freed.
func (e *editor) setAdvanceTime(ctx context.Context, head waitAlert, advanceAt *time.Time) error {
	if advanceAt == nil && head.advanceAt == nil {
		return nil
	}
	err := e.tx.Queries.SetWaitQueueAdvance(ctx, db.SetWaitQueueAdvanceParams{RoomID: e.room.ID, StartsAt: head.start, AdvanceAt: advanceAt})
	if err != nil {
		return fmt.Errorf("schedule wait queue of room %s: %w", e.room.ID, err)
	}
	return nil
}

// deleteOwnersAlerts removes the waiting alerts of a booking's owner on the slots that it covers.
func (e *editor) deleteOwnersAlerts(ctx context.Context, booking *reservation) error {
	var alertIDs []uuid.UUID
	for _, alert := range e.alerts {
		if alert.owner.isSameMember(booking.owner) && booking.Contains(alert.start) {
			alertIDs = append(alertIDs, alert.id)
		}
	}
	if len(alertIDs) == 0 {
		return nil
	}
	e.alerts = slices.DeleteFunc(e.alerts, func(alert waitAlert) bool { return slices.Contains(alertIDs, alert.id) })
	if err := e.tx.Queries.DeleteWaitAlerts(ctx, alertIDs); err != nil {
		return fmt.Errorf("delete wait alerts in room %s: %w", e.room.ID, err)
	}
	return nil
}

// deleteRoomAlerts removes one member's alerts in the room, or everyone's if membershipID is nil.
func (e *editor) deleteRoomAlerts(ctx context.Context, membershipID *uuid.UUID) error {
	e.alerts = slices.DeleteFunc(e.alerts, func(alert waitAlert) bool {
		return membershipID == nil || alert.owner.membershipID == *membershipID
	})
	err := e.tx.Queries.DeleteRoomWaitAlerts(ctx, db.DeleteRoomWaitAlertsParams{RoomID: e.room.ID, MembershipID: membershipID})
	if err != nil {
		return fmt.Errorf("delete wait alerts in room %s: %w", e.room.ID, err)
	}
	return nil
}
