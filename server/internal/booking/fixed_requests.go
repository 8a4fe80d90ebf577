package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/ratelimit"
	"oblo/internal/slot"
)

const maxFixedRequestsPerDay = 20

// CreateFixedRequest stores a pending request and notifies the managers. Repeating input.ID returns the stored request.
func (s *Service) CreateFixedRequest(ctx context.Context, userID uuid.UUID, input api.FixedRequestInput) (api.FixedRequest, error) {
	startMin, err := slot.ParseClockTime(input.StartTime)
	if err != nil {
		return api.FixedRequest{}, apperror.Invalid("startTime", err.Error())
	}
	fixed := &fixedTime{id: uuid.New(), weekday: input.Weekday, clockRange: toClockRange(startMin, input.DurationMin)}
	if input.ID != nil {
		fixed.id = *input.ID
	}
	err = s.editAsMember(ctx, userID, newWeekScope(input.RoomID, s.clock.Now()), func(e *editor) (err error) {
		if fixed.owner, err = e.requireResident(); err != nil {
			return err
		}
		return e.insertFixedRequest(ctx, fixed, cleanOptionalText(input.Note))
	})
	if err != nil {
		return api.FixedRequest{}, err
	}

	request, err := s.getFixedRequest(ctx, fixed.id)
	if err == nil && request.MembershipID != fixed.owner.membershipID {
		return api.FixedRequest{}, apperror.Invalid("id", "id belongs to another request")
	}
	return request, err
}

func (e *editor) insertFixedRequest(ctx context.Context, fixed *fixedTime, note string) error {
	if err := e.checkOpeningHours(fixed); err != nil {
		return err
	}
	rowCount, err := e.tx.Queries.InsertFixedRequest(ctx, db.InsertFixedRequestParams{
		ID:           fixed.id,
		RoomID:       e.room.ID,
		MembershipID: fixed.owner.membershipID,
		Weekday:      fixed.weekday,
		StartMin:     fixed.clockRange.StartMin,
		DurationMin:  fixed.clockRange.EndMin - fixed.clockRange.StartMin,
		Note:         note,
		CreatedAt:    e.now,
	})
	if err != nil {
		return fmt.Errorf("insert fixed request in room %s: %w", e.room.ID, err)
	}
	if rowCount == 0 {
		return nil
	}
	rule := ratelimit.Rule{Name: "fixed_requests", Limit: maxFixedRequestsPerDay, Window: 24 * time.Hour}
	if err := ratelimit.Consume(ctx, e.tx.Queries, e.now, rule, fixed.owner.userID.String()); err != nil {
		return err
	}
	return e.notifications.EnqueueForManagers(ctx, e.tx, e.room.BuildingID, notification.NewFixedTimeRequested(e.toNotificationFixedTime(fixed)))
}

// ApproveFixedRequest approves a pending request and books its occurrences inside the horizon, or changes
// nothing and lists the conflicts.
func (s *Service) ApproveFixedRequest(ctx context.Context, userID, requestID uuid.UUID) (api.FixedRequest, error) {
	return s.decideFixedRequest(ctx, userID, requestID, api.FixedRequestStatusApproved, func(e *editor, fixed *fixedTime) error {
		return e.approveFixedTime(ctx, fixed)
	})
}

// RejectFixedRequest rejects a pending request.
func (s *Service) RejectFixedRequest(ctx context.Context, userID, requestID uuid.UUID) (api.FixedRequest, error) {
	return s.decideFixedRequest(ctx, userID, requestID, api.FixedRequestStatusRejected, func(e *editor, fixed *fixedTime) error {
		err := e.tx.Queries.RejectFixedRequest(ctx, db.RejectFixedRequestParams{ID: fixed.id, DecidedBy: e.caller.ID, Now: e.now})
		if err != nil {
			return fmt.Errorf("reject fixed request %s: %w", fixed.id, err)
		}
		return e.notify(ctx, fixed.owner.userID, notification.NewFixedTimeRejected(e.toNotificationFixedTime(fixed)))
	})
}

// decideFixedRequest runs a manager's decision on a pending request. Repeating a decision changes nothing.
func (s *Service) decideFixedRequest(
	ctx context.Context, userID, requestID uuid.UUID, decision api.FixedRequestStatus, decide func(*editor, *fixedTime) error,
) (api.FixedRequest, error) {
	return s.editFixedRequest(ctx, userID, requestID, func(e *editor, fixed *fixedTime, status api.FixedRequestStatus) error {
		if err := e.requireManager(); err != nil || status == decision {
			return err
		}
		if status != api.FixedRequestStatusPending {
			return newInvalidStateError("fixed request", string(status))
		}
		e.publishScheduleChanged()
		return decide(e, fixed)
	})
}

