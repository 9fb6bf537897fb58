// Package text normalises what people type.
package text

import (
	"bytes"
	"net/url"
	"regexp"
	"strings"
)

const maxEmailLength = 254

var (
	emailPattern = regexp.MustCompile("^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*" +
		`@([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$`)

	// The first group holds the escapes to keep: a surrogate pair, and an escaped backslash, which
	// must not be read as the start of another escape.
	jsonEscapePattern = regexp.MustCompile(
		`(\\u[dD][89abAB][[:xdigit:]]{2}\\u[dD][c-fC-F][[:xdigit:]]{2}|\\\\)|\\u0000|\\u[dD][89a-fA-F][[:xdigit:]]{2}`)
)

// NormalizeEmail trims and lower-cases one bare address, and reports whether it is valid.
func NormalizeEmail(input string) (string, bool) {
	email := strings.ToLower(strings.TrimSpace(input))
	return email, len(email) <= maxEmailLength && emailPattern.MatchString(email)
}

// NormalizeLine trims input and turns each run of white space, line breaks included, into one space.
func NormalizeLine(input string) string {
	return strings.Join(strings.Fields(input), " ")
}

// NormalizePlate returns a registration plate in upper case with single spaces.
func NormalizePlate(input string) string {
	return strings.ToUpper(NormalizeLine(input))
}

// IsHTTPURL reports whether input is an absolute http or https URL.
func IsHTTPURL(input string) bool {
	parsed, err := url.Parse(input)
	return err == nil && (parsed.Scheme == "https" || parsed.Scheme == "http") && parsed.Host != ""
}

// Clean removes what PostgreSQL refuses in text: NUL and invalid UTF-8.
func Clean(input string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(input, ""), "\x00", "")
}

// CleanJSON removes from a JSON document what PostgreSQL refuses: invalid UTF-8, and escapes of NUL
// or of a lone surrogate.
func CleanJSON(document []byte) []byte {
	document = bytes.ToValidUTF8(document, nil)
	if !bytes.Contains(document, []byte(`\u`)) {
		return document
	}
	return jsonEscapePattern.ReplaceAll(document, []byte("$1"))
}
