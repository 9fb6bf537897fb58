package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"layby/internal/postgres"
	"layby/internal/problem"
)

// statusByCode lists the exceptions. Any other code is a conflict with the record's state.
var statusByCode = map[problem.Code]int{
	problem.Unauthenticated:     http.StatusUnauthorized,
	problem.InvalidCredentials:  http.StatusUnauthorized,
	problem.Forbidden:           http.StatusForbidden,
	problem.ModuleDisabled:      http.StatusForbidden,
	problem.NotFound:            http.StatusNotFound,
	problem.GeoNoResult:         http.StatusNotFound,
	problem.PayloadTooLarge:     http.StatusRequestEntityTooLarge,
	problem.ValidationFailed:    http.StatusUnprocessableEntity,
	problem.InvalidCode:         http.StatusUnprocessableEntity,
	problem.UnsupportedFileType: http.StatusUnprocessableEntity,
	problem.RateLimited:         http.StatusTooManyRequests,
	problem.InternalError:       http.StatusInternalServerError,
	problem.ServiceUnavailable:  http.StatusServiceUnavailable,
	problem.GeoUnavailable:      http.StatusServiceUnavailable,
}

// writeProblem is the one place where an error becomes a response. The text of an unexpected error
// goes to the request's log line and never to the caller.
func writeProblem(c *gin.Context, err error) {
	refusal, isExpected := classifyError(err)
	if !isExpected {
		_ = c.Error(err)
	}
	c.Abort()
	if c.Writer.Written() {
		return
	}

	status, ok := statusByCode[refusal.Code]
	if !ok {
		status = http.StatusConflict
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if writeFailurePage(c, status) {
		return
	}
	document := Problem{Title: http.StatusText(status), Status: status, Code: refusal.Code, Detail: refusal.Detail}
	if len(refusal.Fields) > 0 {
		document.Errors = &refusal.Fields
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, document)
}

func classifyError(err error) (refusal *problem.Error, isExpected bool) {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal, true
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		detail := fmt.Sprintf("the request body exceeds the limit of %d bytes", tooLarge.Limit)
		return &problem.Error{Code: problem.PayloadTooLarge, Detail: detail}, true
	}
	if errors.Is(err, context.Canceled) {
		return &problem.Error{Code: problem.ServiceUnavailable, Detail: "the request was cancelled"}, true
	}
	if postgres.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return &problem.Error{Code: problem.ServiceUnavailable, Detail: "a dependency does not answer"}, false
	}
	return &problem.Error{Code: problem.InternalError, Detail: "the request failed unexpectedly"}, false
}
