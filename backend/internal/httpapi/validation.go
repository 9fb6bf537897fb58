package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"layby/api"
	"layby/internal/problem"
	"layby/internal/text"
)

const (
	maxJSONBodyBytes = 2 << 20
	// Decoding JSON can take 45 times its size in memory, so an unknown caller gets far less.
	maxAnonymousBodyBytes = 16 << 10
	// The largest file and its text parts. Each upload handler enforces its own file's limit.
	maxMultipartBodyBytes = 16 << 20
)

const byteOrderMark = "\uFEFF"

func validateParameters(c *gin.Context, route *routers.Route) error {
	for _, parameters := range []openapi3.Parameters{route.PathItem.Parameters, route.Operation.Parameters} {
		for _, reference := range parameters {
			if err := validateParameter(c, route, reference.Value); err != nil {
				return err
			}
		}
	}
	return nil
}

func validateParameter(c *gin.Context, route *routers.Route, parameter *openapi3.Parameter) error {
	if parameter.In == openapi3.ParameterInPath {
		value := c.Param(parameter.Name)
		if value != text.Clean(value) {
			return problem.NewInvalidField(parameter.Name, "holds invalid characters")
		}
		return api.Validate(parameter.Schema.Value, value, parameter.Name)
	}

	input := &openapi3filter.RequestValidationInput{
		Request: c.Request, Route: route, Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	err := openapi3filter.ValidateParameter(c, input, parameter)
	if err == nil {
		return nil
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return problem.NewInvalidField(parameter.Name, "%s", schemaError.Reason)
	}
	return problem.NewInvalidField(parameter.Name, "is missing or malformed")
}

// validateBody limits every body, and cleans and validates a JSON one. An upload is left to stream.
func validateBody(c *gin.Context, route *routers.Route) error {
	if route.Operation.RequestBody == nil {
		return nil
	}
	jsonContent := route.Operation.RequestBody.Value.Content["application/json"]
	if jsonContent == nil {
		return limitBody(c, maxMultipartBodyBytes)
	}
	maxBytes := int64(maxJSONBodyBytes)
	if len(getSecurityRequirements(route)) == 0 {
		maxBytes = maxAnonymousBodyBytes
	}
	if err := limitBody(c, maxBytes); err != nil {
		return err
	}
	reservation := getBodyReservation(c)
	document, err := readBody(c, reservation)
	if err != nil {
		return err
	}

	// A platform is told of input that would be dropped. A phone's queued work is never refused for it.
	isStrict := hasScheme(getSecurityRequirements(route), "platformKey")
	if isStrict && !utf8.Valid(document) {
		return problem.NewInvalidField("body", "is not encoded in UTF-8")
	}
	document = text.CleanJSON(bytes.TrimPrefix(document, []byte(byteOrderMark)))
	value, err := decodeJSON(document, reservation)
	if err == nil && isStrict {
		err = api.RejectUnknownFields(jsonContent.Schema.Value, value)
	}
	if err != nil {
		return err
	}
	if err := api.Validate(jsonContent.Schema.Value, value, "body"); err != nil {
		return err
	}
	c.Request.Body = validatedBody{ReadCloser: io.NopCloser(bytes.NewReader(document)), value: value}
	return nil
}

func readBody(c *gin.Context, reservation *bodyReservation) ([]byte, error) {
	document, err := io.ReadAll(reservingReader{body: c.Request.Body, reservation: reservation})
	if refusal, isRefused := errors.AsType[*problem.Error](err); isRefused {
		reservation.release()
		drainBody(c)
		return nil, refusal
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, problem.New(problem.ServiceUnavailable, "the request body was interrupted")
	}
	return document, nil
}

func decodeJSON(document []byte, reservation *bodyReservation) (value any, err error) {
	valueCount := countJSONValues(document)
	if valueCount > maxJSONValueCount {
		return nil, problem.New(problem.PayloadTooLarge, "the request body exceeds the limit of %d JSON values", maxJSONValueCount)
	}
	if err := reservation.grow(len(document)*memoryPerDecodedByte + valueCount*memoryPerDecodedValue); err != nil {
		return nil, err
	}
	err = json.Unmarshal(document, &value)
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return nil, problem.NewInvalidField("body", "is not valid JSON: %v at byte %d", syntaxError, syntaxError.Offset)
	}
	if err != nil {
		return nil, problem.NewInvalidField("body", "holds a number that is out of range")
	}
	return value, nil
}

func limitBody(c *gin.Context, maxBytes int64) error {
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	return nil
}

// validatedBody makes the generated code bind the value that was validated. A second decode would
// match names case-insensitively, and so accept fields that the schema never saw.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any {
	return b.value
}
