package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/fault"
	"oblo/internal/photo"
)

const (
	maxDescriptionLength = 1000
	maxFormFieldBytes    = 8 << 10
	maxFormPartCount     = 16
)

// faultForm streams the multipart body of a report. The photo goes to a temporary file,
// so that a slow or waiting upload holds no memory.
type faultForm struct {
	fields    map[string]string
	photoFile *os.File
	photoSize int64
}

func newFaultForm() *faultForm {
	return &faultForm{fields: map[string]string{}}
}

// parseInput validates what the contract's validator validates in a JSON body.
func (f *faultForm) parseInput(body *multipart.Reader) (fault.ReportInput, error) {
	if err := f.readParts(body); err != nil {
		return fault.ReportInput{}, convertFormError(err)
	}
	id, idErr := f.parseOptionalID("id")
	roomID, roomErr := f.parseOptionalID("roomId")
	applianceID, applianceErr := f.parseOptionalID("applianceId")
	if err := cmp.Or(idErr, roomErr, applianceErr); err != nil {
		return fault.ReportInput{}, err
	}
	if roomID == nil {
		return fault.ReportInput{}, apperror.Invalid("roomId", "roomId is missing")
	}
	input := fault.ReportInput{
		ID:          *cmp.Or(id, new(uuid.New())),
		RoomID:      *roomID,
		ApplianceID: applianceID,
		Category:    api.FaultCategory(f.fields["category"]),
		// Form encoding turns each line feed into CRLF, which the app's counter does not see.
		Description: strings.ReplaceAll(f.fields["description"], "\r\n", "\n"),
	}
	if !input.Category.Valid() {
		return fault.ReportInput{}, apperror.Invalid("category", "category is missing or unknown")
	}
	if utf8.RuneCountInString(input.Description) > maxDescriptionLength {
		return fault.ReportInput{}, apperror.Invalid("description", fmt.Sprintf("description exceeds %d characters", maxDescriptionLength))
	}
	if f.photoFile != nil {
		input.Photo = io.NewSectionReader(f.photoFile, 0, f.photoSize)
	}
	return input, nil
}

func (f *faultForm) deletePhotoFile() {
	if f.photoFile != nil {
		_ = f.photoFile.Close()
		_ = os.Remove(f.photoFile.Name())
	}
}

func (f *faultForm) readParts(body *multipart.Reader) error {
	for range maxFormPartCount {
		part, err := body.NextPart()
		if err == io.EOF { //nolint:errorlint // NextPart wraps io.EOF for a truncated body; only the bare one is the end.
			return nil
		}
		if err != nil {
			return err
		}
		if part.FormName() == "photo" {
			err = f.readPhoto(part)
		} else {
			err = f.readField(part)
		}
		if err != nil {
			return err
		}
	}
	return apperror.New(api.ErrorCodeInvalidRequest, fmt.Sprintf("form has %d parts or more", maxFormPartCount))
}

func (f *faultForm) readField(part *multipart.Part) error {
	content, err := io.ReadAll(io.LimitReader(part, maxFormFieldBytes+1))
	if err != nil {
		return err
	}
	name, value := part.FormName(), string(content)
	if len(value) > maxFormFieldBytes || !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
		return apperror.Invalid(name, fmt.Sprintf("field must be at most %d bytes of UTF-8 without NUL", maxFormFieldBytes))
	}
	f.fields[name] = value
	return nil
}

func (f *faultForm) readPhoto(part *multipart.Part) (err error) {
	if f.photoFile != nil {
		return apperror.Invalid("photo", "form has more than one photo")
	}
	if f.photoFile, err = os.CreateTemp("", "oblo-upload-*"); err != nil {
		return err
	}
	// The original may hold a location, so a crash must not leave it behind. Windows refuses to unlink an open file.
	_ = os.Remove(f.photoFile.Name())
	f.photoSize, err = io.Copy(f.photoFile, io.LimitReader(part, photo.MaxByteCount+1))
	if f.photoSize > photo.MaxByteCount {
		return photo.NewTooLargeError()
	}
	return err
}

func (f *faultForm) parseOptionalID(field string) (*uuid.UUID, error) {
	if f.fields[field] == "" {
		return nil, nil
	}
	id, err := uuid.Parse(f.fields[field])
	if err != nil {
		return nil, apperror.Invalid(field, field+" is not a UUID")
	}
	return &id, nil
}

// convertFormError attributes to the client any error that is neither typed already nor the temporary file's.
func convertFormError(err error) error {
	_, isAppError := errors.AsType[*apperror.Error](err)
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isFileError := errors.AsType[*fs.PathError](err)
	if isAppError || isTooLarge || isFileError {
		return err
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "multipart body is malformed or truncated")
}
