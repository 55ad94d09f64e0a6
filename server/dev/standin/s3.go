package standin

import (
	"context"
	"errors"
	"fmt"
	"net/http/httptest"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"treadle/server/internal/config"
	"treadle/server/internal/media"
)

func (s *Services) startS3(ctx context.Context, mediaDirectory string) error {
	if s.Environment["S3_ENDPOINT"] == "" {
		files, err := s3afero.FsPath(mediaDirectory, s3afero.FsPathCreateAll)
		if err != nil {
			return fmt.Errorf("open the media directory %s: %w", mediaDirectory, err)
		}
		backend, err := s3afero.MultiBucket(files)
		if err != nil {
			return fmt.Errorf("start the S3 stand-in: %w", err)
		}
		s.S3Server = httptest.NewServer(gofakes3.New(backend).Server())
		s.Environment["S3_ENDPOINT"] = s.S3Server.URL
		s.Environment["S3_ACCESS_KEY_ID"] = "development"
		s.Environment["S3_SECRET_ACCESS_KEY"] = "development"
	}
	return s.createBucket(ctx)
}

func (s *Services) createBucket(ctx context.Context) error {
	settings, err := env.ParseAsWithOptions[config.S3](env.Options{Environment: s.Environment})
	if err != nil {
		return err
	}
	s.S3 = media.NewS3Client(settings)
	_, err = s.S3.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: &settings.Bucket})
	_, isOwned := errors.AsType[*types.BucketAlreadyOwnedByYou](err)
	_, exists := errors.AsType[*types.BucketAlreadyExists](err)
	if err != nil && !isOwned && !exists {
		return fmt.Errorf("create the S3 bucket %s: %w", settings.Bucket, err)
	}
	return nil
}
