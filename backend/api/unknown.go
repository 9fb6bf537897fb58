package api

import (
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"layby/internal/problem"
)

// RejectUnknownFields names each property of value and of its nested objects that schema does not define.
func RejectUnknownFields(schema *openapi3.Schema, value any) error {
	var fields problem.FieldErrors
	collectUnknownFields(schema, value, "", &fields)
	return fields.Err()
}

// maxUnknownFieldCount bounds the size of the refusal.
const maxUnknownFieldCount = 20

func collectUnknownFields(schema *openapi3.Schema, value any, pathPrefix string, fields *problem.FieldErrors) {
	object, _ := value.(map[string]any)
	for _, name := range slices.Sorted(maps.Keys(object)) {
		if property := schema.Properties[name]; property != nil {
			collectUnknownFields(property.Value, object[name], pathPrefix+name+".", fields)
		} else if len(*fields) < maxUnknownFieldCount {
			fields.Add(pathPrefix+name, "is not a known field")
		}
	}
}
