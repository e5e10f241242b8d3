package routing

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/geo"
)

const (
	valhallaTimeout = 3 * time.Second
	// maxIdleConnectionCount replaces net/http's default of 2, which reconnects under any load.
	maxIdleConnectionCount = 64
)

// Valhalla's error codes that describe the query rather than a fault.
const (
	valhallaDistanceExceeded   = 154
	valhallaUnconnectedRegions = 170
	valhallaNoEdgeNearby       = 171
	valhallaUnreachable        = 441
	valhallaNoPath             = 442
)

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
	request := buildRequest(query)
	if len(closures) == 0 {
		return r.fetchRoute(ctx, request)
	}
	// A polygon closes each road that it touches from junction to junction. With an endpoint on such
	// a road, Valhalla finds no path to it, or leaves it through the closure. So the exclusions are
	// relaxed, first to single points and then to none, until a route avoids the closures themselves.
	attempts := []valhallaRequest{excludePolygons(request, closures), excludeLocations(request, closures), request}
	for _, attempt := range attempts {
		route, err := r.fetchRoute(ctx, attempt)
		if apperror.GetCode(err) == api.ErrorCodeNoRoute {
			continue
		}
		if err != nil {
			return api.Route{}, err
		}
		path, err := geo.DecodePolyline(route.Polyline)
		if err != nil {
			return api.Route{}, err
		}
		if !crossesClosure(path, closures) {
			return route, nil
		}
	}
	return api.Route{}, convertErrorCode(valhallaNoPath)
}

func (r *ValhallaRouter) fetchRoute(ctx context.Context, request valhallaRequest) (api.Route, error) {
	response, err := r.sendRequest(ctx, request)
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
	case valhallaNoEdgeNearby, valhallaDistanceExceeded:
		// Only an endpoint outside Sri Lanka can exceed the distance limit of 500 km.
		return apperror.New(api.ErrorCodeNoRoadNearby, "no road within %d m of an endpoint", searchCutoffM)
	case valhallaUnconnectedRegions, valhallaUnreachable, valhallaNoPath:
		return apperror.New(api.ErrorCodeNoRoute, "no open road connects the endpoints")
	default:
		return newUnavailableError(fmt.Errorf("response has no route and error_code %d", errorCode))
	}
}

// newUnavailableError keeps the cause, which names an internal address, out of the client's message.
func newUnavailableError(cause error) error {
	return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeRoutingUnavailable, "the routing engine is unavailable"), cause)
}
