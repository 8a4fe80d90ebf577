package main

import (
	"net/http"

	"github.com/rs/cors"
)

// allowBrowserPreview adapts the API to what a browser can send. A phone needs none of it.
func allowBrowserPreview(next http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Server-Time"},
	}).Handler(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// A browser cannot set Authorization on a WebSocket, so the preview sends the token
		// as the subprotocol, which the response has to echo.
		if token := request.Header.Get("Sec-WebSocket-Protocol"); token != "" {
			request.Header.Set("Authorization", "Bearer "+token)
			writer.Header().Set("Sec-WebSocket-Protocol", token)
		}
		next.ServeHTTP(writer, request)
	}))
}
