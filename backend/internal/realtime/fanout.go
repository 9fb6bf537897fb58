package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// Pub/sub ignores the Redis database number, so a channel is named by its company ID.
	channelPrefix      = "layby:company:"
	maxQueuedEnvelopes = 8192
	maxPipelineLength  = 256
	// The pause after a publish lets a busy instance send many envelopes per round trip.
	publishInterval = 5 * time.Millisecond
	redisTimeout    = 2 * time.Second
)

// envelope is an event or a disconnect request on its way to other instances.
type envelope struct {
	InstanceID   uuid.UUID `json:"instanceId"`
	Audience     Audience  `json:"audience"`
	EventType    EventType `json:"eventType,omitempty"`
	MissionID    uuid.UUID `json:"missionId,omitzero"`
	IsDisconnect bool      `json:"isDisconnect,omitempty"`
}

// fanOut exchanges envelopes with the other instances. No request waits for Redis: envelopes are
// queued, and dropped when Redis is unreachable.
type fanOut struct {
	instanceID   uuid.UUID
	client       *redis.Client
	logger       *slog.Logger
	subscription *redis.PubSub
	outbox       chan envelope
	stopped      chan struct{}
	stopOnce     sync.Once
	goroutines   sync.WaitGroup
}

// startFanOut calls onEnvelope for each envelope of another instance, and onResubscribe when the
// subscription is restored after a period in which envelopes were missed.
func startFanOut(client *redis.Client, logger *slog.Logger, onEnvelope func(envelope), onResubscribe func()) *fanOut {
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()

	f := &fanOut{
		instanceID:   uuid.New(),
		client:       client,
		logger:       logger,
		subscription: client.PSubscribe(ctx, channelPrefix+"*"),
		outbox:       make(chan envelope, maxQueuedEnvelopes),
		stopped:      make(chan struct{}),
	}
	// Consuming the first confirmation makes every later one a resubscription.
	if _, err := f.subscription.ReceiveTimeout(ctx, redisTimeout); err != nil {
		logger.Warn("Redis subscription failed; retrying in the background", "error", err)
	}
	messages := f.subscription.ChannelWithSubscriptions()
	f.goroutines.Go(func() { f.receiveEnvelopes(messages, onEnvelope, onResubscribe) })
	f.goroutines.Go(f.publishEnvelopes)
	return f
}

func (f *fanOut) publish(message envelope) {
	message.InstanceID = f.instanceID
	select {
	case f.outbox <- message:
	default:
	}
}

func (f *fanOut) stop() {
	f.stopOnce.Do(func() {
		close(f.stopped)
		_ = f.subscription.Close()
	})
	f.goroutines.Wait()
}

func (f *fanOut) receiveEnvelopes(messages <-chan any, onEnvelope func(envelope), onResubscribe func()) {
	for received := range messages {
		switch received := received.(type) {
		case *redis.Subscription:
			f.logger.Info("Redis subscription restored")
			onResubscribe()
		case *redis.Message:
			var message envelope
			if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
				f.logger.Warn("ignoring an invalid fan-out message", "channel", received.Channel)
			} else if message.InstanceID != f.instanceID {
				onEnvelope(message)
			}
		}
	}
}

func (f *fanOut) publishEnvelopes() {
	isFailing := false
	for {
		select {
		case first := <-f.outbox:
			err := f.publishPipeline(first)
			if err != nil && !isFailing {
				f.logger.Warn("Redis publish failed; other instances miss events until it recovers", "error", err)
			}
			isFailing = err != nil
			if len(f.outbox) < maxPipelineLength {
				time.Sleep(publishInterval)
			}
		case <-f.stopped:
			for len(f.outbox) > 0 {
				if f.publishPipeline(<-f.outbox) != nil {
					break
				}
			}
			return
		}
	}
}

// publishPipeline sends first and the envelopes queued behind it in one round trip.
func (f *fanOut) publishPipeline(first envelope) error {
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()

	messages := []envelope{first}
	for len(f.outbox) > 0 && len(messages) < maxPipelineLength {
		messages = append(messages, <-f.outbox)
	}
	pipeline := f.client.Pipeline()
	for _, message := range messages {
		payload, err := json.Marshal(message)
		if err != nil {
			return err
		}
		pipeline.Publish(ctx, channelPrefix+message.Audience.CompanyID.String(), payload)
	}
	_, err := pipeline.Exec(ctx)
	return err
}
