package httpapi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/oapi-codegen/runtime"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/photo"
)

const (
	// maxFormTextBytes limits everything in a form but the content of its files.
	maxFormTextBytes = 64 << 10
	maxFormBytes     = photo.MaxBytes + maxFormTextBytes
	// maxFormParserCount bounds the memory of all uploads together. ReadForm writes large files to
	// disk, but keeps up to 10 MB of text in memory.
	maxFormParserCount = 1
)

// serveSpooledUpload calls next once the whole body is in a temporary file. A slow upload therefore
// occupies neither memory nor the form parser.
func (s *server) serveSpooledUpload(w http.ResponseWriter, r *http.Request, next http.HandlerFunc) error {
	state := getRequestState(r.Context())
	if err := s.uploadLimiter.TakeToken(state.driverID); err != nil {
		return err
	}
	file, err := os.CreateTemp("", "upload-*")
	if err != nil {
		return fmt.Errorf("create upload file: %w", err)
	}
	defer file.Close()
	// An unlinked file leaves no photo behind after a crash.
	if err := os.Remove(file.Name()); err != nil {
		return fmt.Errorf("unlink upload file: %w", err)
	}

	if state.uploadBytes, err = io.Copy(file, http.MaxBytesReader(w, r.Body, maxFormBytes)); err != nil {
		return describeUploadError(err, errIncompleteBody)
	}
	r.Body = io.NopCloser(io.NewSectionReader(file, 0, state.uploadBytes))
	next(w, r)
	return nil
}

// readUpload decodes a multipart body into form. The caller runs removeFiles after using form.
func (s *server) readUpload(ctx context.Context, reader *multipart.Reader, form any) (removeFiles func(), err error) {
	if err := s.formParsers.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for the form parser: %w", err)
	}
	defer s.formParsers.Release(1)

	parts, err := reader.ReadForm(maxFormTextBytes)
	if err != nil {
		return nil, describeUploadError(err, apperror.New(api.ErrorCodeMalformedRequest, "the body is not valid multipart/form-data"))
	}
	removeFiles = func() { _ = parts.RemoveAll() }
	if err := bindForm(parts, getRequestState(ctx).uploadBytes, form); err != nil {
		removeFiles()
		return nil, err
	}
	return removeFiles, nil
}

func describeUploadError(err, fallback error) error {
	if _, isTemporaryFileErr := errors.AsType[*fs.PathError](err); isTemporaryFileErr {
		return err
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.NewForField(api.ErrorCodePhotoTooLarge, "photo", "photo exceeds %d bytes", photo.MaxBytes)
	}
	if errors.Is(err, multipart.ErrMessageTooLarge) {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the form has too many parts or headers")
	}
	return fallback
}

func bindForm(parts *multipart.Form, uploadBytes int64, form any) error {
	// BindForm would ignore such a part, and a profile change would succeed without its photo.
	if cmp.Or(parts.Value["photo"]...) != "" {
		return apperror.NewForField(api.ErrorCodeInvalidPhoto, "photo", "photo must be a part with a filename")
	}
	if uploadBytes-sumFileBytes(parts) > maxFormTextBytes {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the form's fields and headers exceed %d bytes", maxFormTextBytes)
	}
	if err := runtime.BindForm(form, parts.Value, parts.File, nil); err != nil {
		return apperror.New(api.ErrorCodeMalformedRequest, "the form's fields do not fit the operation")
	}
	return nil
}

func sumFileBytes(parts *multipart.Form) (total int64) {
	for _, files := range parts.File {
		for _, file := range files {
			total += file.Size
		}
	}
	return total
}
