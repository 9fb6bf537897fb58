// Package webhook posts each mission change to the company's URL in the Standard Webhooks format.
package webhook

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"net/url"
	"os"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"layby/internal/worker"
)

// JobKind is the kind of the jobs that Sender.Deliver handles.
const JobKind = "webhook.deliver"

// JobConcurrency is the number of requests that an instance can have in flight, for all companies.
const JobConcurrency = 1024

const (
	requestTimeout   = 15 * time.Second
	maxResponseBytes = 64 << 10
	maxRetryAfter    = 24 * time.Hour
	maxPostponement  = 5 * time.Minute
	// maxStalledAge is later than the last retry of a message whose attempts all fail at once.
	maxStalledAge = 4 * 24 * time.Hour
)

// retryDelays follow the failed attempts in order, and span about three days.
var retryDelays = []time.Duration{
	5 * time.Second, 30 * time.Second, 5 * time.Minute, 30 * time.Minute,
	2 * time.Hour, 5 * time.Hour, 10 * time.Hour, 14 * time.Hour, 20 * time.Hour, 24 * time.Hour,
}

type endpoint struct {
	url    string
	secret string
}

// Sender delivers webhook jobs.
type Sender struct {
	pool       *pgxpool.Pool
	httpClient *http.Client
	limiter    *requestLimiter
}

// NewSender returns a sender that follows no redirect. It accepts private addresses, because
// only the operator sets a webhook URL.
func NewSender(pool *pgxpool.Pool) *Sender {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = MaxConcurrentRequests
	return &Sender{pool: pool, limiter: newRequestLimiter(), httpClient: &http.Client{
		Transport:     transport,
		Timeout:       requestTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// Deliver is the worker.Handler of JobKind. Each attempt uses the company's current URL and secret.
func (s *Sender) Deliver(ctx context.Context, attempt worker.Attempt) error {
	var payload jobPayload
	if err := attempt.DecodePayload(&payload); err != nil {
		return err
	}
	var target endpoint
	err := s.pool.QueryRow(ctx,
		`SELECT webhook_url, webhook_secret FROM companies WHERE id = $1 AND webhook_url IS NOT NULL`,
		payload.CompanyID).Scan(&target.url, &target.secret)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read webhook endpoint of company %s: %w", payload.CompanyID, err)
	}
	body, err := payload.encodeBody()
	if err != nil {
		return worker.Discard(err)
	}

	switch err := s.limiter.tryAcquire(payload.CompanyID); {
	case errors.Is(err, errEndpointStalled):
		return postponeStalledMessage(attempt, payload.CompanyID)
	case err != nil:
		return postponeMessage(attempt)
	}
	status, header, err := s.postMessage(ctx, target, "msg_"+attempt.JobID.String(), body)
	s.limiter.release(payload.CompanyID, os.IsTimeout(err))
	switch {
	case err != nil:
		return scheduleRetry(attempt, 0, fmt.Errorf("webhook of company %s: %w", payload.CompanyID, err))
	case status >= 200 && status < 300:
		return nil
	case status == http.StatusGone:
		return s.disableEndpoint(ctx, payload.CompanyID, target)
	default:
		cause := fmt.Errorf("webhook of company %s: endpoint returned status %d", payload.CompanyID, status)
		return scheduleRetry(attempt, parseRetryAfter(header.Get("Retry-After")), cause)
	}
}

func (s *Sender) postMessage(ctx context.Context, target endpoint, messageID string, body []byte) (int, http.Header, error) {
	signer, err := standardwebhooks.NewWebhook(target.secret)
	if err != nil {
		return 0, nil, fmt.Errorf("decode secret: %w", err)
	}
	sentAt := time.Now()
	signature, err := signer.Sign(messageID, sentAt, body)
	if err != nil {
		return 0, nil, fmt.Errorf("sign message: %w", err)
	}

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, target.url, bytes.NewReader(body))
	if err != nil {
		return 0, nil, removeURL(err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("User-Agent", "Layby/1.0")
	request.Header.Set(standardwebhooks.HeaderWebhookID, messageID)
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(sentAt.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)

	response, err := s.httpClient.Do(request)
	if err != nil {
		return 0, nil, removeURL(err)
	}
	defer func() { _ = response.Body.Close() }()
	// A drained body lets the transport reuse the connection.
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes)
	return response.StatusCode, response.Header, nil
}

// disableEndpoint leaves a URL alone that the operator has replaced in the meantime.
func (s *Sender) disableEndpoint(ctx context.Context, companyID uuid.UUID, target endpoint) error {
	_, err := s.pool.Exec(ctx,
		`UPDATE companies SET webhook_url = NULL, webhook_secret = NULL WHERE id = $1 AND webhook_url = $2`,
		companyID, target.url)
	if err != nil {
		return fmt.Errorf("disable webhook endpoint of company %s: %w", companyID, err)
	}
	return worker.Discard(fmt.Errorf("webhook endpoint of company %s returned status 410 and is now disabled", companyID))
}

// scheduleRetry adds up to 10% of jitter, so that a backlog does not return at one instant.
func scheduleRetry(attempt worker.Attempt, minimumDelay time.Duration, cause error) error {
	if attempt.Number > len(retryDelays) {
		return worker.Discard(fmt.Errorf("no retry after %d attempts: %w", attempt.Number, cause))
	}
	delay := max(retryDelays[attempt.Number-1], minimumDelay)
	return worker.RetryAfter(delay+rand.N(delay/10), cause)
}

// postponeMessage waits longer as the message ages, so that the backlog of a slow endpoint costs few writes.
func postponeMessage(attempt worker.Attempt) error {
	maxDelay := min(max(time.Since(attempt.CreatedAt)/10, time.Second), maxPostponement)
	return worker.Postpone(rand.N(maxDelay))
}

// postponeStalledMessage backs off exponentially and has an end. A stalled endpoint takes four
// messages a minute, so its backlog would otherwise grow without limit and fill every sweep.
func postponeStalledMessage(attempt worker.Attempt, companyID uuid.UUID) error {
	age := time.Since(attempt.CreatedAt)
	if age > maxStalledAge {
		return worker.Discard(fmt.Errorf("webhook of company %s: endpoint is stalled and the message is older than %s", companyID, maxStalledAge))
	}
	return worker.Postpone(rand.N(min(max(age, requestTimeout), maxRetryAfter)))
}

// parseRetryAfter accepts seconds or an HTTP date, and returns 0 for any other value.
func parseRetryAfter(value string) time.Duration {
	if seconds, err := strconv.ParseInt(value, 10, 32); err == nil {
		return min(time.Duration(seconds)*time.Second, maxRetryAfter)
	}
	if date, err := http.ParseTime(value); err == nil {
		return min(time.Until(date), maxRetryAfter)
	}
	return 0
}

// removeURL keeps the endpoint's URL, which can hold a credential, out of the logs.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
