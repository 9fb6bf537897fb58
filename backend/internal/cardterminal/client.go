// Package cardterminal talks to card terminals in Adyen's dialect of nexo Sale-to-POI 3.0.
package cardterminal

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/bojanz/currency"

	"layby/internal/text"
)

const (
	saleID              = "layby"
	terminalPlaceholder = "{terminalId}"
	serviceIDLength     = 10
	// A terminal gives up on the cardholder before this.
	paymentTimeout   = 150 * time.Second
	queryTimeout     = 10 * time.Second
	maxResponseBytes = 1 << 20
	maxRedirects     = 3
)

// errNotDelivered marks a failure that proves the terminal never received the request.
var errNotDelivered = errors.New("request was not delivered")

// Payment is one request to charge a card.
type Payment struct {
	TerminalID string
	// ServiceID comes from NewServiceID. It is no idempotency key: store it, and call Pay once.
	ServiceID string
	// TransactionID appears in the provider's reports.
	TransactionID string
	Amount        currency.Amount
	CreatedAt     time.Time
}

// NewServiceID returns a random nexo message reference.
func NewServiceID() string {
	return rand.Text()[:serviceIDLength]
}

// Client sends synchronous requests to a terminal endpoint.
type Client struct {
	urlTemplate string
	apiKey      string
	httpClient  *http.Client
}

// NewClient returns a client. urlTemplate may hold {terminalId}.
func NewClient(urlTemplate, apiKey string) (*Client, error) {
	if !text.IsHTTPURL(strings.ReplaceAll(urlTemplate, terminalPlaceholder, "terminal")) {
		return nil, errors.New("CARD_TERMINAL_URL is not an http or https URL")
	}
	// A request on an idle connection that the peer has just closed would have an unknown outcome.
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.DisableKeepAlives = true
	return &Client{urlTemplate: urlTemplate, apiKey: apiKey, httpClient: &http.Client{Transport: transport, CheckRedirect: checkRedirect}}, nil
}

// checkRedirect follows the provider's redirects between regions, which keep the method and scheme.
func checkRedirect(next *http.Request, previous []*http.Request) error {
	if len(previous) > maxRedirects || next.Method != http.MethodPost || next.URL.Scheme != previous[0].URL.Scheme {
		return http.ErrUseLastResponse
	}
	return nil
}

// Pay asks the terminal to charge a card and waits for the cardholder. With an error, the outcome is
// Declined if the request provably never arrived, and NoAnswer otherwise.
func (c *Client) Pay(ctx context.Context, payment Payment) (Outcome, error) {
	body := &paymentRequest{}
	body.SaleData.SaleTransactionID = transactionID{TransactionID: payment.TransactionID, TimeStamp: payment.CreatedAt}
	body.PaymentTransaction.AmountsReq.Currency = payment.Amount.CurrencyCode()
	body.PaymentTransaction.AmountsReq.RequestedAmount = json.Number(payment.Amount.Number())

	answer, err := c.exchange(ctx, paymentTimeout,
		request{MessageHeader: buildHeader("Payment", payment.ServiceID, payment), PaymentRequest: body})
	switch {
	case errors.Is(err, errNotDelivered):
		return Outcome{Status: Declined, ErrorCondition: "UnreachableHost"}, err
	case err != nil:
		return Outcome{}, err
	case answer.PaymentResponse == nil:
		return Outcome{}, errors.New("terminal response has no PaymentResponse")
	}
	return answer.PaymentResponse.toOutcome(payment), nil
}

