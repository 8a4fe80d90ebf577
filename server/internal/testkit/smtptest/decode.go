package smtptest

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"

	"oblo/internal/mail"
)

// decodeMessage reads a plain-text or multipart/alternative email with the standard library,
// independently of the library that wrote it.
func decodeMessage(content io.Reader) (mail.Message, error) {
	parsed, err := netmail.ReadMessage(content)
	if err != nil {
		return mail.Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return mail.Message{}, err
	}
	message := mail.Message{Subject: subject, ReplyTo: strings.Trim(parsed.Header.Get("Reply-To"), "<>")}
	mediaType, params, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err != nil {
		return mail.Message{}, err
	}
	if mediaType == "text/plain" {
		message.Text, err = readText(quotedprintable.NewReader(parsed.Body))
		return message, err
	}
	parts := multipart.NewReader(parsed.Body, params["boundary"])
	var textErr, htmlErr error
	message.Text, textErr = readPart(parts, "text/plain")
	message.HTML, htmlErr = readPart(parts, "text/html")
	return message, errors.Join(textErr, htmlErr)
}

func readPart(parts *multipart.Reader, expectedMediaType string) (string, error) {
	part, err := parts.NextPart()
	if err != nil {
		return "", err
	}
	if !strings.HasPrefix(part.Header.Get("Content-Type"), expectedMediaType) {
		return "", errors.New("expected a part of type " + expectedMediaType)
	}
	return readText(part)
}

func readText(content io.Reader) (string, error) {
	text, err := io.ReadAll(content)
	return strings.ReplaceAll(string(text), "\r\n", "\n"), err
}