// EndFixedRequest lets the requester withdraw a pending request, and the requester or a manager end an approved one.
func (s *Service) EndFixedRequest(ctx context.Context, userID, requestID uuid.UUID) (api.FixedRequest, error) {
	return s.editFixedRequest(ctx, userID, requestID, func(e *editor, fixed *fixedTime, status api.FixedRequestStatus) error {
		isRequester := fixed.owner.membershipID == e.caller.ID
		switch {
		case !isRequester && !access.IsManager(e.caller):
			return apperror.NotFound("resource")
		case status == api.FixedRequestStatusEnded:
			return nil
		case status == api.FixedRequestStatusRejected, status == api.FixedRequestStatusPending && !isRequester:
			return newInvalidStateError("fixed request", string(status))
		case isRequester:
			return e.endFixedRequests(ctx, db.EndFixedRequestsParams{ID: &fixed.id}, cancelledByTenant)
		default:
			return e.endFixedRequests(ctx, db.EndFixedRequestsParams{ID: &fixed.id}, cancelledByManager)
		}
	})
}

// endFixedRequests ends the room's open requests that match filter and cancels their upcoming bookings.
// The requesters are notified if a manager is the cause.
func (e *editor) endFixedRequests(ctx context.Context, filter db.EndFixedRequestsParams, cause cancelCause) error {
	filter.RoomID, filter.Now = e.room.ID, e.now
	endedRequests, err := e.tx.Queries.EndFixedRequests(ctx, filter)
	if err != nil {
		return fmt.Errorf("end fixed requests in room %s: %w", e.room.ID, err)
	}
	for _, row := range endedRequests {
		fixed := &fixedTime{id: row.ID, weekday: row.Weekday, clockRange: toClockRange(row.StartMin, row.DurationMin)}
		e.fixedTimes = slices.DeleteFunc(e.fixedTimes, func(other *fixedTime) bool { return other.id == fixed.id })
		if err := e.cancelOccurrences(ctx, fixed, cause); err != nil {
			return err
		}
		e.publishScheduleChanged()
		if cause != cancelledByManager {
			continue
		}
		newContent := notification.NewFixedTimeEnded
		if row.WasPending {
			newContent = notification.NewFixedTimeRejected
		}
		if err := e.notify(ctx, row.UserID, newContent(e.toNotificationFixedTime(fixed))); err != nil {
			return err
		}
	}
	return nil
}

// editFixedRequest passes change the request and the status that it has under the room's lock.
func (s *Service) editFixedRequest(
	ctx context.Context, userID, requestID uuid.UUID, change func(*editor, *fixedTime, api.FixedRequestStatus) error,
) (api.FixedRequest, error) {
	unlocked, err := s.queries.GetFixedRequest(ctx, requestID)
	if err != nil {
		return api.FixedRequest{}, access.MapNoRows(err, "resource")
	}
	err = s.editRoomAsMember(ctx, userID, unlocked.RoomID, func(e *editor) error {
		row, err := e.tx.Queries.GetFixedRequest(ctx, requestID)
		if err != nil {
			return access.MapNoRows(err, "resource")
		}
		return change(e, &fixedTime{
			id:         requestID,
			owner:      member{row.MembershipID, row.UserID, row.ApartmentKey, row.ApartmentLabel},
			weekday:    row.Weekday,
			clockRange: toClockRange(row.StartMin, row.DurationMin),
		}, api.FixedRequestStatus(row.Status))
	})
	if err != nil {
		return api.FixedRequest{}, err
	}
	return s.getFixedRequest(ctx, requestID)
}

func (c *calendar) checkOpeningHours(fixed *fixedTime) error {
	if !c.grid.IsOpen(fixed.weekday, fixed.clockRange) {
		return apperror.New(api.ErrorCodeOutsideOpeningHours, "weekday, startTime and durationMin are outside the room's opening hours")
	}
	return nil
}

func (e *editor) toNotificationFixedTime(fixed *fixedTime) notification.FixedTime {
	return notification.FixedTime{
		RequestID:   fixed.id,
		RoomID:      e.room.ID,
		Weekday:     fixed.weekday,
		StartMinute: fixed.clockRange.StartMin,
		DurationMin: fixed.clockRange.EndMin - fixed.clockRange.StartMin,
	}
}
