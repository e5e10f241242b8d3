package routing

import (
	"cmp"
	"context"
	"math"
	"slices"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

const (
	// originRadiusM covers the error of an ordinary GPS fix.
	originRadiusM = 30
	// crossingPenaltyM is added to the distance of a road at right angles to the heading.
	crossingPenaltyM = 25
)

// snapOrigin moves a vehicle with a heading onto the nearby road that runs its way. Valhalla takes
// the nearest road, which for a vehicle that is passing a junction can be the side road.
func (r *ValhallaRouter) snapOrigin(ctx context.Context, query Query) (Query, error) {
	if query.Heading == nil {
		return query, nil
	}
	edges, err := r.fetchEdges(ctx, buildLocateRequest(query.From, originRadiusM, query.VehicleType))
	if len(edges) == 0 {
		return query, err
	}
	measureCostM := func(edge valhallaEdge) float64 {
		sine := math.Sin((edge.BearingDeg - *query.Heading) * math.Pi / 180)
		return geo.MeasureDistanceM(query.From, api.Location{Lat: edge.Lat, Lng: edge.Lng}) + crossingPenaltyM*sine*sine
	}
	best := slices.MinFunc(edges, func(a, b valhallaEdge) int { return cmp.Compare(measureCostM(a), measureCostM(b)) })
	query.From = api.Location{Lat: best.Lat, Lng: best.Lng}
	return query, nil
}
