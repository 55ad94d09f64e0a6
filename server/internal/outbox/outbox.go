// Package outbox records background jobs in the transaction that requires them. A job's row stays
// until the job succeeds, so neither a Redis outage nor a loss of Redis data loses it.
package outbox

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Kind selects the handler of a job.
type Kind string

// Job is one unit of background work.
type Job struct {
	ID   string
	Kind Kind
	// SubjectID identifies what the job acts on. It is never personal data.
	SubjectID string
	// UserID, if set, deletes the job together with that user's account.
	UserID *string
	// EnqueueAt is the time from which the relay passes the job to Redis.
	EnqueueAt time.Time
	// ExpiresAt, if set, is the time after which the job is deleted without running.
	ExpiresAt *time.Time
}

// TableName implements gorm's schema.Tabler.
func (Job) TableName() string { return "outbox_jobs" }

// Add records job in the caller's transaction. It sets ID, and EnqueueAt unless that is set.
func Add(tx *gorm.DB, job Job) error {
	job.ID = uuid.NewString()
	job.EnqueueAt = cmp.Or(job.EnqueueAt, tx.NowFunc())
	if err := tx.Create(&job).Error; err != nil {
		return fmt.Errorf("insert %s job: %w", job.Kind, err)
	}
	return nil
}

// Cancel deletes the user's unfinished jobs of kind, in the caller's transaction.
func Cancel(tx *gorm.DB, kind Kind, userID string) error {
	if err := tx.Delete(&Job{}, "user_id = ? AND kind = ?", userID, kind).Error; err != nil {
		return fmt.Errorf("delete %s jobs: %w", kind, err)
	}
	return nil
}
