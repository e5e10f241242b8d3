package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"io/fs"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/photo"
)

// exifRotateClockwise is a JPEG APP1 segment with the one tag Orientation = 6.
const exifRotateClockwise = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func newStore(t *testing.T) *photo.Store {
	t.Helper()
	store, err := photo.NewStore(t.TempDir())
	require.NoError(t, err)
	return store
}

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

// newRotatedJPEG returns 64 x 32 pixels whose left half is black. Upright, the top half is black.
func newRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	source := imaging.Paste(imaging.New(64, 32, color.White), imaging.New(32, 32, color.Black), image.Point{})
	return slices.Insert(encodeImage(t, source, imaging.JPEG), 2, []byte(exifRotateClockwise)...)
}

func tryConversion(t *testing.T, content []byte) ([]byte, error) {
	t.Helper()
	var upload api.PhotoFile
	upload.InitFromBytes(content, "vehicle")
	return newStore(t).ConvertUpload(t.Context(), upload)
}

func convertUpload(t *testing.T, upload []byte) image.Image {
	t.Helper()
	content, err := tryConversion(t, upload)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

func TestConvertAppliesEXIFRotation(t *testing.T) {
	actual := convertUpload(t, newRotatedJPEG(t))

	assert.Equal(t, image.Pt(32, 64), actual.Bounds().Size())
	assert.InDelta(t, 0, getLuminance(actual, 16, 8), 5)
	assert.InDelta(t, 255, getLuminance(actual, 16, 56), 5)
}

func TestConvertRemovesEXIF(t *testing.T) {
	actual, err := tryConversion(t, newRotatedJPEG(t))

	require.NoError(t, err)
	assert.NotContains(t, string(actual), "Exif")
}

func TestConvertDownscalesLargePhoto(t *testing.T) {
	actual := convertUpload(t, encodeImage(t, imaging.New(2560, 200, color.White), imaging.JPEG))

	assert.Equal(t, image.Pt(1280, 100), actual.Bounds().Size())
}

func TestConvertDrawsTransparentPNGOnWhite(t *testing.T) {
	actual := convertUpload(t, encodeImage(t, imaging.New(8, 8, color.Transparent), imaging.PNG))

	assert.InDelta(t, 255, getLuminance(actual, 4, 4), 5)
}

func TestConvertRejectsOtherContent(t *testing.T) {
	validPNG := encodeImage(t, imaging.New(64, 64, color.White), imaging.PNG)
	uploads := map[string][]byte{
		"empty":         nil,
		"text":          []byte("not a photo"),
		"GIF":           encodeImage(t, imaging.New(8, 8, color.White), imaging.GIF),
		"truncated PNG": validPNG[:len(validPNG)/2],
	}
	for name, upload := range uploads {
		_, err := tryConversion(t, upload)

		assert.Equal(t, api.ErrorCodeInvalidPhoto, apperror.GetCode(err), name)
	}
}

func TestConvertRejectsUploadOverByteLimit(t *testing.T) {
	upload := append(newRotatedJPEG(t), make([]byte, photo.MaxBytes)...)

	_, err := tryConversion(t, upload)

	assert.Equal(t, api.ErrorCodePhotoTooLarge, apperror.GetCode(err))
}

func TestConvertRejectsHeaderOverPixelLimitWithoutDecoding(t *testing.T) {
	upload := newRotatedJPEG(t)
	frameHeader := upload[bytes.Index(upload, []byte{0xff, 0xc0}):]
	binary.BigEndian.PutUint16(frameHeader[5:], 4001)
	binary.BigEndian.PutUint16(frameHeader[7:], 3250)

	_, err := tryConversion(t, upload)

	assert.Equal(t, api.ErrorCodePhotoTooLarge, apperror.GetCode(err))
}

func TestConvertRejectsASideOverItsLimit(t *testing.T) {
	_, err := tryConversion(t, encodeImage(t, imaging.New(10_001, 1, color.White), imaging.PNG))

	assert.Equal(t, api.ErrorCodePhotoTooLarge, apperror.GetCode(err))
}

func TestReadReturnsWrittenContent(t *testing.T) {
	store, id := newStore(t), uuid.New()
	require.NoError(t, store.WritePhoto(id, []byte("content")))

	actual, err := store.ReadPhoto(id)

	require.NoError(t, err)
	assert.Equal(t, "content", string(actual))
}

func TestDeleteIsIdempotent(t *testing.T) {
	store, id := newStore(t), uuid.New()
	require.NoError(t, store.WritePhoto(id, []byte("content")))

	require.NoError(t, store.DeletePhoto(id))
	require.NoError(t, store.DeletePhoto(id))

	_, err := store.ReadPhoto(id)
	assert.ErrorIs(t, err, fs.ErrNotExist)
}
