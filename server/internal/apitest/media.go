package apitest

import (
	"bytes"
	"errors"
	"mime/multipart"
	"net/http"
	"path"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/stretchr/testify/require"
)

// NewUploadRequest returns a POST /media request whose form has one part.
func (c *Client) NewUploadRequest(partName string, content []byte) *http.Request {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(partName, "photo.jpg")
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, errors.Join(err, form.Close()))
	request := c.NewRequest(http.MethodPost, "/media", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

// HasObject reports whether the bucket holds the object of mediaURL.
func (s *Server) HasObject(mediaURL string) bool {
	s.t.Helper()
	input := &s3.HeadObjectInput{Bucket: new(s.Services.Environment["S3_BUCKET"]), Key: new(path.Base(mediaURL))}
	_, err := s.Services.S3.HeadObject(s.t.Context(), input)
	if _, isAbsent := errors.AsType[*types.NotFound](err); isAbsent {
		return false
	}
	require.NoError(s.t, err)
	return true
}
