package geo

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
	"github.com/twpayne/go-polyline"

	"akuhire/server/api"
)

// maxSimplifiedPointCount keeps a polyline near 2 kB, which a link of 20 kbit/s delivers in a second.
const maxSimplifiedPointCount = 500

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

// DecodeFirstLocation returns the start of a polyline of precision 5, or nil if it has none.
func DecodeFirstLocation(encoded string) *api.Location {
	coordinate, _, err := polyline.DecodeCoord([]byte(encoded))
	if err != nil {
		return nil
	}
	return &api.Location{Lat: coordinate[0], Lng: coordinate[1]}
}

// SimplifyPolyline keeps both ends of a polyline and the points that shape it most, up to
// maxSimplifiedPointCount. A shorter or invalid polyline is returned unchanged.
func SimplifyPolyline(encoded string) string {
	const minBytesPerPoint = 2
	if len(encoded) <= maxSimplifiedPointCount*minBytesPerPoint {
		return encoded
	}
	path, err := DecodePolyline(encoded)
	if err != nil || len(path) <= maxSimplifiedPointCount {
		return encoded
	}
	points := make(orb.LineString, len(path))
	for index, location := range path {
		points[index] = convertToPoint(location)
	}
	var simplifiedPath []api.Location
	for _, point := range simplify.VisvalingamKeep(maxSimplifiedPointCount).LineString(points) {
		simplifiedPath = append(simplifiedPath, convertToLocation(point))
	}
	return EncodePolyline(simplifiedPath)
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
