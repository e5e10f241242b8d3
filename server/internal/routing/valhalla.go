package routing

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"math"
	"net/http"
	"strings"
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

const (
	valhallaTimeout = 3 * time.Second
	// maxIdleConnectionCount replaces net/http's default of 2, which reconnects under any load.
	maxIdleConnectionCount = 64
	// searchCutoffM stops Valhalla from snapping a location to a road up to 35 km away.
	searchCutoffM = 500
	// costingModel never takes an expressway, where tuks and motorbikes are banned.
	costingModel = "motor_scooter"
)

// Valhalla's error codes that describe the query rather than a fault.
const (
	valhallaDistanceExceeded   = 154
	valhallaUnconnectedRegions = 170
	valhallaNoEdgeNearby       = 171
	valhallaUnreachable        = 441
	valhallaNoPath             = 442
)

// topSpeedsKmh holds the speed limits in built-up areas.
var topSpeedsKmh = map[api.VehicleType]int{api.VehicleTypeTuk: 40, api.VehicleTypeBike: 50}

type valhallaRequest struct {
	Locations       []valhallaLocation         `json:"locations"`
	Costing         string                     `json:"costing"`
	CostingOptions  map[string]valhallaCosting `json:"costing_options"`
	DirectionsType  string                     `json:"directions_type"`
	ExcludePolygons [][][2]float64             `json:"exclude_polygons,omitempty"`
}

type valhallaLocation struct {
	Lat          float64 `json:"lat"`
	Lon          float64 `json:"lon"`
	SearchCutoff int     `json:"search_cutoff"`
	Heading      *int    `json:"heading,omitempty"`
}

type valhallaCosting struct {
	TopSpeed           int     `json:"top_speed"`
	SpeedPenaltyFactor float64 `json:"speed_penalty_factor"`
	UsePrimary         float64 `json:"use_primary"`
}

type valhallaResponse struct {
	ErrorCode int `json:"error_code"`
	Trip      struct {
		Legs []valhallaLeg `json:"legs"`
	} `json:"trip"`
}

// ValhallaRouter is a client of a Valhalla server.
type ValhallaRouter struct {
	routeURL string
	client   *http.Client
}

// NewValhallaRouter returns a client of the server at baseURL.
func NewValhallaRouter(baseURL string) *ValhallaRouter {
	return &ValhallaRouter{
		routeURL: strings.TrimSuffix(baseURL, "/") + "/route",
		client: &http.Client{
			Timeout:   valhallaTimeout,
			Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount},
		},
	}
}

// ComputeRoute implements Router.
func (r *ValhallaRouter) ComputeRoute(ctx context.Context, query Query, closures []api.RoadClosure) (api.Route, error) {
	response, err := r.sendRequest(ctx, buildRequest(query, closures))
	if err != nil {
		return api.Route{}, newUnavailableError(err)
	}
	if len(response.Trip.Legs) == 0 {
		return api.Route{}, convertErrorCode(response.ErrorCode)
	}
	route, err := convertLeg(response.Trip.Legs[0])
	if err != nil {
		return api.Route{}, newUnavailableError(err)
	}
	return route, nil
}

func buildRequest(query Query, closures []api.RoadClosure) valhallaRequest {
	origin := valhallaLocation{Lat: query.From.Lat, Lon: query.From.Lng, SearchCutoff: searchCutoffM}
	if query.Heading != nil {
		origin.Heading = new(int(math.Round(*query.Heading)) % 360)
	}
	request := valhallaRequest{
		Locations: []valhallaLocation{origin, {Lat: query.To.Lat, Lon: query.To.Lng, SearchCutoff: searchCutoffM}},
		Costing:   costingModel,
		// With the default speed penalty and use_primary, routes leave the A9 for back lanes.
		CostingOptions: map[string]valhallaCosting{
			costingModel: {TopSpeed: topSpeedsKmh[query.VehicleType], SpeedPenaltyFactor: 0, UsePrimary: 1},
		},
		DirectionsType: "maneuvers",
	}
	for _, closure := range closures {
		var ring [][2]float64
		for _, vertex := range buildClosureRing(closure) {
			ring = append(ring, [2]float64{vertex.Lng, vertex.Lat})
		}
		request.ExcludePolygons = append(request.ExcludePolygons, ring)
	}
	return request
}

// sendRequest uses POST, so that coordinates appear in no URL and therefore in no error or log.
func (r *ValhallaRouter) sendRequest(ctx context.Context, payload valhallaRequest) (valhallaResponse, error) {
	requestBody, err := json.Marshal(payload)
	if err != nil {
		return valhallaResponse{}, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.routeURL, bytes.NewReader(requestBody))
	if err != nil {
		return valhallaResponse{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	// This unsent header lets net/http retry the POST when Valhalla has closed an idle connection.
	request.Header["Idempotency-Key"] = nil

	response, err := r.client.Do(request)
	if err != nil {
		return valhallaResponse{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil {
		return valhallaResponse{}, fmt.Errorf("read response: %w", err)
	}
	var decoded valhallaResponse
	if err := json.Unmarshal(responseBody, &decoded); err != nil {
		return valhallaResponse{}, fmt.Errorf("decode response with status %d: %w", response.StatusCode, err)
	}
	return decoded, nil
}

func convertErrorCode(errorCode int) error {
	switch errorCode {
	case valhallaNoEdgeNearby:
		return apperror.New(api.ErrorCodeNoRoadNearby, "no road within %d m of an endpoint", searchCutoffM)
	case valhallaDistanceExceeded, valhallaUnconnectedRegions, valhallaUnreachable, valhallaNoPath:
		return apperror.New(api.ErrorCodeNoRoute, "no open road connects the endpoints")
	default:
		return newUnavailableError(fmt.Errorf("response has no route and error_code %d", errorCode))
	}
}

// newUnavailableError keeps the cause, which names an internal address, out of the client's message.
func newUnavailableError(cause error) error {
	return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeRoutingUnavailable, "the routing engine is unavailable"), cause)
}
