package cardterminal_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/bojanz/currency"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/cardterminal"
	"layby/internal/cardterminal/terminaltest"
)

func newPayment(t *testing.T, amountMinor int64, currencyCode string) cardterminal.Payment {
	amount, err := currency.NewAmountFromInt64(amountMinor, currencyCode)
	require.NoError(t, err)
	return cardterminal.Payment{TerminalID: "T100/1", ServiceID: cardterminal.NewServiceID(), Amount: amount}
}

func newClient(t *testing.T, url string) *cardterminal.Client {
	client, err := cardterminal.NewClient(url, terminaltest.APIKey)
	require.NoError(t, err)
	return client
}

func startEndpoint(t *testing.T, handler http.HandlerFunc) *cardterminal.Client {
	endpoint := httptest.NewServer(handler)
	t.Cleanup(endpoint.Close)
	return newClient(t, endpoint.URL)
}

func TestPaySendsMajorUnits(t *testing.T) {
	for currencyCode, expected := range map[string]json.Number{"GBP": "45.50", "JPY": "4550", "KWD": "4.550"} {
		terminal := terminaltest.New(t)

		_, err := newClient(t, terminal.URL).Pay(t.Context(), newPayment(t, 4550, currencyCode))

		require.NoError(t, err)
		assert.Equal(t, expected, terminal.ListRequests()[0].Amount)
	}
}

func TestPayEscapesTerminalIDInURL(t *testing.T) {
	terminal := terminaltest.New(t)

	_, err := newClient(t, terminal.URL+"/devices/{terminalId}/sync").Pay(t.Context(), newPayment(t, 100, "GBP"))

	require.NoError(t, err)
	assert.Equal(t, "/devices/T100%2F1/sync", terminal.ListRequests()[0].Path)
}

func TestPayClassifiesAnswer(t *testing.T) {
	cases := map[string]struct {
		behavior terminaltest.Behavior
		expected cardterminal.Status
	}{
		"approval":                {terminaltest.Behavior{}, cardterminal.Approved},
		"refusal":                 {terminaltest.Behavior{ErrorCondition: "Refusal"}, cardterminal.Declined},
		"unknown error condition": {terminaltest.Behavior{ErrorCondition: "SomethingNew"}, cardterminal.Declined},
		"cardholder cancellation": {terminaltest.Behavior{ErrorCondition: "Cancel"}, cardterminal.Cancelled},
		"partial approval":        {terminaltest.Behavior{AuthorizedAmount: "10.00"}, cardterminal.Mismatched},
		"lost answer":             {terminaltest.Behavior{IsAnswerLost: true}, cardterminal.NoAnswer},
		"Reject notification":     {terminaltest.Behavior{IsRejected: true}, cardterminal.NoAnswer},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			terminal := terminaltest.New(t)
			terminal.SetBehavior(testCase.behavior)

			outcome, err := newClient(t, terminal.URL).Pay(t.Context(), newPayment(t, 4550, "GBP"))

			assert.Equal(t, testCase.expected, outcome.Status)
			assert.Equal(t, testCase.expected == cardterminal.NoAnswer, err != nil)
			assert.Len(t, terminal.ListRequests(), 1)
		})
	}
}

func TestPayHasNoAnswerWhenTheWaitEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	client := startEndpoint(t, func(http.ResponseWriter, *http.Request) {
		cancel()
		<-t.Context().Done()
	})

	outcome, err := client.Pay(ctx, newPayment(t, 4550, "GBP"))

	require.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, cardterminal.NoAnswer, outcome.Status)
}

func TestPayIsDeclinedOnlyByStatusesThatProveNoDelivery(t *testing.T) {
	for status, expected := range map[int]cardterminal.Status{
		http.StatusUnauthorized:   cardterminal.Declined,
		http.StatusGatewayTimeout: cardterminal.NoAnswer,
		http.StatusOK:             cardterminal.NoAnswer,
	} {
		client := startEndpoint(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(status) })

		outcome, err := client.Pay(t.Context(), newPayment(t, 4550, "GBP"))

		require.Error(t, err)
		assert.Equal(t, expected, outcome.Status, "status %d", status)
	}
}

func TestPayFollowsRegionalRedirect(t *testing.T) {
	terminal := terminaltest.New(t)
	client := startEndpoint(t, func(w http.ResponseWriter, r *http.Request) {
		http.Redirect(w, r, terminal.URL, http.StatusPermanentRedirect)
	})

	outcome, err := client.Pay(t.Context(), newPayment(t, 4550, "GBP"))

	require.NoError(t, err)
	assert.Equal(t, cardterminal.Approved, outcome.Status)
}

func TestQueryStatusReturnsThePaymentsOwnFailure(t *testing.T) {
	terminal := terminaltest.New(t)
	terminal.SetBehavior(terminaltest.Behavior{ErrorCondition: "WrongPIN"})
	client, payment := newClient(t, terminal.URL), newPayment(t, 4550, "GBP")
	expected, err := client.Pay(t.Context(), payment)
	require.NoError(t, err)

	actual, err := client.QueryStatus(t.Context(), payment)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}
