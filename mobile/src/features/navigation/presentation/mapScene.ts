import type { MapCamera, MapPadding, MapRoute, MapVehicle } from '@/core/device/mapView';
import type { LocationFix } from '@/core/geo/locationFix';
import type { Location, VehicleType } from '@/core/http/generated/types.gen';

import { isFollowingRoute, type NavigationState } from '../domain/navigationState';
import { getBearingAheadDeg } from '../domain/routeGeometry';

export type CameraMode = 'follow' | 'overview' | 'free';

/** The measured heights of the screen's three parts, in dp. */
export interface MapLayout {
  headerHeight: number;
  uncoveredHeight: number;
  panelHeight: number;
}

const CRUISE_ZOOM = 16.3;
const TURN_ZOOM = 17;
const TURN_ZOOM_DISTANCE_M = 300;
/** Zooming in any earlier would move the turn under the banner. */
const SHORT_SCREEN_TURN_ZOOM_DISTANCE_M = 120;
const LOOKAHEAD_DISTANCE_M = 30;
const MAX_LOOKAHEAD_TURN_DEG = 45;
/** The fraction of the uncovered height that stays below the followed vehicle. */
const REAR_VIEW_FRACTION = 0.24;
/** Before a U-turn the route lies behind the vehicle. */
const U_TURN_REAR_VIEW_FRACTION = 0.45;
const MIN_REAR_VIEW_DP = 48;
const CONTROL_INSET_DP = 68;
const CREDIT_INSET_DP = 24;

export function getMapVehicle(
  fix: LocationFix | null,
  guidance: NavigationState | null,
  type: VehicleType,
): MapVehicle | undefined {
  if (!fix) return undefined;
  const { lat, lng } = guidance?.location ?? fix;
  const headingDeg = guidance?.headingDeg ?? fix.headingDeg ?? 0;
  return { type, location: { lat, lng }, headingDeg, isOnDuty: true };
}

export function getStraightRoute(
  vehicle: MapVehicle | undefined,
  destination: Location,
): MapRoute | undefined {
  return vehicle && { path: [vehicle.location, destination], isApproximate: true };
}

/** Aims at the road ahead, so that the map does not swing with each kink of a hill lane. */
function getCameraHeadingDeg(guidance: NavigationState): number {
  const { headingDeg, geometry, tracker } = guidance;
  if (!isFollowingRoute(guidance)) return headingDeg;
  const lookaheadDeg = getBearingAheadDeg(geometry, tracker.position, LOOKAHEAD_DISTANCE_M);
  const turnDeg = ((lookaheadDeg - headingDeg + 540) % 360) - 180;
  const limitedTurnDeg = Math.sign(turnDeg) * Math.min(Math.abs(turnDeg), MAX_LOOKAHEAD_TURN_DEG);
  return (headingDeg + limitedTurnDeg + 360) % 360;
}

interface CameraSubjects {
  guidance: NavigationState | null;
  vehicle: MapVehicle | undefined;
  route: MapRoute | undefined;
  destination: Location;
  isShortScreen: boolean;
}

/** Follows the vehicle while there is a route to drive, and otherwise frames it with its stop. */
export function getMapCamera(mode: CameraMode, subjects: CameraSubjects): MapCamera {
  const { guidance, vehicle, route, destination, isShortScreen } = subjects;
  if (mode === 'free') return { mode };
  if (mode === 'follow' && vehicle && guidance && !guidance.hasArrived) {
    const zoomDistanceM = isShortScreen ? SHORT_SCREEN_TURN_ZOOM_DISTANCE_M : TURN_ZOOM_DISTANCE_M;
    const zoom = guidance.nextStepDistanceM <= zoomDistanceM ? TURN_ZOOM : CRUISE_ZOOM;
    const headingDeg = getCameraHeadingDeg(guidance);
    return { mode, center: vehicle.location, headingDeg, zoom };
  }
  const vehicleLocations = vehicle ? [vehicle.location] : [];
  return { mode: 'fit', locations: [...vehicleLocations, ...(route?.path ?? []), destination] };
}

export function getMapPadding(
  camera: MapCamera,
  layout: MapLayout,
  isUTurnDue = false,
): MapPadding {
  const { headerHeight: top, uncoveredHeight, panelHeight: bottom } = layout;
  if (camera.mode === 'fit') {
    return {
      top,
      bottom: bottom + CREDIT_INSET_DP,
      left: CONTROL_INSET_DP,
      right: CONTROL_INSET_DP,
    };
  }
  // The camera centres on the padded area, so more top padding moves the vehicle down.
  const rearViewFraction = isUTurnDue ? U_TURN_REAR_VIEW_FRACTION : REAR_VIEW_FRACTION;
  const rearViewDp = Math.max(uncoveredHeight * rearViewFraction, MIN_REAR_VIEW_DP);
  return { top: top + Math.max(0, uncoveredHeight - 2 * rearViewDp), bottom, left: 0, right: 0 };
}
