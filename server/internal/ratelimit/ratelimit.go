// Package ratelimit counts requests in the memory of one server instance, so that sign-in does not
// depend on Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"treadle/server/internal/apperror"
)

// Rule allows Count requests a key in each Interval. Name separates rules with equal figures.
type Rule struct {
	Name     string
	Count    uint64
	Interval time.Duration
}

// Limiter enforces rules. It is safe for concurrent use.
type Limiter struct {
	factor uint64
	mutex  sync.Mutex
	stores map[Rule]limiter.Store
}

// New returns a Limiter that multiplies the Count of every rule by factor.
func New(factor uint64) *Limiter {
	return &Limiter{factor: factor, stores: map[Rule]limiter.Store{}}
}

// Take counts one request by key, and returns a RateLimited error if it exceeds rule.
func (l *Limiter) Take(ctx context.Context, rule Rule, key string) error {
	store, err := l.getStore(rule)
	if err != nil {
		return err
	}
	// Hashing bounds the memory that a client-supplied key occupies.
	keyHash := sha256.Sum256([]byte(key))
	_, _, resetUnixNano, isAllowed, err := store.Take(ctx, string(keyHash[:]))
	if err != nil || isAllowed {
		return err
	}
	return &apperror.Error{
		Code:       apperror.RateLimited,
		Message:    "Too many attempts. Please try again later.",
		RetryAfter: max(time.Until(time.Unix(0, int64(resetUnixNano))), time.Second), //nolint:gosec // A Unix time fits int64.
	}
}

// Close stops the goroutines that remove expired counters.
func (l *Limiter) Close() error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	var err error
	for _, store := range l.stores {
		err = errors.Join(err, store.Close(context.Background()))
	}
	return err
}

func (l *Limiter) getStore(rule Rule) (limiter.Store, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if store, exists := l.stores[rule]; exists {
		return store, nil
	}
	store, err := memorystore.New(&memorystore.Config{
		Tokens:        rule.Count * l.factor,
		Interval:      rule.Interval,
		SweepInterval: rule.Interval,
		SweepMinTTL:   2 * rule.Interval,
	})
	if err != nil {
		return nil, fmt.Errorf("create the store of rule %s: %w", rule.Name, err)
	}
	l.stores[rule] = store
	return store, nil
}
