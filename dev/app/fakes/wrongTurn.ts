import { getDistanceM, ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { Location } from '@/core/http/generated/types.gen';

const CANDIDATE_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const CANDIDATE_DISTANCE_M = 600;
/** Twice the distance at which the app's guidance reroutes. */
const OFF_ROUTE_DISTANCE_M = 100;

type PathFinder = (destination: Location) => Promise<Location[]>;

/** Returns the distance along `path` at which it is clearly off `route`, or Infinity. */
function measureDepartureM(path: Location[], route: Location[]): number {
  const line = route.map(toPoint);
  const index = path.findIndex((location) => {
    const nearest = toLocation(ruler.pointOnLine(line, toPoint(location)).point);
    return getDistanceM(location, nearest) > OFF_ROUTE_DISTANCE_M;
  });
  return index < 0 ? Infinity : ruler.lineDistance(path.slice(0, index + 1).map(toPoint));
}

/** Routes to points all around `origin`, and returns the path that leaves `route` soonest. */
export async function findWrongTurn(
  origin: Location,
  route: Location[],
  findPath: PathFinder,
): Promise<Location[]> {
  // A point with no road near it has no route.
  const results = await Promise.allSettled(
    CANDIDATE_BEARINGS_DEG.map((bearingDeg) =>
      findPath(toLocation(ruler.destination(toPoint(origin), CANDIDATE_DISTANCE_M, bearingDeg))),
    ),
  );
  const [wrongTurn] = results
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .map((path) => ({ path, departureM: measureDepartureM(path, route) }))
    .filter(({ departureM }) => Number.isFinite(departureM))
    .sort((first, second) => first.departureM - second.departureM);
  if (!wrongTurn) throw new Error(`No road leaves the route near ${origin.lat},${origin.lng}.`);
  return wrongTurn.path;
}
