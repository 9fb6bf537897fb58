package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCountJSONValuesIgnoresTheContentOfStrings(t *testing.T) {
	for document, expected := range map[string]int{
		`{"a":[1,2],"b":{"c":3}}`: 5,
		`{"path":"M1,2 [{,"}`:     1,
		`["\",,,",1]`:             2,
		`["\\",1,2]`:              3,
		`"unterminated\`:          0,
	} {
		assert.Equal(t, expected, countJSONValues([]byte(document)), document)
	}
}
