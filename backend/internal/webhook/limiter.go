package webhook

import (
	"errors"
	"sync"

	"github.com/google/uuid"
)

// MaxConcurrentRequests is per company and instance. It is far below JobConcurrency, so that slow
// endpoints leave goroutines for the other companies.
const MaxConcurrentRequests = 6

var (
	errEndpointBusy    = errors.New("endpoint has MaxConcurrentRequests requests in flight")
	errEndpointStalled = errors.New("endpoint timed out and has a request in flight")
)

// requestLimiter counts each company's requests in flight. An endpoint is stalled while its last
// request has timed out, and then gets one request at a time.
type requestLimiter struct {
	mutex         sync.Mutex
	requestCounts map[uuid.UUID]int
	isStalled     map[uuid.UUID]bool
}

func newRequestLimiter() *requestLimiter {
	return &requestLimiter{requestCounts: map[uuid.UUID]int{}, isStalled: map[uuid.UUID]bool{}}
}

// tryAcquire does not block. After a nil result the caller must call release.
func (l *requestLimiter) tryAcquire(companyID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	switch requestCount := l.requestCounts[companyID]; {
	case l.isStalled[companyID] && requestCount > 0:
		return errEndpointStalled
	case requestCount == MaxConcurrentRequests:
		return errEndpointBusy
	}
	l.requestCounts[companyID]++
	return nil
}

func (l *requestLimiter) release(companyID uuid.UUID, hasTimedOut bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.requestCounts[companyID]--
	if l.requestCounts[companyID] == 0 {
		delete(l.requestCounts, companyID)
	}
	if hasTimedOut {
		l.isStalled[companyID] = true
	} else {
		delete(l.isStalled, companyID)
	}
}
