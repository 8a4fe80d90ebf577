package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/i18n"
)

func (s *Service) sendPush(ctx context.Context, row db.ClaimNotificationsRow) error {
	push, err := renderPush(row)
	if err != nil {
		return err
	}
	return s.gateway.Send(ctx, *row.UserID, push)
}

// renderPush writes row's text in the recipient's language and the building's timezone.
func renderPush(row db.ClaimNotificationsRow) (Push, error) {
	language := api.Language(row.Language)
	translator := i18n.NewTranslator(language)
	values, err := buildTextValues(row, translator)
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

func buildTextValues(row db.ClaimNotificationsRow, translator i18n.Translator) (i18n.Values, error) {
	var content details
	if err := json.Unmarshal(row.Details, &content); err != nil {
		return nil, fmt.Errorf("decode details: %w", err)
	}
	values := i18n.Values{"Building": row.BuildingName, "Room": row.RoomName, "Reason": content.Reason}
	if row.StartAt != nil {
		location, err := time.LoadLocation(row.Timezone)
		if err != nil {
			return nil, fmt.Errorf("load timezone %q: %w", row.Timezone, err)
		}
		start, end := row.StartAt.In(location), row.EndAt.In(location)
		endMinute := getMinuteOfDay(end)
		if end.Day() != start.Day() {
			endMinute += 24 * 60
		}
		values["Date"] = translator.FormatDate(start)
		values["Start"] = formatMinuteOfDay(getMinuteOfDay(start))
		values["End"] = formatMinuteOfDay(endMinute)
	}
	if fixedTime := content.FixedTime; fixedTime != nil {
		values["Weekday"] = translator.FormatWeekday(time.Weekday(fixedTime.Weekday % 7))
		values["Start"] = formatMinuteOfDay(fixedTime.StartMinute)
		values["End"] = formatMinuteOfDay(fixedTime.StartMinute + fixedTime.DurationMin)
	}
	if fault := content.Fault; fault != nil {
		values["Appliance"] = fault.ApplianceName
		values["Category"] = translator.Translate("fault_category."+string(fault.Category), nil)
	}
	return values, nil
}

func getMinuteOfDay(instant time.Time) int {
	return instant.Hour()*60 + instant.Minute()
}

func formatMinuteOfDay(minute int) string {
	return fmt.Sprintf("%02d:%02d", minute/60, minute%60)
}
