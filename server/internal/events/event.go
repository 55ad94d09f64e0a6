// Package events sends invalidation events to WebSocket clients. Events travel through Redis, so
// that they reach the clients of every server instance.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"treadle/server/internal/outbox"
)

// PublishEventJob is handled by Publisher.PublishEncoded. Its subject is an encoded Event.
const PublishEventJob outbox.Kind = "publish_event"

// Type says what changed.
type Type string

// The types that openapi.yaml lists under LiveEventType.
const (
	Ready              Type = "ready"
	PostCreated        Type = "postCreated"
	PostChanged        Type = "postChanged"
	PostRemoved        Type = "postRemoved"
	RewardsChanged     Type = "rewardsChanged"
	RedemptionsChanged Type = "redemptionsChanged"
)

// TokensRevoked is never sent to a client. It makes the user's connections check their tokens.
const TokensRevoked Type = "tokensRevoked"

// Event is openapi.yaml's LiveEvent, plus its recipients.
type Event struct {
	Type     Type   `json:"type"`
	PostID   string `json:"postId,omitempty"`
	AuthorID string `json:"authorId,omitempty"`
	// UserID restricts the event to the connections of one user. Clients do not receive it.
	UserID string `json:"userId,omitempty"`
	// ExcludedUserID withholds the event from one user's connections. Clients do not receive it.
	ExcludedUserID string `json:"excludedUserId,omitempty"`
}

// Publisher sends events to the Hub of every instance.
type Publisher struct {
	Redis   redis.UniversalClient
	Channel string
	// Timeout bounds the time that an unresponsive Redis adds to a call of Publish.
	Timeout time.Duration
	Logger  *slog.Logger
}

// Publish sends event, whose change is already committed. A failure is only logged, because clients
// refetch after a Redis outage.
func (p *Publisher) Publish(ctx context.Context, event Event) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), p.Timeout)
	defer cancel()
	if err := p.PublishEncoded(ctx, event.encode()); err != nil {
		p.Logger.WarnContext(ctx, "event not published", "type", event.Type, "error", err)
	}
}

// PublishEncoded sends an event that AddToOutbox recorded.
func (p *Publisher) PublishEncoded(ctx context.Context, encodedEvent string) error {
	if err := p.Redis.Publish(ctx, p.Channel, encodedEvent).Err(); err != nil {
		return fmt.Errorf("publish to channel %s: %w", p.Channel, err)
	}
	return nil
}

// AddToOutbox has the worker publish event after tx commits. It serves callers without a Publisher.
func AddToOutbox(tx *gorm.DB, event Event) error {
	job := outbox.Job{Kind: PublishEventJob, SubjectID: event.encode()}
	if event.UserID != "" {
		job.UserID = &event.UserID
	}
	return outbox.Add(tx, job)
}

func (e Event) encode() string {
	encoded, _ := json.Marshal(e) // A struct of strings cannot fail to encode.
	return string(encoded)
}
