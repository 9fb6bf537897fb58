package webhook

import (
	"sync"

	"github.com/google/uuid"
)

// MaxConcurrentRequests is per company and instance. It is well below the worker's concurrency, so
// that a slow endpoint leaves goroutines for the other companies.
const MaxConcurrentRequests = 6

// requestLimiter counts each company's requests in flight.
type requestLimiter struct {
	mutex         sync.Mutex
	requestCounts map[uuid.UUID]int
}

func newRequestLimiter() *requestLimiter {
	return &requestLimiter{requestCounts: map[uuid.UUID]int{}}
}

// tryAcquire does not block. After a true result the caller must call release.
func (l *requestLimiter) tryAcquire(companyID uuid.UUID) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.requestCounts[companyID] == MaxConcurrentRequests {
		return false
	}
	l.requestCounts[companyID]++
	return true
}

func (l *requestLimiter) release(companyID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.requestCounts[companyID]--
	if l.requestCounts[companyID] == 0 {
		delete(l.requestCounts, companyID)
	}
}
