// Package text normalises what users type before it is stored or compared.
// Maximum lengths are in openapi.yaml.
package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"oblo/internal/apperror"
)

// CleanLine returns value in NFC as one trimmed line: each run of white space or
// control characters becomes a single space.
func CleanLine(value string) string {
	words := strings.FieldsFunc(norm.NFC.String(value), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return strings.Join(words, " ")
}

// CleanParagraphs returns value trimmed and in NFC, with no control characters
// other than line feeds and tabs.
func CleanParagraphs(value string) string {
	printable := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, value)
	return strings.TrimSpace(norm.NFC.String(printable))
}

// RequireLine is CleanLine with invalid_request for a blank value.
func RequireLine(field, value string) (string, error) {
	return requireVisible(field, CleanLine(value))
}

// RequireParagraphs is CleanParagraphs with invalid_request for a blank value.
func RequireParagraphs(field, value string) (string, error) {
	return requireVisible(field, CleanParagraphs(value))
}

// RequireOptionalLine is RequireLine for a field that may be absent; nil stays nil.
func RequireOptionalLine(field string, value *string) (*string, error) {
	if value == nil {
		return nil, nil
	}
	line, err := RequireLine(field, *value)
	return &line, err
}

// TrimInvisible removes leading and trailing white space, control characters and format
// characters, such as the direction marks around text that was copied from a contact.
func TrimInvisible(value string) string {
	return strings.TrimFunc(value, func(character rune) bool { return !isVisible(character) })
}

// ToComparisonKey returns a key that is equal for values that differ only in case,
// white space, invisible characters or Unicode form.
func ToComparisonKey(value string) string {
	folded := norm.NFKC.String(cases.Fold().String(norm.NFKC.String(value)))
	return strings.Map(func(character rune) rune {
		if isVisible(character) {
			return character
		}
		return -1
	}, folded)
}

func requireVisible(field, value string) (string, error) {
	if !strings.ContainsFunc(value, isVisible) {
		return "", apperror.Invalid(field, field+" must not be blank")
	}
	return value, nil
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
}
