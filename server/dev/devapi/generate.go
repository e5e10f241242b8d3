// Package devapi holds the contract of the /dev endpoints, and the types, server interface and client
// generated from it.
package devapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
