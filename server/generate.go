// Package kilopost holds the module's code generation directives: run `go generate ./...`.
package kilopost

//go:generate go tool -modfile=tools/generate/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/generate/go.mod sqlc generate
