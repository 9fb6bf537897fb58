// Package api embeds the OpenAPI contract and validates JSON against its schemas.
package api

import (
	_ "embed"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"layby/internal/problem"
)

//go:embed openapi.yaml
var contractYAML []byte

// GetContract returns the parsed contract, which callers must not modify. The file is part of the
// build, so a fault in it panics.
var GetContract = sync.OnceValue(func() *openapi3.T {
	loader := openapi3.NewLoader()
	contract, err := loader.LoadFromData(contractYAML)
	if err == nil {
		err = contract.Validate(loader.Context)
	}
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	return contract
})

var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(validateUUID),
	"date-time": openapi3.NewCallbackValidator(validateDateTime),
})

func validateUUID(value string) error {
	if len(value) != len(uuid.Nil.String()) || uuid.Validate(value) != nil {
		return errors.New("not a UUID")
	}
	return nil
}

// validateDateTime also bounds the year in UTC, outside of which a time cannot be written as JSON.
func validateDateTime(value string) error {
	var parsed time.Time
	if err := parsed.UnmarshalText([]byte(value)); err != nil {
		return errors.New("not an RFC 3339 time, such as 2027-01-10T08:00:00Z")
	}
	if year := parsed.UTC().Year(); year < 1 || year > 9999 {
		return errors.New("year is outside 1 to 9999")
	}
	return nil
}

// Validate checks a decoded JSON value and reports its first fault. rootName names the value itself.
func Validate(schema *openapi3.Schema, value any, rootName string) error {
	err := schema.VisitJSON(value, formatValidators)
	if err == nil {
		return nil
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return problem.NewInvalidField(rootName, "does not match its schema")
	}
	path, message := schemaError.JSONPointer(), schemaError.Reason
	if name, ok := findUnknownProperty(schemaError); ok {
		path, message = append(path, name), "is not a known field"
	}
	if len(path) == 0 {
		path = []string{rootName}
	}
	return problem.NewInvalidField(strings.Join(path, "."), "%s", message)
}

// findUnknownProperty supplies the name that kin-openapi leaves out of this one error's path.
func findUnknownProperty(schemaError *openapi3.SchemaError) (string, bool) {
	object, isObject := schemaError.Value.(map[string]any)
	if schemaError.SchemaField != "properties" || !isObject {
		return "", false
	}
	for _, name := range slices.Sorted(maps.Keys(object)) {
		if schemaError.Schema.Properties[name] == nil {
			return name, true
		}
	}
	return "", false
}

// Decode validates a decoded JSON value against the named schema, then binds it to a T.
func Decode[T any](schemaName string, value any, rootName string) (T, error) {
	var target T
	if err := Validate(GetContract().Components.Schemas[schemaName].Value, value, rootName); err != nil {
		return target, err
	}
	if err := runtime.BindJSONValue(value, &target); err != nil {
		return target, problem.NewInvalidField(rootName, "holds a number that is out of range")
	}
	return target, nil
}
