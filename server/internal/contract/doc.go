// Package contract holds the types and the server interface that oapi-codegen generates from api/openapi.yaml.
package contract
