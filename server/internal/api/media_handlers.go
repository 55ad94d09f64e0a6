package api

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/http"

	"github.com/labstack/echo/v5"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apperror"
	"treadle/server/internal/media"
)

const (
	// maxUploadBodyBytes allows for the multipart framing around the file.
	maxUploadBodyBytes = media.MaxFileBytes + 64<<10
	// mediaCacheControl keeps photos out of shared caches, which would outlive a deletion.
	mediaCacheControl = "private, max-age=31536000, immutable"
)

// UploadMedia handles POST /media.
func (s *Server) UploadMedia(ctx context.Context, request contract.UploadMediaRequestObject) (contract.UploadMediaResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	uploadID, err := s.Media.Upload(ctx, getUser(ctx).ID, file)
	if err != nil {
		return nil, err
	}
	return contract.UploadMedia201JSONResponse{URL: *encodeMediaURL(ctx, uploadID)}, nil
}

// DownloadMedia handles GET /media/{id}.
func (s *Server) DownloadMedia(ctx context.Context, request contract.DownloadMediaRequestObject) (contract.DownloadMediaResponseObject, error) {
	content, err := s.Media.Download(ctx, request.ID.String())
	if err != nil {
		return nil, err
	}
	return contract.DownloadMedia200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       contract.DownloadMedia200ResponseHeaders{CacheControl: mediaCacheControl},
	}, nil
}

// checkUploadHeaders replaces the OpenAPI validator on POST /media, which would buffer and decode
// the whole body first.
func checkUploadHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		if request.ContentLength > maxUploadBodyBytes {
			return media.ErrFileTooLarge
		}
		mediaType, parameters, err := mime.ParseMediaType(request.Header.Get(echo.HeaderContentType))
		if err != nil || mediaType != echo.MIMEMultipartForm || parameters["boundary"] == "" {
			return apperror.New(apperror.InvalidRequest, "Content-Type must be multipart/form-data with a boundary")
		}
		request.Body = http.MaxBytesReader(c.Response(), request.Body, maxUploadBodyBytes)
		return next(c)
	}
}

func findFilePart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil, apperror.NewInvalidField("file", "the form has no part named file")
		case err != nil:
			return nil, apperror.New(apperror.InvalidRequest, "the form could not be read: "+err.Error())
		case part.FormName() == "file":
			return part, nil
		}
	}
}
