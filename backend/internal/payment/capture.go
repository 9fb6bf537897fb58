package payment

import (
	"context"
	"time"

	"layby/internal/cardterminal"
	"layby/internal/mission"
	"layby/internal/worker"
)

const (
	captureJobKind = "card.capture"
	// A waiting attempt costs goroutines and a socket. 100,000 technicians start at most 45 a second,
	// so waits of the full 150 s keep 1,350 open on each of five instances.
	captureConcurrency = 2048
)

// Ages of an attempt, and the intervals of its status queries.
const (
	// Later than this, nobody is waiting at the terminal any more.
	maxSendAge = time.Minute
	// Until then, NotFound may only mean that the query overtook the request.
	maxNotFoundAge = 30 * time.Second
	maxCheckingAge = 5 * time.Minute
	// A ServiceID identifies its request for this long.
	maxQueryAge = 48 * time.Hour

	checkingInterval = time.Second
	unknownInterval  = time.Minute
)

var finalStatesByStatus = map[cardterminal.Status]mission.AttemptState{
	cardterminal.Approved:  mission.AttemptApproved,
	cardterminal.Declined:  mission.AttemptDeclined,
	cardterminal.Cancelled: mission.AttemptCancelled,
}

// runCapture sends an attempt if no run has claimed it, and then queries it until it is resolved.
func (c *Cards) runCapture(ctx context.Context, job worker.Attempt) error {
	var key attemptKey
	if err := job.DecodePayload(&key); err != nil {
		return err
	}
	current, err := c.getAttempt(ctx, key)
	if err != nil || !current.state.IsUnresolved() {
		return err
	}
	isUnsent, err := c.claimAttempt(ctx, key)
	if err != nil {
		return err
	}
	if isUnsent {
		if !c.canReachTerminal(current) || c.getAge(current) > maxSendAge {
			return c.recordWithdrawal(ctx, current)
		}
		outcome, err := c.terminal.Pay(ctx, current.request)
		if err != nil {
			c.logger.Warn("card payment call failed", "attemptId", current.ID, "error", err)
		}
		if state, isFinal := finalStatesByStatus[outcome.Status]; isFinal {
			// An answer that arrives during shutdown is still stored.
			return c.recordState(context.WithoutCancel(ctx), current, state, outcome)
		}
	}
	return c.queryOutcome(ctx, current)
}

// queryOutcome never concludes from silence that the card was not charged. It hands such an attempt
// to an administrator and keeps asking, in case the terminal answers first.
func (c *Cards) queryOutcome(ctx context.Context, current attempt) error {
	if !c.canReachTerminal(current) || c.getAge(current) > maxQueryAge {
		return c.recordState(ctx, current, mission.AttemptUnknown, cardterminal.Outcome{})
	}
	outcome, queryErr := c.terminal.QueryStatus(ctx, current.request)
	if state, isFinal := finalStatesByStatus[outcome.Status]; isFinal {
		return c.recordState(ctx, current, state, outcome)
	}

	state, interval := mission.AttemptChecking, checkingInterval
	age := c.getAge(current)
	if current.state == mission.AttemptUnknown || outcome.Status == cardterminal.Mismatched || age >= maxCheckingAge ||
		(outcome.Status == cardterminal.NotFound && age >= maxNotFoundAge) {
		state, interval = mission.AttemptUnknown, unknownInterval
	}
	if err := c.recordState(ctx, current, state, outcome); err != nil {
		return err
	}
	return worker.RetryAfter(interval, queryErr)
}

func (c *Cards) getAge(current attempt) time.Duration {
	return c.now().Sub(current.request.CreatedAt)
}
