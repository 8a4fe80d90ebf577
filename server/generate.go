// Package oblo holds the code generation directives of the server. Each generator
// is pinned in a module of its own under tools/.
package oblo

//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/models.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/server.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate
