package text

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCleanLineCollapsesWhiteSpaceAndComposesAccents(t *testing.T) {
	assert.Equal(t, "Zoë Müller", CleanLine("\u00a0Zoe\u0308\r\n\tMu\u0308ller "))
}

func TestCleanParagraphsKeepsLineFeedsAndDropsOtherControlCharacters(t *testing.T) {
	assert.Equal(t, "one\n\ttwo", CleanParagraphs(" one\r\n\ttwo\x1b\n"))
}

func TestComparisonKeyIgnoresCaseSpaceAndUnicodeForm(t *testing.T) {
	for typed, clean := range map[string]string{"3 B": "3b", "３Ｂ": "3b", "3\u200bB": "3b", "E\u0301TAGE": "étage", "Straße": "strasse"} {
		assert.Equal(t, ToComparisonKey(clean), ToComparisonKey(typed), typed)
	}
}

func TestComparisonKeyKeepsPunctuation(t *testing.T) {
	assert.NotEqual(t, ToComparisonKey("1.1"), ToComparisonKey("11"))
}
