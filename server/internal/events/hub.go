package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/redis/go-redis/v9"
)

// queueCapacity is the number of unsent events at which a connection is closed as too slow.
const queueCapacity = 256

// Hub passes the events of one Redis channel to the connections of this instance.
type Hub struct {
	logger *slog.Logger
	// subscribe runs with the first connection, so that a worker process does not subscribe.
	subscribe func()
	// ctx is cancelled by Close.
	ctx     context.Context
	cancel  context.CancelFunc
	running sync.WaitGroup

	mutex         sync.Mutex
	hasSubscribed bool
	// userIDsByQueue maps the event queue of each connection to its user's ID.
	userIDsByQueue map[chan Event]string
}

// NewHub returns a hub for the events that publisher's channel carries.
func NewHub(publisher *Publisher) *Hub {
	hub := &Hub{logger: publisher.Logger, userIDsByQueue: map[chan Event]string{}}
	hub.ctx, hub.cancel = context.WithCancel(context.Background())
	hub.subscribe = sync.OnceFunc(func() {
		hub.running.Go(func() { hub.receiveEvents(publisher.Redis.Subscribe(hub.ctx, publisher.Channel)) })
	})
	return hub
}

// Close ends the subscription and every connection, and waits for them.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.cancel()
	h.mutex.Unlock()
	h.running.Wait()
}

// trackConnection adds to running, and returns false once Close has been called. http.Server does
// not wait for upgraded connections, so one can arrive during Close.
func (h *Hub) trackConnection() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	isOpen := h.ctx.Err() == nil
	if isOpen {
		h.running.Add(1)
	}
	return isOpen
}

// receiveEvents runs until Close. go-redis subscribes again after an outage, and each subscription
// sends Ready, because events may have been missed.
func (h *Hub) receiveEvents(subscription *redis.PubSub) {
	context.AfterFunc(h.ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		event := Event{Type: Ready}
		if message, isMessage := received.(*redis.Message); isMessage {
			if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
				h.logger.Error("malformed event", "channel", message.Channel, "error", err)
				continue
			}
		}
		h.dispatchEvent(event)
	}
}

// dispatchEvent never blocks. It closes a queue that is full.
func (h *Hub) dispatchEvent(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.hasSubscribed = true
	excludedUserID := event.ExcludedUserID
	event.ExcludedUserID = ""
	for queue, userID := range h.userIDsByQueue {
		if userID == excludedUserID || (event.UserID != "" && event.UserID != userID) {
			continue
		}
		select {
		case queue <- event:
		default:
			delete(h.userIDsByQueue, queue)
			close(queue)
		}
	}
}

// addQueue returns a queue whose first event is Ready.
func (h *Hub) addQueue(userID string) chan Event {
	h.subscribe()
	queue := make(chan Event, queueCapacity)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.userIDsByQueue[queue] = userID
	if h.hasSubscribed {
		queue <- Event{Type: Ready}
	}
	return queue
}

func (h *Hub) removeQueue(queue chan Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.userIDsByQueue, queue)
}
