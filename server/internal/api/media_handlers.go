package api

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
)

// UploadImage stores the JPEG in the part named "file".
func (s *Server) UploadImage(ctx context.Context, request openapi.UploadImageRequestObject) (openapi.UploadImageResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	imageKey, err := s.Media.SaveUpload(ctx, bytes.NewReader(content))
	return openapi.UploadImage201JSONResponse{ImageKey: imageKey}, err
}

// GetImage serves an image to anyone who has its key.
func (s *Server) GetImage(_ context.Context, request openapi.GetImageRequestObject) (openapi.GetImageResponseObject, error) {
	variant := media.Full
	if requested := request.Params.Variant; requested != nil {
		if !requested.Valid() {
			return nil, model.NewFieldError("variant", model.FieldInvalid)
		}
		variant = media.Thumbnail
	}
	file, err := s.Media.Open(request.ImageKey, variant)
	return imageResponse{file: file}, err
}

func readFilePart(reader *multipart.Reader) ([]byte, error) {
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, model.NewFieldError("file", model.FieldRequired)
		}
		if err != nil {
			return nil, wrapDecodeError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return nil, wrapDecodeError(err)
		}
		return content, nil
	}
}

// imageResponse adds caching, which the generated response type cannot express.
type imageResponse struct {
	file *media.File
}

func (response imageResponse) VisitGetImageResponse(w http.ResponseWriter) error {
	defer response.file.Close()
	w.Header().Set("Content-Type", response.file.ContentType)
	w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	// The status is sent with the first byte, so a later failure, usually a closed connection, cannot be reported.
	_, _ = io.Copy(w, response.file)
	return nil
}
