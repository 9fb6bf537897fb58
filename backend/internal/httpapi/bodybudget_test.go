package httpapi

import (
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/company"
)

func newAnonymousReservation(t *testing.T, budget *bodyBudget, addressIndex int) *bodyReservation {
	c, _ := gin.CreateTestContext(httptest.NewRecorder())
	c.Request = httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/", nil)
	c.Request.RemoteAddr = "192.0.2." + strconv.Itoa(addressIndex) + ":1234"
	return &bodyReservation{budget: budget, request: c}
}

func newUserReservation(t *testing.T, budget *bodyBudget, companyID uuid.UUID) *bodyReservation {
	reservation := newAnonymousReservation(t, budget, 1)
	reservation.request.Set(callerKey, caller{companyID: companyID, account: &company.Account{User: company.User{ID: uuid.New()}}})
	return reservation
}

func TestCompanyCannotExceedItsShare(t *testing.T) {
	budget, companyID := newBodyBudget(), uuid.New()
	for range maxCompanyBodyMemory / maxCallerBodyMemory {
		require.NoError(t, newUserReservation(t, budget, companyID).grow(maxCallerBodyMemory))
	}

	assert.ErrorContains(t, newUserReservation(t, budget, companyID).grow(maxExemptBodyMemory+1), "per company")
	assert.NoError(t, newUserReservation(t, budget, uuid.New()).grow(maxCallerBodyMemory))
}

func TestAnonymousCallersShareOneCompanyLimit(t *testing.T) {
	budget := newBodyBudget()
	for index := range maxCompanyBodyMemory / maxCallerBodyMemory {
		require.NoError(t, newAnonymousReservation(t, budget, index).grow(maxCallerBodyMemory))
	}

	assert.ErrorContains(t, newAnonymousReservation(t, budget, 200).grow(maxExemptBodyMemory+1), "per company")
	assert.NoError(t, newUserReservation(t, budget, uuid.New()).grow(maxCallerBodyMemory))
}

func TestCompaniesCannotExceedTheInstanceLimit(t *testing.T) {
	budget := newBodyBudget()
	for range maxInstanceBodyMemory / maxCallerBodyMemory {
		require.NoError(t, newUserReservation(t, budget, uuid.New()).grow(maxCallerBodyMemory))
	}

	assert.ErrorContains(t, newUserReservation(t, budget, uuid.New()).grow(maxExemptBodyMemory+1), "per instance")
}

func TestReleaseAfterARefusalEmptiesTheBudget(t *testing.T) {
	budget := newBodyBudget()
	reservation := newUserReservation(t, budget, uuid.New())
	require.NoError(t, reservation.grow(maxCallerBodyMemory))
	require.Error(t, reservation.grow(1))

	reservation.release()
	reservation.release()

	assert.Empty(t, budget.reservedBytes)
}
