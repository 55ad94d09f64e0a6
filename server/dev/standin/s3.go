package standin

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http/httptest"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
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
		server := httptest.NewServer(gofakes3.New(backend).Server())
		s.closeS3 = server.Close
		s.Environment["S3_ENDPOINT"] = server.URL
		s.Environment["S3_ACCESS_KEY_ID"] = "development"
		s.Environment["S3_SECRET_ACCESS_KEY"] = "development"
	}
	return s.createBucket(ctx)
}

// NewS3Client returns a client for the environment's S3 server.
func (s *Services) NewS3Client() *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint: new(s.Environment["S3_ENDPOINT"]),
		Region:       cmp.Or(s.Environment["S3_REGION"], "us-east-1"),
		Credentials:  credentials.NewStaticCredentialsProvider(s.Environment["S3_ACCESS_KEY_ID"], s.Environment["S3_SECRET_ACCESS_KEY"], ""),
		UsePathStyle: true,
	})
}

func (s *Services) createBucket(ctx context.Context) error {
	bucket := s.Environment["S3_BUCKET"]
	_, err := s.NewS3Client().CreateBucket(ctx, &s3.CreateBucketInput{Bucket: &bucket})
	_, isOwned := errors.AsType[*types.BucketAlreadyOwnedByYou](err)
	_, exists := errors.AsType[*types.BucketAlreadyExists](err)
	if err != nil && !isOwned && !exists {
		return fmt.Errorf("create the S3 bucket %s: %w", bucket, err)
	}
	return nil
}
