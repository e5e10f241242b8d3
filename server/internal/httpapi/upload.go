package httpapi

import (
	"cmp"
	"context"
	"errors"
	"io/fs"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/oapi-codegen/runtime"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/photo"
)

const (
	maxFormTextBytes = 64 << 10
	maxFormBytes     = photo.MaxBytes + maxFormTextBytes
	// maxConcurrentUploadCount bounds the memory that one driver can occupy. ReadForm writes large
	// files to disk, but keeps up to 10 MB of text in memory.
	maxConcurrentUploadCount = 3
)

// readUpload decodes a multipart body into form. The caller runs removeFiles after using form.
func (s *server) readUpload(ctx context.Context, reader *multipart.Reader, form any) (removeFiles func(), err error) {
	if err := s.uploadLimiter.TakeToken(getDriverID(ctx)); err != nil {
		return nil, err
	}
	var parts *multipart.Form
	err = s.uploadConcurrencyLimiter.RunInSlot(ctx, getDriverID(ctx), func() (err error) {
		if parts, err = reader.ReadForm(maxFormTextBytes); err != nil {
			return describeFormError(err)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	removeFiles = func() { _ = parts.RemoveAll() }
	if err := bindForm(parts, form); err != nil {
		removeFiles()
		return nil, err
	}
	return removeFiles, nil
}

func describeFormError(err error) error {
	if _, isTemporaryFileErr := errors.AsType[*fs.PathError](err); isTemporaryFileErr {
		return err
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.NewForField(api.ErrorCodePhotoTooLarge, "photo", "photo exceeds %d bytes", photo.MaxBytes)
	}
	if errors.Is(err, multipart.ErrMessageTooLarge) {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the form has too many parts or headers")
	}
	return apperror.New(api.ErrorCodeMalformedRequest, "the body is not valid multipart/form-data")
}

func bindForm(parts *multipart.Form, form any) error {
	// BindForm would ignore such a part, and a profile change would succeed without its photo.
	if cmp.Or(parts.Value["photo"]...) != "" {
		return apperror.NewForField(api.ErrorCodeInvalidPhoto, "photo", "photo must be a part with a filename")
	}
	for _, values := range parts.Value {
		if slices.ContainsFunc(values, func(value string) bool { return len(value) > maxFormTextBytes }) {
			return apperror.New(api.ErrorCodePayloadTooLarge, "a part without a filename exceeds %d bytes", maxFormTextBytes)
		}
	}
	if err := runtime.BindForm(form, parts.Value, parts.File, nil); err != nil {
		return apperror.New(api.ErrorCodeMalformedRequest, "the form's fields do not fit the operation")
	}
	return nil
}
