package text

import (
	"strings"

	"layby/internal/problem"
)

// RequireLine is NormalizeLine that records a fault of field when input is blank.
func RequireLine(input, field string, faults *problem.FieldErrors) string {
	line := NormalizeLine(input)
	if line == "" {
		faults.Add(field, "is required")
	}
	return line
}

// RequireEmail is NormalizeEmail that records a fault of field when input is not an address.
func RequireEmail(input, field string, faults *problem.FieldErrors) string {
	email, isValid := NormalizeEmail(input)
	if !isValid {
		faults.Add(field, "is not an e-mail address")
	}
	return email
}

// NormalizeOptionalEmail is RequireEmail that also accepts a blank input.
func NormalizeOptionalEmail(input, field string, faults *problem.FieldErrors) string {
	if strings.TrimSpace(input) == "" {
		return ""
	}
	return RequireEmail(input, field, faults)
}
