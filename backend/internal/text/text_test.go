package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/internal/text"
)

func TestCleanJSON(t *testing.T) {
	cases := map[string]struct{ input, expected string }{
		"removes NUL":                       {`"a\u0000b"`, `"ab"`},
		"removes lone surrogates":           {`"a\uD83Db\ude97"`, `"ab"`},
		"removes invalid UTF-8":             {"\"a\xffb\"", `"ab"`},
		"keeps a surrogate pair":            {`"\ud83d\ude97"`, `"\ud83d\ude97"`},
		"keeps a backslash before u0000":    {`"C:\\u0000"`, `"C:\\u0000"`},
		"removes NUL following a backslash": {`"\\\u0000"`, `"\\"`},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, string(text.CleanJSON([]byte(testCase.input))), name)
	}
}

func TestNormalizeLineRemovesLineBreaks(t *testing.T) {
	assert.Equal(t, "Amelia Hart", text.NormalizeLine(" Amelia\r\n\u00a0Hart\t"))
}
