import type { Location, RoadClosure } from '@/core/http/generated/types.gen';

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
  roadClosures?: RoadClosure[];
  /** Called when the driver drags or pinches. Without it the map ignores touches. */
  onGesture?: () => void;
}
