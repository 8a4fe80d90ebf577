package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
)

// An instant outside these years could leave RFC 3339's range when converted to another zone.
const (
	minInstantYear = 1970
	maxInstantYear = 9998
)

// validateRequest checks parameters and JSON bodies against the contract. An upload is
// streamed, so its handler validates the parts.
func (h *handlers) validateRequest(c *gin.Context) {
	operation := h.operations.getOperation(c)
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      operation.route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody:  operation.isUpload,
			SkipSettingDefaults: true,
			// The generated server then binds the validated value. A second, case-insensitive
			// decoding would let "NAME" bypass the limits of "name".
			KeepValidatedValue: true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
				openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateInstant)),
			},
		},
	})
	if err != nil {
		h.abortWithError(c, convertValidationError(err))
	} else if err := rejectNUL(c.Request); err != nil {
		h.abortWithError(c, err)
	}
}

func validateInstant(value string) error {
	instant, err := time.Parse(time.RFC3339, value)
	if err != nil || instant.Year() < minInstantYear || instant.Year() > maxInstantYear {
		return fmt.Errorf("expected RFC 3339 with a year from %d to %d", minInstantYear, maxInstantYear)
	}
	return nil
}

// rejectNUL refuses what PostgreSQL cannot store as text. No request schema nests strings.
func rejectNUL(request *http.Request) error {
	body, isValidated := request.Body.(interface{ ValidatedValue() any })
	if !isValidated {
		return nil
	}
	fields, _ := body.ValidatedValue().(map[string]any)
	for field, value := range fields {
		if content, isString := value.(string); isString && strings.ContainsRune(content, 0) {
			return apperror.Invalid(field, field+" must not contain NUL")
		}
	}
	return nil
}

func convertValidationError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	field, reason := "", "is missing or malformed"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason = "is invalid: " + schemaError.Reason
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			field = pointer[0]
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if field == "" {
		return apperror.New(api.ErrorCodeInvalidRequest, "JSON request body "+reason)
	}
	return apperror.Invalid(field, field+" "+reason)
}