// QueryStatus asks what became of a payment. With an error, the outcome is NoAnswer.
func (c *Client) QueryStatus(ctx context.Context, payment Payment) (Outcome, error) {
	answer, err := c.exchange(ctx, queryTimeout, request{
		MessageHeader:            buildHeader("TransactionStatus", NewServiceID(), payment),
		TransactionStatusRequest: &statusRequest{MessageReference: buildReference(payment)},
	})
	if err != nil {
		return Outcome{}, err
	}
	status := answer.TransactionStatusResponse
	if status == nil {
		return Outcome{}, errors.New("terminal response has no TransactionStatusResponse")
	}
	repeated := status.RepeatedMessageResponse
	isSamePayment := repeated.MessageHeader.ServiceID == "" || repeated.MessageHeader.ServiceID == payment.ServiceID
	switch {
	case status.Response.Result == "Success" && repeated.RepeatedResponseMessageBody.PaymentResponse != nil && isSamePayment:
		return repeated.RepeatedResponseMessageBody.PaymentResponse.toOutcome(payment), nil
	case status.Response.ErrorCondition == "InProgress":
		return Outcome{Status: InProgress}, nil
	case status.Response.ErrorCondition == "NotFound":
		return Outcome{Status: NotFound}, nil
	}
	return Outcome{}, fmt.Errorf("status query gave no result for the payment: Result %q, ErrorCondition %q",
		limitText(status.Response.Result), limitText(status.Response.ErrorCondition))
}

// Abort asks the terminal to stop a payment. Only the payment's own outcome says whether it did.
func (c *Client) Abort(ctx context.Context, payment Payment) error {
	_, err := c.post(ctx, queryTimeout, request{
		MessageHeader: buildHeader("Abort", NewServiceID(), payment),
		AbortRequest:  &abortRequest{AbortReason: "MerchantAbort", MessageReference: buildReference(payment)},
	})
	return err
}

func buildHeader(category, serviceID string, payment Payment) messageHeader {
	return messageHeader{
		ProtocolVersion: "3.0", MessageClass: "Service", MessageCategory: category, MessageType: "Request",
		ServiceID: serviceID, SaleID: saleID, POIID: payment.TerminalID,
	}
}

func buildReference(payment Payment) messageReference {
	return messageReference{MessageCategory: "Payment", SaleID: saleID, ServiceID: payment.ServiceID}
}

// exchange returns the response to message. A Reject is an error like any other, because it also
// reports timeouts after which the payment continues.
func (c *Client) exchange(ctx context.Context, timeout time.Duration, message request) (*response, error) {
	body, err := c.post(ctx, timeout, message)
	if err != nil {
		return nil, err
	}
	var envelope responseEnvelope
	if err := json.Unmarshal(body, &envelope); err != nil {
		return nil, fmt.Errorf("decode terminal response: %w", err)
	}
	answer := envelope.SaleToPOIResponse
	if answer == nil || answer.MessageHeader.ServiceID != message.MessageHeader.ServiceID {
		return nil, errors.New("terminal rejected the request or answered another one")
	}
	return answer, nil
}

func (c *Client) post(ctx context.Context, timeout time.Duration, message request) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	body, err := json.Marshal(requestEnvelope{SaleToPOIRequest: message})
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errNotDelivered, err)
	}
	endpoint := strings.ReplaceAll(c.urlTemplate, terminalPlaceholder, url.PathEscape(message.MessageHeader.POIID))
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errNotDelivered, err)
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("X-API-Key", c.apiKey)

	httpResponse, err := c.httpClient.Do(httpRequest)
	if networkError, ok := errors.AsType[*net.OpError](err); ok && networkError.Op == "dial" {
		return nil, fmt.Errorf("%w: %w", errNotDelivered, err)
	}
	if err != nil {
		return nil, fmt.Errorf("call terminal endpoint: %w", err)
	}
	defer httpResponse.Body.Close()

	switch httpResponse.StatusCode {
	case http.StatusOK:
		return io.ReadAll(io.LimitReader(httpResponse.Body, maxResponseBytes))
	case http.StatusUnauthorized, http.StatusForbidden:
		return nil, fmt.Errorf("%w: CARD_TERMINAL_API_KEY was refused with status %d", errNotDelivered, httpResponse.StatusCode)
	default:
		return nil, fmt.Errorf("terminal endpoint answered status %d", httpResponse.StatusCode)
	}
}
