// Package api holds the OpenAPI contract and the types and server interface generated from it.
package api

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
