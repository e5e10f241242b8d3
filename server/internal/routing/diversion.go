package routing

import (
	"context"
	"slices"

	"akuhire/server/api"
)

// Valhalla's default limits on exclude_locations and on a location's radius.
const (
	maxExclusionCount   = 50
	maxExclusionRadiusM = 200
)

// minExclusionRadiusM makes an exclusion at a junction cover all of its edges, not just the nearest.
const minExclusionRadiusM = 1

const pinnedSearchCutoffM = 5

// findOpenLeg returns a leg that leads through no closure, or nil if there is none.
func (r *ValhallaRouter) findOpenLeg(ctx context.Context, query Query, closures []api.RoadClosure) (*leg, error) {
	openLeg, err := r.excludeUntilOpen(ctx, query, closures)
	if openLeg != nil || err != nil || len(closures) == 0 {
		return openLeg, err
	}
	return r.findLegViaJunction(ctx, query, closures)
}

// excludeUntilOpen excludes each point at which the leg runs through a closure, and routes again.
// Unlike exclude_polygons, which closes a road from junction to junction, a point leaves the road
// usable for an endpoint on either side of it.
//
// A destination inside a closure has to be reached somehow. If its only access passes the closure's
// centre, that leg is the result.
func (r *ValhallaRouter) excludeUntilOpen(ctx context.Context, query Query, closures []api.RoadClosure) (*leg, error) {
	request := buildRequest(query)
	var onlyAccess *leg
	for len(request.ExcludeLocations) <= maxExclusionCount {
		candidate, err := r.fetchLeg(ctx, request)
		if candidate == nil {
			return onlyAccess, err
		}
		violations := findViolations(candidate.path, closures)
		if len(violations) == 0 {
			return candidate, nil
		}
		index := slices.IndexFunc(violations, func(violation crossing) bool { return !violation.includesDestination })
		if index < 0 && onlyAccess == nil {
			onlyAccess = candidate
		}
		exclusion := buildExclusion(violations[max(index, 0)], candidate.path)
		if slices.Contains(request.ExcludeLocations, exclusion) {
			break
		}
		request.ExcludeLocations = append(request.ExcludeLocations, exclusion)
		pinLocation(&request.Locations[0], candidate.path[0])
		pinLocation(&request.Locations[1], candidate.path[len(candidate.path)-1])
	}
	return onlyAccess, nil
}

// pinLocation keeps an endpoint on its road. If that is a dead end, Valhalla also tries the nearest
// through road, and would "avoid" a closure by starting or ending there.
func pinLocation(location *valhallaLocation, roadLocation api.Location) {
	location.Lat, location.Lon, location.SearchCutoff = roadLocation.Lat, roadLocation.Lng, pinnedSearchCutoffM
}

// buildExclusion covers as many of the closure's roads as it can without reaching an end of path.
func buildExclusion(violation crossing, path []api.Location) valhallaExclusion {
	coreRadiusM := min(measureCoreRadiusM(violation.closure, path[0]), measureCoreRadiusM(violation.closure, path[len(path)-1]))
	return valhallaExclusion{
		Lat:    violation.deepestLocation.Lat,
		Lon:    violation.deepestLocation.Lng,
		Radius: int(min(max(coreRadiusM-violation.centerDistanceM, minExclusionRadiusM), maxExclusionRadiusM)),
	}
}

// findLegViaJunction reaches a destination just behind a closure. When the origin is on the same or
// an adjoining edge, Valhalla searches forward only and enters no excluded edge, so the last edge
// is routed separately, from the junction at its open end.
func (r *ValhallaRouter) findLegViaJunction(ctx context.Context, query Query, closures []api.RoadClosure) (*leg, error) {
	junctions, err := r.fetchDestinationJunctions(ctx, query)
	if err != nil {
		return nil, err
	}
	for _, junction := range junctions {
		toJunction := query
		toJunction.To = junction
		first, err := r.excludeUntilOpen(ctx, toJunction, closures)
		if err != nil {
			return nil, err
		}
		second, err := r.fetchLeg(ctx, buildRequest(Query{From: junction, To: query.To, VehicleType: query.VehicleType}))
		if err != nil {
			return nil, err
		}
		if first == nil || second == nil || !isJoinable(first, second) {
			continue
		}
		if joined := joinLegs(first, second); len(findViolations(joined.path, closures)) == 0 {
			return joined, nil
		}
	}
	return nil, nil
}
