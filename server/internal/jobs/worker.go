// Package jobs runs outbox jobs through asynq. No other package imports asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"treadle/server/internal/outbox"
)

const (
	concurrency    = 10
	relayBatchSize = 100
	jobTimeout     = 2 * time.Minute
	// maxRetryCount spans about four days at the default poll interval.
	maxRetryCount = 100
	// reenqueueDelay is the time after which an unfinished job is enqueued again, in case Redis
	// lost it. The task ID makes that a no-op while Redis still holds the task.
	reenqueueDelay = 10 * time.Minute
)

// Handler runs a job for its SubjectID. Delivery is at least once, so it must be idempotent.
// An error schedules a retry.
type Handler func(ctx context.Context, subjectID string) error

// Worker relays outbox rows to Redis and runs them. Several workers can share a queue.
type Worker struct {
	DB           *gorm.DB
	Redis        redis.UniversalClient
	Queue        string
	PollInterval time.Duration
	Handlers     map[outbox.Kind]Handler
	Logger       *slog.Logger
}

// Run blocks until ctx ends, then waits for the running jobs.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{w.Queue: 1},
		TaskCheckInterval:        w.PollInterval,
		DelayedTaskCheckInterval: w.PollInterval,
		RetryDelayFunc:           w.getRetryDelay,
		Logger:                   asynqLogger{w.Logger},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			w.Logger.ErrorContext(ctx, "job failed", "kind", task.Type(), "error", err)
		}),
	})
	if err := server.Start(asynq.HandlerFunc(w.runTask)); err != nil {
		return fmt.Errorf("start the job server: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(w.Redis)
	for {
		if err := w.relayJobs(ctx, client); err != nil && ctx.Err() == nil {
			w.Logger.WarnContext(ctx, "outbox relay failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(w.PollInterval):
		}
	}
}

// getRetryDelay doubles from the poll interval, up to 4,096 intervals.
func (w *Worker) getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return w.PollInterval << min(retryCount, 12)
}

func (w *Worker) relayJobs(ctx context.Context, client *asynq.Client) error {
	db := w.DB.WithContext(ctx)
	now := db.NowFunc()
	var dueJobs []outbox.Job
	if err := db.Where("enqueue_at <= ?", now).Order("enqueue_at").Limit(relayBatchSize).Find(&dueJobs).Error; err != nil {
		return fmt.Errorf("select due jobs: %w", err)
	}
	for _, job := range dueJobs {
		task := asynq.NewTask(string(job.Kind), []byte(job.ID))
		_, err := client.EnqueueContext(ctx, task,
			asynq.TaskID(job.ID), asynq.Queue(w.Queue), asynq.Timeout(jobTimeout), asynq.MaxRetry(maxRetryCount))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue job %s: %w", job.ID, err)
		}
		if err := db.Model(&job).Update("enqueue_at", now.Add(reenqueueDelay)).Error; err != nil {
			return fmt.Errorf("mark job %s as enqueued: %w", job.ID, err)
		}
	}
	return nil
}

func (w *Worker) runTask(ctx context.Context, task *asynq.Task) error {
	db := w.DB.WithContext(ctx)
	var job outbox.Job
	err := db.Take(&job, "id = ?", string(task.Payload())).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// The job has already succeeded or was cancelled, or its user's account is deleted.
		return nil
	}
	if err != nil {
		return fmt.Errorf("select job %s: %w", task.Payload(), err)
	}
	if job.ExpiresAt != nil && db.NowFunc().After(*job.ExpiresAt) {
		return db.Delete(&job).Error
	}
	handle, isRegistered := w.Handlers[job.Kind]
	if !isRegistered {
		return fmt.Errorf("job kind %q has no handler", job.Kind)
	}
	if err := handle(ctx, job.SubjectID); err != nil {
		return err
	}
	return db.Delete(&job).Error
}
