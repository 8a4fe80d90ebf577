package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/i18n"
	"oblo/internal/slot"
)

func (s *Service) sendPush(ctx context.Context, row db.ClaimNotificationsRow) error {
	push, err := s.renderPush(row)
	if err != nil {
		return err
	}
	return s.gateway.Send(ctx, *row.UserID, push)
}

// renderPush writes row's text in the recipient's language and the building's timezone.
func (s *Service) renderPush(row db.ClaimNotificationsRow) (Push, error) {
	language := api.Language(row.Language)
	translator := i18n.NewTranslator(language)
	values, err := s.buildTextValues(row, translator)
	if err != nil {
		return Push{}, err
	}
	return Push{
		Notification: api.Notification{
			ID:         row.ID,
			Type:       api.NotificationType(row.Type),
			Title:      translator.Translate(row.Type+".title", values),
			Body:       translator.Translate(row.Type+".body", values),
			BuildingID: row.BuildingID,
			RoomID:     row.RoomID,
			BookingID:  row.BookingID,
			Start:      row.StartAt,
		},
		Language:     language,
		BuildingName: row.BuildingName,
		IsRetry:      row.FailureCount > 0,
	}, nil
}

func (s *Service) buildTextValues(row db.ClaimNotificationsRow, translator i18n.Translator) (i18n.Values, error) {
	var content details
	if err := json.Unmarshal(row.Details, &content); err != nil {
		return nil, fmt.Errorf("decode details: %w", err)
	}
	values := i18n.Values{"Building": row.BuildingName, "Room": row.RoomName, "Reason": content.Reason}
	if row.StartAt != nil {
		location, err := s.locations.Load(row.Timezone)
		if err != nil {
			return nil, err
		}
		values["Date"] = translator.FormatDate(row.StartAt.In(location))
		setClockTimes(values, slot.GetClockRange(slot.Interval{Start: *row.StartAt, End: *row.EndAt}, location))
	}
	if fixedTime := content.FixedTime; fixedTime != nil {
		values["Weekday"] = translator.FormatWeekday(time.Weekday(fixedTime.Weekday % slot.DaysPerWeek))
		setClockTimes(values, slot.ClockRange{StartMin: fixedTime.StartMinute, EndMin: fixedTime.StartMinute + fixedTime.DurationMin})
	}
	if fault := content.Fault; fault != nil {
		values["Appliance"] = fault.ApplianceName
		values["Category"] = translator.Translate("fault_category."+string(fault.Category), nil)
	}
	return values, nil
}

func setClockTimes(values i18n.Values, clockRange slot.ClockRange) {
	values["Start"], values["End"] = slot.FormatClockTime(clockRange.StartMin), slot.FormatClockTime(clockRange.EndMin)
}
