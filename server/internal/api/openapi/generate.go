// Package openapi holds the types, the handler interface and the routes generated from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml
