package events

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAFullQueueIsClosedWithoutBlockingOtherConnections(t *testing.T) {
	fullQueue, otherQueue := make(chan Event), make(chan Event, 1)
	hub := &Hub{userIDs: map[chan Event]string{fullQueue: "slow user", otherQueue: "other user"}}

	hub.dispatchEvent(Event{Type: RewardsChanged})

	_, isOpen := <-fullQueue
	assert.False(t, isOpen)
	assert.Equal(t, Event{Type: RewardsChanged}, <-otherQueue)
}
