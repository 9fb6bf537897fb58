// Package terminaltest runs a card terminal endpoint inside a test process. It declares nexo's
// messages apart from the client, so that a misspelt member fails a test.
package terminaltest

import (
	"cmp"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
)

// APIKey is the only key that the endpoint accepts.
const APIKey = "terminal-key"

// ProviderRef is the transaction ID of every payment.
const ProviderRef = "ab12.PSP0001"

type object = map[string]any

// Behavior is what the terminal does with a payment. The zero value approves it.
type Behavior struct {
	// ErrorCondition makes the payment fail.
	ErrorCondition string
	// AuthorizedAmount makes the approval partial.
	AuthorizedAmount json.Number
	// IsPending leaves the payment open until Complete or an abort.
	IsPending bool
	// IsAnswerLost closes the connection without a response.
	IsAnswerLost bool
	// IsRejected answers with a Reject notification, and processes the payment all the same.
	IsRejected bool
	// IsRecordLost makes status queries answer NotFound.
	IsRecordLost bool
}

// Request is a received payment request.
type Request struct {
	Path       string
	TerminalID string
	ServiceID  string
	Amount     json.Number
	Currency   string
}

type transaction struct {
	Request
	behavior Behavior
	response object
	done     chan struct{}
}

// Terminal is the endpoint.
type Terminal struct {
	*httptest.Server

	mutex        sync.Mutex
	behavior     Behavior
	transactions []*transaction
}

// New starts an endpoint that stops when the test ends.
func New(t testing.TB) *Terminal {
	terminal := &Terminal{}
	terminal.Server = httptest.NewServer(http.HandlerFunc(terminal.handleMessage))
	t.Cleanup(func() {
		terminal.CloseClientConnections()
		terminal.Close()
	})
	return terminal
}

// SetBehavior applies to later payments.
func (t *Terminal) SetBehavior(behavior Behavior) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.behavior = behavior
}

// Complete ends the pending payments. An empty errorCondition approves them.
func (t *Terminal) Complete(errorCondition string) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for _, payment := range t.transactions {
		payment.complete(errorCondition)
	}
}

// ListRequests returns every payment request that arrived.
func (t *Terminal) ListRequests() []Request {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	var requests []Request
	for _, payment := range t.transactions {
		requests = append(requests, payment.Request)
	}
	return requests
}

func (p *transaction) complete(errorCondition string) {
	if p.response != nil {
		return
	}
	p.response = object{"POIData": object{"POITransactionID": object{"TransactionID": ProviderRef}}}
	switch {
	case errorCondition != "":
		p.response["Response"] = object{"Result": "Failure", "ErrorCondition": errorCondition}
	case p.behavior.AuthorizedAmount != "":
		p.response["Response"] = object{"Result": "Partial"}
	default:
		p.response["Response"] = object{"Result": "Success"}
	}
	authorizedAmount := cmp.Or(p.behavior.AuthorizedAmount, p.Amount)
	p.response["PaymentResult"] = object{"AmountsResp": object{"Currency": p.Currency, "AuthorizedAmount": authorizedAmount}}
	close(p.done)
}

func getMember[T any](value any, path ...string) T {
	for _, name := range path {
		value = value.(object)[name]
	}
	return value.(T)
}

func (t *Terminal) handleMessage(w http.ResponseWriter, r *http.Request) {
	var envelope object
	decoder := json.NewDecoder(r.Body)
	decoder.UseNumber()
	if r.Header.Get("X-API-Key") != APIKey || decoder.Decode(&envelope) != nil {
		w.WriteHeader(http.StatusUnauthorized)
		return
	}
	message := getMember[object](envelope, "SaleToPOIRequest")
	response := object{"MessageHeader": message["MessageHeader"]}

	switch getMember[string](message, "MessageHeader", "MessageCategory") {
	case "Abort":
		t.abortPayment(getMember[string](message, "AbortRequest", "MessageReference", "ServiceID"))
		return
	case "TransactionStatus":
		serviceID := getMember[string](message, "TransactionStatusRequest", "MessageReference", "ServiceID")
		response["TransactionStatusResponse"] = t.buildStatus(serviceID)
	case "Payment":
		payment := t.startPayment(r.URL.EscapedPath(), message)
		if payment.behavior.IsAnswerLost {
			panic(http.ErrAbortHandler)
		}
		if payment.behavior.IsRejected {
			_ = json.NewEncoder(w).Encode(object{"SaleToPOIRequest": object{"EventNotification": object{"EventToNotify": "Reject"}}})
			return
		}
		select {
		case <-payment.done:
			response["PaymentResponse"] = payment.response
		case <-r.Context().Done():
			return
		}
	}
	_ = json.NewEncoder(w).Encode(object{"SaleToPOIResponse": response})
}

func (t *Terminal) startPayment(path string, message object) *transaction {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	amounts := getMember[object](message, "PaymentRequest", "PaymentTransaction", "AmountsReq")
	payment := &transaction{behavior: t.behavior, done: make(chan struct{}), Request: Request{
		Path:       path,
		TerminalID: getMember[string](message, "MessageHeader", "POIID"),
		ServiceID:  getMember[string](message, "MessageHeader", "ServiceID"),
		Amount:     getMember[json.Number](amounts, "RequestedAmount"),
		Currency:   getMember[string](amounts, "Currency"),
	}}
	t.transactions = append(t.transactions, payment)
	if !t.behavior.IsPending {
		payment.complete(t.behavior.ErrorCondition)
	}
	return payment
}

func (t *Terminal) abortPayment(serviceID string) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if payment := t.findPayment(serviceID); payment != nil {
		payment.complete("Aborted")
	}
}

func (t *Terminal) buildStatus(serviceID string) object {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	payment := t.findPayment(serviceID)
	switch {
	case payment == nil:
		return object{"Response": object{"Result": "Failure", "ErrorCondition": "NotFound"}}
	case payment.response == nil:
		return object{"Response": object{"Result": "Failure", "ErrorCondition": "InProgress"}}
	}
	return object{
		"Response":                object{"Result": "Success"},
		"RepeatedMessageResponse": object{"RepeatedResponseMessageBody": object{"PaymentResponse": payment.response}},
	}
}

func (t *Terminal) findPayment(serviceID string) *transaction {
	for _, payment := range t.transactions {
		if payment.ServiceID == serviceID && !payment.behavior.IsRecordLost {
			return payment
		}
	}
	return nil
}
