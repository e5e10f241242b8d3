package routing_test

import (
	"fmt"
	"strconv"

	"github.com/twpayne/go-polyline"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

const (
	noPathResponse  = `{"error_code": 442}`
	noEdgesResponse = `[{"edges": null}]`
)

// waypoint is metres east and north of tukQuery.From.
type waypoint [2]float64

func locateWaypoint(point waypoint) api.Location {
	return geo.OffsetLocation(geo.OffsetLocation(tukQuery.From, 90, point[0]), 0, point[1])
}

// encodeShape returns the waypoints as a quoted JSON string, and their length.
func encodeShape(waypoints []waypoint) (shape string, lengthKm float64) {
	var path []api.Location
	var coordinates [][]float64
	for _, point := range waypoints {
		location := locateWaypoint(point)
		path, coordinates = append(path, location), append(coordinates, []float64{location.Lat, location.Lng})
	}
	encoded := polyline.Codec{Dim: 2, Scale: 1e6}.EncodeCoords(nil, coordinates)
	return strconv.Quote(string(encoded)), geo.MeasurePathM(path) / 1000
}

// buildRouteResponse returns Valhalla's response for a route without turns.
func buildRouteResponse(waypoints ...waypoint) string {
	shape, lengthKm := encodeShape(waypoints)
	return fmt.Sprintf(`{"trip": {"legs": [{"shape": %s, "summary": {"length": %[2]f},
		"maneuvers": [{"type": 1, "length": %[2]f}, {"type": 4, "begin_shape_index": %d}]}]}}`,
		shape, lengthKm, len(waypoints)-1)
}

func buildLocateResponse(edge ...waypoint) string {
	shape, _ := encodeShape(edge)
	return fmt.Sprintf(`[{"edges": [{"edge_info": {"shape": %s}}]}]`, shape)
}
