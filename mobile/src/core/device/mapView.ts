import type { Location, RoadClosure, VehicleType } from '@/core/http/generated/types.gen';

export const MAX_REQUEST_PICKUPS = 10;

export type MapCamera =
  /** Keeps `center` in the middle of the padded area, with `headingDeg` pointing up. */
  | { mode: 'follow'; center: Location; headingDeg: number; zoom: number }
  /** Shows every location inside the padded area, north up. */
  | { mode: 'fit'; locations: Location[] }
  /** Leaves the camera where the driver moved it. */
  | { mode: 'free' };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapVehicle {
  type: VehicleType;
  location: Location;
  headingDeg: number;
  isOnDuty: boolean;
}

export interface MapRoute {
  path: Location[];
  /** A straight line that replaces a road route. It is drawn dashed. */
  isApproximate: boolean;
}

/** The map fills its parent and follows the theme. Zoom levels are those of 256-pixel tiles. */
export interface MapViewProps {
  camera: MapCamera;
  /** The edges that banners and sheets cover, in dp. */
  padding: MapPadding;
  vehicle?: MapVehicle;
  route?: MapRoute;
  pickup?: Location;
  dropoff?: Location;
  /** A dotted line in the pickup's colour: the way to it, or the part that has no road. */
  pickupLeg?: Location[];
  /** A dotted line in the drop-off's colour, for the part that has no road. */
  dropoffLeg?: Location[];
  /** The pickups of open requests. Only the first `MAX_REQUEST_PICKUPS` are drawn. */
  requestPickups?: Location[];
  /** Each is drawn to scale, with its label. */
  roadClosures?: RoadClosure[];
  /** Called when the driver drags or pinches. Without it the map ignores touches. */
  onGesture?: () => void;
}
