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
)

const (
	// valhallaTimeout covers all of the requests for one route.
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

type valhallaLocateResult struct {
	Edges []valhallaEdge `json:"edges"`
}

// valhallaEdge has the edge's nearest point to a location, and its bearing there.
type valhallaEdge struct {
	Lat        float64 `json:"correlated_lat"`
	Lng        float64 `json:"correlated_lon"`
	BearingDeg float64 `json:"heading"`
	Info       struct {
		Shape string `json:"shape"`
	} `json:"edge_info"`
}

// ValhallaRouter is a client of a Valhalla server.
type ValhallaRouter struct {
	baseURL string
	client  *http.Client
}

// NewValhallaRouter returns a client of the server at baseURL.
func NewValhallaRouter(baseURL string) *ValhallaRouter {
	return &ValhallaRouter{
		baseURL: strings.TrimSuffix(baseURL, "/"),
		client:  &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount}},
	}
}

// ComputeRoute implements Router.
func (r *ValhallaRouter) ComputeRoute(ctx context.Context, query Query, closures []api.RoadClosure) (api.Route, error) {
	ctx, cancel := context.WithTimeout(ctx, valhallaTimeout)
	defer cancel()
	query, err := r.snapOrigin(ctx, query)
	if err != nil {
		return api.Route{}, err
	}
	found, err := r.findLegForHeading(ctx, query, closures)
	if err != nil {
		return api.Route{}, err
	}
	if found == nil {
		return api.Route{}, apperror.New(api.ErrorCodeNoRoute, "no open road connects the endpoints")
	}
	steps := simplifySteps(found.maneuvers)
	if query.Heading != nil && startsAgainstHeading(found.path, *query.Heading) {
		steps = insertUTurn(steps)
	}
	return buildRoute(found, steps), nil
}

// fetchLeg returns nil if no path connects the request's locations.
func (r *ValhallaRouter) fetchLeg(ctx context.Context, request valhallaRequest) (*leg, error) {
	var response valhallaResponse
	if err := r.sendRequest(ctx, "/route", request, &response); err != nil {
		return nil, newUnavailableError(err)
	}
	switch response.ErrorCode {
	case valhallaUnconnectedRegions, valhallaUnreachable, valhallaNoPath:
		return nil, nil
	case valhallaNoEdgeNearby, valhallaDistanceExceeded:
		// Only an endpoint outside Sri Lanka can exceed the distance limit of 500 km.
		return nil, apperror.New(api.ErrorCodeNoRoadNearby, "no road within %d m of an endpoint", searchCutoffM)
	}
	if len(response.Trip.Legs) == 0 {
		return nil, newUnavailableError(fmt.Errorf("response has no route and error_code %d", response.ErrorCode))
	}
	decoded, err := decodeLeg(response.Trip.Legs[0])
	if err != nil {
		return nil, newUnavailableError(err)
	}
	return decoded, nil
}

// fetchDestinationJunctions returns both ends of the edge that is nearest to query.To.
func (r *ValhallaRouter) fetchDestinationJunctions(ctx context.Context, query Query) ([]api.Location, error) {
	edges, err := r.fetchEdges(ctx, buildLocateRequest(query.To, 0, query.VehicleType))
	if len(edges) == 0 {
		return nil, err
	}
	path, err := decodeShape(edges[0].Info.Shape)
	if err != nil {
		return nil, newUnavailableError(err)
	}
	return []api.Location{path[0], path[len(path)-1]}, nil
}

// fetchEdges returns no edges if no road is within searchCutoffM of the request's location.
func (r *ValhallaRouter) fetchEdges(ctx context.Context, request valhallaRequest) ([]valhallaEdge, error) {
	var results []valhallaLocateResult
	if err := r.sendRequest(ctx, "/locate", request, &results); err != nil {
		return nil, newUnavailableError(err)
	}
	if len(results) == 0 {
		return nil, nil
	}
	return results[0].Edges, nil
}

// sendRequest uses POST, so that coordinates appear in no URL and therefore in no error or log.
func (r *ValhallaRouter) sendRequest(ctx context.Context, urlPath string, payload valhallaRequest, result any) error {
	requestBody, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.baseURL+urlPath, bytes.NewReader(requestBody))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	// This unsent header lets net/http retry the POST when Valhalla has closed an idle connection.
	request.Header["Idempotency-Key"] = nil

	response, err := r.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil {
		return fmt.Errorf("read response: %w", err)
	}
	if err := json.Unmarshal(responseBody, result); err != nil {
		return fmt.Errorf("decode response with status %d: %w", response.StatusCode, err)
	}
	return nil
}

// newUnavailableError keeps the cause, which names an internal address, out of the client's message.
func newUnavailableError(cause error) error {
	return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeRoutingUnavailable, "the routing engine is unavailable"), cause)
}
