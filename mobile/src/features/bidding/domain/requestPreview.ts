import { decodePolyline } from '@/core/geo/geometry';
import type { RideRequest, RoadClosure, Route } from '@/core/http/generated/types.gen';
import { findTripClosures, type TripClosure } from '@/features/navigation/domain/closures';

/** The median ratio of road distance to straight-line distance in the town. */
const ROAD_DISTANCE_RATIO = 1.7;

/** The drive from the driver's position to a pickup. */
export interface PickupLeg {
  /** Undefined while it loads, and if routing fails. */
  route: Route | undefined;
  /** The route's length, or the straight line without one. */
  distanceKm: number;
  /** The route's length, or an estimate of it. */
  roadKm: number;
}

/** What the driver sees and hears of a request before bidding. */
export interface RequestPreview {
  request: RideRequest;
  /** Null while the driver's position is old. */
  pickupLeg: PickupLeg | null;
  /** The first closure on either leg. */
  tripClosure: TripClosure | undefined;
}

interface PreviewContext {
  pickupRoute: Route | undefined;
  hasRecentFix: boolean;
  roadClosures: RoadClosure[];
}

function getPickupLeg(request: RideRequest, route: Route | undefined): PickupLeg | null {
  const distanceKm = route?.distanceKm ?? request.pickupDistanceKm;
  if (distanceKm === undefined) return null;
  return { route, distanceKm, roadKm: route ? distanceKm : distanceKm * ROAD_DISTANCE_RATIO };
}

function findFirstClosure(
  { pickup, dropoff, polyline, isApproximate }: RideRequest,
  { pickupRoute, roadClosures }: PreviewContext,
): TripClosure | undefined {
  if (roadClosures.length === 0) return undefined;
  // An approximate polyline is a straight line, which says nothing about the road.
  const path = [pickupRoute?.polyline ?? '', isApproximate ? '' : polyline].flatMap(decodePolyline);
  return findTripClosures(roadClosures, { pickup, dropoff, path })[0];
}

export function createRequestPreview(
  request: RideRequest,
  context: PreviewContext,
): RequestPreview {
  return {
    request,
    pickupLeg: context.hasRecentFix ? getPickupLeg(request, context.pickupRoute) : null,
    tripClosure: findFirstClosure(request, context),
  };
}

/** Orders requests nearest first, and oldest first where the distances are equal or withheld. */
export function comparePreviews(first: RequestPreview, second: RequestPreview): number {
  return (
    (first.pickupLeg?.roadKm ?? 0) - (second.pickupLeg?.roadKm ?? 0) ||
    Date.parse(first.request.createdAt) - Date.parse(second.request.createdAt)
  );
}
