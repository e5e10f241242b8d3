package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"

	"github.com/disintegration/imaging"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// MaxBytes is the size limit of an upload.
const MaxBytes = 8 << 20

const (
	maxPixelCount       = 25_000_000
	maxStoredSidePixels = 1280
	jpegQuality         = 82
)

// Convert returns a JPEG or PNG upload as an upright, downscaled JPEG without metadata.
func (s *Store) Convert(ctx context.Context, upload []byte) ([]byte, error) {
	pixelCount, err := validateHeader(upload)
	if err != nil {
		return nil, err
	}
	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait for photo conversion: %w", err)
	}
	defer s.decodedPixels.Release(pixelCount)

	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return nil, newInvalidPhotoError()
	}
	scaled := imaging.Fit(decoded, maxStoredSidePixels, maxStoredSidePixels, imaging.CatmullRom)
	// JPEG has no alpha channel, so transparent pixels would turn black.
	background := imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White)
	opaque := imaging.Overlay(background, scaled, image.Point{}, 1)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return encoded.Bytes(), nil
}

// validateHeader checks the format and both limits without decoding any pixel.
func validateHeader(upload []byte) (pixelCount int64, err error) {
	if len(upload) > MaxBytes {
		return 0, apperror.NewForField(api.ErrorCodePhotoTooLarge, "photo", "photo exceeds %d bytes", MaxBytes)
	}
	if contentType := http.DetectContentType(upload); contentType != "image/jpeg" && contentType != "image/png" {
		return 0, newInvalidPhotoError()
	}
	config, _, err := image.DecodeConfig(bytes.NewReader(upload))
	pixelCount = int64(config.Width) * int64(config.Height)
	if err != nil || pixelCount == 0 {
		return 0, newInvalidPhotoError()
	}
	if pixelCount > maxPixelCount {
		return 0, apperror.NewForField(api.ErrorCodePhotoTooLarge, "photo",
			"photo has %d x %d pixels; the limit is %d in total", config.Width, config.Height, maxPixelCount)
	}
	return pixelCount, nil
}

func newInvalidPhotoError() error {
	return apperror.NewForField(api.ErrorCodeInvalidPhoto, "photo", "photo must be a complete JPEG or PNG image")
}
