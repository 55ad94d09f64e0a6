package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"treadle/server/internal/config"
)

const (
	// s3Timeout is below the app's 10 s request timeout, so that the app receives the 503.
	s3Timeout      = 6 * time.Second
	s3AttemptCount = 2
)

// NewS3Client returns a client that uses only the configured endpoint and keys. It never reads the
// SDK's default credential chain.
func NewS3Client(settings config.S3) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint:     &settings.Endpoint,
		Region:           settings.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle:     true,
		RetryMaxAttempts: s3AttemptCount,
		// Some S3-compatible stores reject the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// bucket stores JPEG objects by key.
type bucket struct {
	client *s3.Client
	name   string
}

func (b bucket) putObject(ctx context.Context, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	input := &s3.PutObjectInput{Bucket: &b.name, Key: &key, Body: bytes.NewReader(content), ContentType: new("image/jpeg")}
	if _, err := b.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// getObject returns errUploadNotFound for an absent key.
func (b bucket) getObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if _, isAbsent := errors.AsType[*types.NoSuchKey](err); isAbsent {
		return nil, errUploadNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	content, err := io.ReadAll(object.Body)
	return content, errors.Join(err, object.Body.Close())
}

// deleteObject also succeeds for an absent key.
func (b bucket) deleteObject(ctx context.Context, key string) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}
