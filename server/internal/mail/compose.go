package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"slices"
	"strings"

	"oblo/api"
	"oblo/internal/i18n"
)

//go:embed layout.html.tmpl
var layoutSource string

var layout = template.Must(template.New("layout").Parse(layoutSource))

// Content is the plain text that Compose lays out. Code is optional and shown large.
type Content struct {
	Language api.Language
	Subject  string
	Title    string
	Body     string
	Code     string
	Footer   string
}

// Compose returns content as a message to recipient with a plain-text and an HTML part.
func Compose(recipient string, content Content) (Message, error) {
	var html strings.Builder
	if err := layout.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render mail layout: %w", err)
	}
	paragraphs := slices.DeleteFunc(
		[]string{content.Title, content.Code, content.Body, content.Footer},
		func(paragraph string) bool { return paragraph == "" },
	)
	return Message{
		To:      recipient,
		Subject: content.Subject,
		Text:    strings.Join(paragraphs, "\n\n") + "\n",
		HTML:    html.String(),
	}, nil
}

// ComposeSignInCode returns the message that gives recipient a sign-in code.
func ComposeSignInCode(recipient string, language api.Language, code string) (Message, error) {
	translator := i18n.NewTranslator(language)
	return Compose(recipient, Content{
		Language: language,
		Subject:  translator.Translate("sign_in.subject", i18n.Values{"Code": code}),
		Title:    translator.Translate("sign_in.title", nil),
		Body:     translator.Translate("sign_in.body", nil),
		Code:     code,
		Footer:   translator.Translate("sign_in.footer", nil),
	})
}
