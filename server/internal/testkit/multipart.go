package testkit

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// EncodeFaultForm returns the body and content type of a report. A nil photo is left out.
func EncodeFaultForm(t testing.TB, fields map[string]string, photo []byte) (body, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	if photo != nil {
		part, err := writer.CreateFormFile("photo", "photo.jpg")
		require.NoError(t, err)
		_, err = part.Write(photo)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return buffer.String(), writer.FormDataContentType()
}

// PostFaultForm sends POST /faults. A nil photo is left out.
func (c *Client) PostFaultForm(fields map[string]string, photo []byte) Response {
	body, contentType := EncodeFaultForm(c.server.t, fields, photo)
	request := c.NewRequest(http.MethodPost, "/faults", body)
	request.Header.Set("Content-Type", contentType)
	return c.Do(request)
}
