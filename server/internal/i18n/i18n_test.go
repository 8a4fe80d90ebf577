package i18n

import (
	"encoding/json"
	"regexp"
	"slices"
	"testing"
	"testing/fstest"
	"time"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
)

func loadTexts(t *testing.T, language string) map[string]string {
	t.Helper()
	content, err := localeFiles.ReadFile("locales/" + language + ".json")
	require.NoError(t, err)
	var texts map[string]string
	require.NoError(t, json.Unmarshal(content, &texts))
	return texts
}

func listEnumValues(t *testing.T, schemaName string) []string {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var values []string
	for _, value := range contract.Components.Schemas[schemaName].Value.Enum {
		name, _ := value.(string)
		values = append(values, name)
	}
	return values
}

func mapKeysToPlaceholders(texts map[string]string) map[string][]string {
	placeholderPattern := regexp.MustCompile(`\{\{\.\w+\}\}`)
	placeholdersByKey := map[string][]string{}
	for key, text := range texts {
		placeholdersByKey[key] = slices.Sorted(slices.Values(placeholderPattern.FindAllString(text, -1)))
	}
	return placeholdersByKey
}

func TestEveryLanguageHasTheKeysAndPlaceholdersOfEnglish(t *testing.T) {
	expected := mapKeysToPlaceholders(loadTexts(t, "en"))

	for _, language := range listEnumValues(t, "Language") {
		assert.Equal(t, expected, mapKeysToPlaceholders(loadTexts(t, language)), language)
	}
}

func TestEveryTextIsAValidTemplate(t *testing.T) {
	for _, language := range listEnumValues(t, "Language") {
		for key := range loadTexts(t, language) {
			text := NewTranslator(api.Language(language)).Translate(key, Values{"Day": 2})

			assert.NotEqual(t, key, text, language)
		}
	}
}

func TestEveryNotificationTypeHasATitleAndABody(t *testing.T) {
	texts := loadTexts(t, "en")

	for _, notificationType := range listEnumValues(t, "NotificationType") {
		assert.NotEmpty(t, texts[notificationType+".title"], notificationType)
		assert.NotEmpty(t, texts[notificationType+".body"], notificationType)
	}
}

func TestEveryFaultCategoryHasAName(t *testing.T) {
	texts := loadTexts(t, "en")

	for _, category := range listEnumValues(t, "FaultCategory") {
		assert.NotEmpty(t, texts["fault_category."+category], category)
	}
}

func TestGermanUsesSwissSpelling(t *testing.T) {
	for key, text := range loadTexts(t, "de") {
		assert.NotContains(t, text, "ß", key)
	}
}

func TestMissingTextFallsBackToEnglish(t *testing.T) {
	otherLocale := &fstest.MapFile{Data: []byte(`{"farewell": "Adieu"}`)}
	incompleteBundle := mustLoadBundle(fstest.MapFS{
		"locales/en.json": {Data: []byte(`{"greeting": "Hello"}`)},
		"locales/de.json": otherLocale, "locales/fr.json": otherLocale, "locales/it.json": otherLocale,
	})

	text := Translator{localizer: goi18n.NewLocalizer(incompleteBundle, "de")}.Translate("greeting", nil)

	require.Equal(t, "Hello", text)
}

func TestFormatDateFollowsEachLanguage(t *testing.T) {
	date := time.Date(2027, time.February, 1, 8, 0, 0, 0, time.UTC)

	for language, expected := range map[api.Language]string{
		api.LanguageEn: "Monday, 1 February",
		api.LanguageDe: "Montag, 1. Februar",
		api.LanguageFr: "lundi 1er février",
		api.LanguageIt: "lunedì 1 febbraio",
	} {
		assert.Equal(t, expected, NewTranslator(language).FormatDate(date))
	}
}
