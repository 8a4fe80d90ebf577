package seed

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/png"
	"io"
	"math"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/fault"
)

func (s *seeder) createFaultReports(ctx context.Context, sample *sampleData) error {
	var photo bytes.Buffer
	if err := png.Encode(&photo, drawWasher()); err != nil {
		return err
	}
	reports := []struct {
		building      *sampleBuilding
		label         string
		applianceName string
		category      api.FaultCategory
		description   string
		ageDays       int
		status        api.FaultStatus
	}{
		{sample.main, tenantLabel, "Dryer", api.FaultCategoryDoor, "The door does not latch.", 7, api.FaultStatusResolved},
		{sample.main, neighbourLabel, "Washer 2", api.FaultCategoryNotWorking, "Does not start.", 2, api.FaultStatusAcknowledged},
		{sample.main, "3.1", "Washer 2", api.FaultCategoryNotWorking, "Stops and shows error F11.", 1, api.FaultStatusOpen},
		{sample.others[1], "1A", "", api.FaultCategoryLeak, "Water on the floor beside the sink.", 1, api.FaultStatusOpen},
	}
	for _, entry := range reports {
		s.clock.now = s.now.AddDate(0, 0, -entry.ageDays)
		input := fault.ReportInput{ID: uuid.New(), RoomID: entry.building.roomID, Category: entry.category, Description: entry.description}
		if applianceID, isAppliance := entry.building.applianceIDs[entry.applianceName]; isAppliance {
			input.ApplianceID = &applianceID
		}
		if input.ApplianceID != nil && entry.status == api.FaultStatusOpen {
			input.Photo = io.NewSectionReader(bytes.NewReader(photo.Bytes()), 0, int64(photo.Len()))
		}
		report, err := s.Fault.CreateReport(ctx, entry.building.userIDsByLabel[entry.label], input)
		if err == nil && entry.status != api.FaultStatusOpen {
			_, err = s.Fault.UpdateStatus(ctx, sample.managerID, report.ID, entry.status)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// drawWasher returns a washing machine with a red display, as a stand-in for a photo.
func drawWasher() image.Image {
	picture := image.NewRGBA(image.Rect(0, 0, 800, 600))
	for y := range picture.Rect.Dy() {
		for x := range picture.Rect.Dx() {
			picture.SetRGBA(x, y, getWasherColor(image.Pt(x, y)))
		}
	}
	return picture
}

func getWasherColor(point image.Point) color.RGBA {
	distanceToDoor := math.Hypot(float64(point.X-400), float64(point.Y-350))
	switch {
	case distanceToDoor < 105:
		return color.RGBA{R: 44, G: 62, B: 70, A: 255}
	case distanceToDoor < 135:
		return color.RGBA{R: 176, G: 186, B: 190, A: 255}
	case point.In(image.Rect(450, 100, 560, 145)):
		return color.RGBA{R: 190, G: 50, B: 40, A: 255}
	case point.In(image.Rect(210, 70, 590, 550)):
		return color.RGBA{R: 246, G: 247, B: 247, A: 255}
	case point.Y > 520:
		return color.RGBA{R: 140, G: 146, B: 146, A: 255}
	default:
		return color.RGBA{R: 205, G: 214, B: 212, A: 255}
	}
}
