package geo

import (
	"fmt"

	"github.com/twpayne/go-polyline"

	"akuhire/server/api"
)

// EncodePolyline encodes a path with precision 5.
func EncodePolyline(path []api.Location) string {
	coordinates := make([][]float64, len(path))
	for index, location := range path {
		coordinates[index] = []float64{location.Lat, location.Lng}
	}
	return string(polyline.EncodeCoords(coordinates))
}

// DecodePolyline decodes a polyline of precision 5. An empty string is an empty path.
func DecodePolyline(encoded string) ([]api.Location, error) {
	return decodeAtScale(encoded, 1e5)
}

// DecodePolyline6 decodes a polyline of precision 6, which Valhalla returns.
func DecodePolyline6(encoded string) ([]api.Location, error) {
	return decodeAtScale(encoded, 1e6)
}

func decodeAtScale(encoded string, scale float64) ([]api.Location, error) {
	coordinates, _, err := polyline.Codec{Dim: 2, Scale: scale}.DecodeCoords([]byte(encoded))
	if err != nil {
		return nil, fmt.Errorf("decode polyline: %w", err)
	}
	path := make([]api.Location, len(coordinates))
	for index, coordinate := range coordinates {
		path[index] = api.Location{Lat: coordinate[0], Lng: coordinate[1]}
	}
	return path, nil
}
