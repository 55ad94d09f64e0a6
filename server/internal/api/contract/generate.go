// Package contract holds the types and handler interfaces generated from openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml
