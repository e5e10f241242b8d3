package photo

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"

	"github.com/disintegration/imaging"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// MaxBytes is the size limit of an upload.
const MaxBytes = 8 << 20

const (
	maxPixelCount = 13_000_000
	// maxSidePixels bounds the resampling filter's table, which grows with the longer side.
	maxSidePixels       = 10_000
	maxStoredSidePixels = 1280
	jpegQuality         = 82
	pngSignature        = "\x89PNG"
)

// ConvertUpload returns a JPEG or PNG upload as an upright, downscaled JPEG without metadata. It streams
// upload, so a conversion that waits for its turn holds none of it in memory.
func (s *Store) ConvertUpload(ctx context.Context, upload api.PhotoFile) ([]byte, error) {
	pixelCount, err := validateHeader(upload)
	if err != nil {
		return nil, err
	}
	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait for photo conversion: %w", err)
	}
	defer s.decodedPixels.Release(pixelCount)

	reader, err := upload.Reader()
	if err != nil {
		return nil, fmt.Errorf("open photo upload: %w", err)
	}
	defer reader.Close()
	decoded, err := imaging.Decode(reader, imaging.AutoOrientation(true))
	if err != nil {
		return nil, newInvalidPhotoError()
	}
	return encodeForStorage(decoded)
}

// validateHeader checks the format and the limits without decoding any pixel.
func validateHeader(upload api.PhotoFile) (pixelCount int64, err error) {
	if upload.FileSize() > MaxBytes {
		return 0, apperror.NewForField(api.ErrorCodePhotoTooLarge, "photo", "photo exceeds %d bytes", MaxBytes)
	}
	reader, err := upload.Reader()
	if err != nil {
		return 0, fmt.Errorf("open photo upload: %w", err)
	}
	defer reader.Close()

	config, err := decodeConfig(bufio.NewReader(reader))
	pixelCount = int64(config.Width) * int64(config.Height)
	if err != nil || pixelCount == 0 {
		return 0, newInvalidPhotoError()
	}
	if pixelCount > maxPixelCount || max(config.Width, config.Height) > maxSidePixels {
		return 0, apperror.NewForField(api.ErrorCodePhotoTooLarge, "photo",
			"photo has %d x %d pixels; the limits are %d per side and %d in total",
			config.Width, config.Height, maxSidePixels, maxPixelCount)
	}
	return pixelCount, nil
}

// decodeConfig replaces image.DecodeConfig, which would also run the TIFF, BMP and GIF parsers that
// imaging registers.
func decodeConfig(reader *bufio.Reader) (image.Config, error) {
	if signature, _ := reader.Peek(len(pngSignature)); string(signature) == pngSignature {
		return png.DecodeConfig(reader)
	}
	return jpeg.DecodeConfig(reader)
}

func encodeForStorage(source image.Image) ([]byte, error) {
	scaled := imaging.Fit(source, maxStoredSidePixels, maxStoredSidePixels, imaging.CatmullRom)
	// JPEG has no alpha channel, so transparent pixels would turn black.
	background := imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White)
	opaque := imaging.Overlay(background, scaled, image.Point{}, 1)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return encoded.Bytes(), nil
}

func newInvalidPhotoError() error {
	return apperror.NewForField(api.ErrorCodeInvalidPhoto, "photo", "photo must be a complete JPEG or PNG image")
}
