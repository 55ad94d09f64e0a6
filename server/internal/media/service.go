package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"treadle/server/internal/apperror"
	"treadle/server/internal/config"
	"treadle/server/internal/database"
	"treadle/server/internal/outbox"
)

const (
	// unattachedLifetime is the time after which an upload that was never used is deleted.
	unattachedLifetime = 24 * time.Hour
	// maxConcurrentConversions bounds memory: a 50-megapixel image takes about 300 MB.
	maxConcurrentConversions = 2
)

var (
	errUploadNotFound   = apperror.New(apperror.NotFound, "This photo is no longer available.")
	errStoreUnavailable = apperror.New(apperror.Unavailable, "Photos are unavailable right now. Please try again later.")
)

// Service implements the operations that reach the bucket.
type Service struct {
	db          *gorm.DB
	bucket      bucket
	logger      *slog.Logger
	conversions *semaphore.Weighted
}

// NewService does not contact S3.
func NewService(db *gorm.DB, settings config.S3, logger *slog.Logger) *Service {
	return &Service{
		db:          db,
		bucket:      bucket{client: NewS3Client(settings), name: settings.Bucket},
		logger:      logger,
		conversions: semaphore.NewWeighted(maxConcurrentConversions),
	}
}

// Upload stores file as a JPEG and returns the upload's ID. It returns InvalidRequest,
// ImageTooLarge, UnsupportedImage or Unavailable.
func (s *Service) Upload(ctx context.Context, userID string, file io.Reader) (string, error) {
	content, err := s.convertFile(ctx, file)
	if err != nil {
		return "", err
	}
	// The cleanup job is committed before the object exists, so that no failure can orphan it.
	row := upload{ID: uuid.NewString(), UserID: userID}
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("insert upload: %w", err)
		}
		return outbox.Add(tx, outbox.Job{Kind: DeleteUploadJob, SubjectID: row.ID, EnqueueAt: tx.NowFunc().Add(unattachedLifetime)})
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return "", apperror.ErrAccountDeleted
	}
	if err != nil {
		return "", err
	}
	if err := s.bucket.putObject(ctx, row.ID, content); err != nil {
		s.logger.WarnContext(ctx, "S3 request failed", "error", err)
		return "", errStoreUnavailable
	}
	return row.ID, nil
}

// Download returns the JPEG of an upload. It returns NotFound or Unavailable.
func (s *Service) Download(ctx context.Context, uploadID string) ([]byte, error) {
	exists, err := hasUpload(s.db.WithContext(ctx), uploadID)
	if err != nil {
		return nil, err
	}
	if !exists {
		return nil, errUploadNotFound
	}
	content, err := s.bucket.getObject(ctx, uploadID)
	if err != nil && !errors.Is(err, errUploadNotFound) && ctx.Err() == nil {
		s.logger.WarnContext(ctx, "S3 request failed", "error", err)
		return nil, errStoreUnavailable
	}
	return content, err
}

// DeleteUnattachedUpload deletes an upload and its object, unless a post or an avatar uses it.
func (s *Service) DeleteUnattachedUpload(ctx context.Context, uploadID string) error {
	db := s.db.WithContext(ctx)
	if err := db.Delete(&upload{}, "id = ? AND NOT is_attached", uploadID).Error; err != nil {
		return fmt.Errorf("delete upload %s: %w", uploadID, err)
	}
	if isAttached, err := hasUpload(db, uploadID); err != nil || isAttached {
		return err
	}
	return s.bucket.deleteObject(ctx, uploadID)
}

func (s *Service) convertFile(ctx context.Context, file io.Reader) ([]byte, error) {
	source, err := readImageFile(file)
	if err != nil {
		return nil, err
	}
	if err := s.conversions.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.conversions.Release(1)
	return source.convertToJPEG()
}
