// Package problem defines the refusals that the API reports by code.
package problem

import (
	"errors"
	"fmt"
	"strings"
	"time"
)

// Code is the stable identifier of a refusal.
type Code string

// The values of the ErrorCode schema.
const (
	ValidationFailed          Code = "validation_failed"
	Unauthenticated           Code = "unauthenticated"
	InvalidCredentials        Code = "invalid_credentials"
	InvalidCode               Code = "invalid_code"
	Forbidden                 Code = "forbidden"
	ModuleDisabled            Code = "module_disabled"
	NotFound                  Code = "not_found"
	PayloadTooLarge           Code = "payload_too_large"
	RateLimited               Code = "rate_limited"
	InternalError             Code = "internal_error"
	ServiceUnavailable        Code = "service_unavailable"
	InvalidTransition         Code = "invalid_transition"
	StaleAssignment           Code = "stale_assignment"
	MissionClosed             Code = "mission_closed"
	FinishRequirementsMissing Code = "finish_requirements_missing"
	MediaLimitReached         Code = "media_limit_reached"
	SendLimitReached          Code = "send_limit_reached"
	UnsupportedFileType       Code = "unsupported_file_type"
	TargetUnavailable         Code = "target_unavailable"
	TransferPending           Code = "transfer_pending"
	TransferEnded             Code = "transfer_ended"
	SignatureMissing          Code = "signature_missing"
	PaymentReadOnly           Code = "payment_read_only"
	CardAttemptUnresolved     Code = "card_attempt_unresolved"
	CardTerminalMissing       Code = "card_terminal_missing"
	LastAdministrator         Code = "last_administrator"
	AlreadyInCompany          Code = "already_in_company"
	GeoNoResult               Code = "geo_no_result"
	GeoUnavailable            Code = "geo_unavailable"
)

// FieldError names an invalid field by its dotted path.
type FieldError struct {
	Field   string `json:"field"`
	Message string `json:"message"`
}

// Error is a refusal whose Detail and Fields are safe to show to the caller.
type Error struct {
	Code       Code
	Detail     string
	Fields     []FieldError
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Detail
}

// New returns a refusal with a formatted detail.
func New(code Code, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewRateLimited returns a refusal that becomes a 429 with a Retry-After header.
func NewRateLimited(retryAfter time.Duration, format string, arguments ...any) error {
	return &Error{Code: RateLimited, Detail: fmt.Sprintf(format, arguments...), RetryAfter: retryAfter}
}

// NewInvalidField returns a validation failure of one field.
func NewInvalidField(field, format string, arguments ...any) error {
	var fields FieldErrors
	fields.Add(field, format, arguments...)
	return fields.Err()
}

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code Code) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}

// FieldErrors collects the faults of one input.
type FieldErrors []FieldError

// Add records a fault. The message continues the field's name, as in "is required".
func (f *FieldErrors) Add(field, format string, arguments ...any) {
	*f = append(*f, FieldError{Field: field, Message: fmt.Sprintf(format, arguments...)})
}

// Err returns a validation failure, or nil when no fault was recorded.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	descriptions := make([]string, len(f))
	for index, fault := range f {
		descriptions[index] = fault.Field + ": " + fault.Message
	}
	return &Error{Code: ValidationFailed, Detail: strings.Join(descriptions, "; "), Fields: f}
}
