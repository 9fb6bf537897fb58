package httpapi

import (
	"io"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"layby/internal/problem"
)

// The memory that JSON bodies may hold at once. A body at both of its limits fits one caller's share.
const (
	maxCallerBodyMemory   = 64 << 20
	maxCompanyBodyMemory  = 192 << 20
	maxInstanceBodyMemory = 512 << 20
	// An ordinary body costs about as much as its connection, and is neither counted nor refused.
	maxExemptBodyMemory = 64 << 10
)

// Estimates of what a body allocates, in bytes: while it arrives, and then from decoding to storing.
const (
	memoryPerReceivedByte = 2
	memoryPerDecodedByte  = 6
	memoryPerDecodedValue = 450
)

const bodyReservationKey = "httpapi.bodyReservation"

// budgetShare is a part of the budget with its own limit.
type budgetShare struct {
	scope    string
	ownerID  string
	maxBytes int
}

// bodyBudget bounds the memory of the JSON bodies that an instance is receiving or handling.
type bodyBudget struct {
	mutex         sync.Mutex
	reservedBytes map[budgetShare]int
}

func newBodyBudget() *bodyBudget {
	return &bodyBudget{reservedBytes: map[budgetShare]int{}}
}

// reserve adds byteCount to every share, or to none if one would exceed its limit. It does not
// wait, because a waiting request would keep the part of its body that it has.
func (b *bodyBudget) reserve(shares []budgetShare, byteCount int) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, share := range shares {
		if b.reservedBytes[share]+byteCount > share.maxBytes {
			return problem.New(problem.ServiceUnavailable,
				"concurrent request bodies exceed the memory limit of %d bytes per %s", share.maxBytes, share.scope)
		}
	}
	for _, share := range shares {
		b.reservedBytes[share] += byteCount
	}
	return nil
}

func (b *bodyBudget) release(shares []budgetShare, byteCount int) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, share := range shares {
		b.reservedBytes[share] -= byteCount
		if b.reservedBytes[share] == 0 {
			delete(b.reservedBytes, share)
		}
	}
}

// listBudgetShares counts callers without a credential by IP address, and together as one company.
func listBudgetShares(c *gin.Context) []budgetShare {
	callerID, companyID := c.ClientIP(), uuid.Nil
	if _, isAuthenticated := c.Get(callerKey); isAuthenticated {
		caller := getCaller(c)
		callerID, companyID = caller.companyID.String(), caller.companyID
		if caller.account != nil {
			callerID = caller.account.User.ID.String()
		}
	}
	return []budgetShare{
		{scope: "caller", ownerID: callerID, maxBytes: maxCallerBodyMemory},
		{scope: "company", ownerID: companyID.String(), maxBytes: maxCompanyBodyMemory},
		{scope: "instance", maxBytes: maxInstanceBodyMemory},
	}
}

// bodyReservation is one request's part of the budget.
type bodyReservation struct {
	budget         *bodyBudget
	request        *gin.Context
	estimatedBytes int
	reservedBytes  int
}

// grow adds byteCount to the estimate, and reserves all of an estimate above maxExemptBodyMemory.
func (r *bodyReservation) grow(byteCount int) error {
	r.estimatedBytes += byteCount
	if r.estimatedBytes <= maxExemptBodyMemory {
		return nil
	}
	if err := r.budget.reserve(listBudgetShares(r.request), r.estimatedBytes-r.reservedBytes); err != nil {
		return err
	}
	r.reservedBytes = r.estimatedBytes
	return nil
}

// release is idempotent.
func (r *bodyReservation) release() {
	if r.reservedBytes > 0 {
		r.budget.release(listBudgetShares(r.request), r.reservedBytes)
		r.reservedBytes = 0
	}
}

// reservingReader reserves memory as bytes arrive, so a slow sender holds none for what it has not sent.
type reservingReader struct {
	body        io.Reader
	reservation *bodyReservation
}

func (r reservingReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.body.Read(buffer)
	if refusal := r.reservation.grow(byteCount * memoryPerReceivedByte); refusal != nil {
		return 0, refusal
	}
	return byteCount, err
}

// attachReservation gives each request an empty reservation, and releases it whatever the outcome.
func (b *bodyBudget) attachReservation(c *gin.Context) {
	reservation := &bodyReservation{budget: b, request: c}
	defer reservation.release()
	c.Set(bodyReservationKey, reservation)
	c.Next()
}

func getBodyReservation(c *gin.Context) *bodyReservation {
	return c.MustGet(bodyReservationKey).(*bodyReservation)
}

// releaseBodyBeforeResponse keeps a client that reads its response slowly from holding the budget.
func releaseBodyBeforeResponse(handler StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		response, err := handler(c, request)
		if _, isJSON := c.Request.Body.(validatedBody); isJSON {
			c.Request.Body = http.NoBody
			getBodyReservation(c).release()
		}
		return response, err
	}
}
