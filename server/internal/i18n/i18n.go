// Package i18n holds the texts of notifications and emails in German, French, Italian and English.
package i18n

import (
	"embed"
	"fmt"
	"io/fs"
	"time"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"oblo/api"
)

//go:embed locales/*.json
var localeFiles embed.FS

// bundle is read-only after initialization.
var bundle = mustLoadBundle(localeFiles)

// Values maps the placeholder names of a text to their values.
type Values map[string]any

// Translator renders texts in one language.
type Translator struct {
	localizer *goi18n.Localizer
}

// NewTranslator returns a Translator for the language that falls back to English.
func NewTranslator(language api.Language) Translator {
	return Translator{localizer: goi18n.NewLocalizer(bundle, string(language))}
}

// Translate renders the text of key with values. A key that no language defines renders as itself.
func (t Translator) Translate(key string, values Values) string {
	// Localize returns the English text together with an error when the language lacks the key.
	text, err := t.localizer.Localize(&goi18n.LocalizeConfig{MessageID: key, TemplateData: values})
	if err != nil && text == "" {
		return key
	}
	return text
}

// FormatWeekday returns the name of weekday.
func (t Translator) FormatWeekday(weekday time.Weekday) string {
	return t.Translate("weekday."+weekday.String(), nil)
}

// FormatDate returns the weekday, day and month of instant in its own location.
func (t Translator) FormatDate(instant time.Time) string {
	return t.Translate("date", Values{
		"Weekday": t.FormatWeekday(instant.Weekday()),
		"Day":     instant.Day(),
		"Month":   t.Translate("month."+instant.Month().String(), nil),
	})
}

func mustLoadBundle(files fs.FS) *goi18n.Bundle {
	loaded := goi18n.NewBundle(language.English)
	for _, code := range []string{"de", "en", "fr", "it"} {
		if _, err := loaded.LoadMessageFileFS(files, "locales/"+code+".json"); err != nil {
			panic(fmt.Sprintf("load embedded locale %q: %v", code, err))
		}
	}
	return loaded
}
