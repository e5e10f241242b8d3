import { decodePolyline, ruler, toLocation, toPoint, type Point } from '@/core/geo/geometry';
import type { Location, Route, RouteStep } from '@/core/http/generated/types.gen';

export interface Segment {
  start: Point;
  end: Point;
  /** The distance along the route to `start`. */
  startM: number;
  lengthM: number;
  bearingDeg: number;
}

export interface MeasuredStep {
  step: RouteStep;
  /** The index of `step` in the route's steps. */
  index: number;
  /** The distance along the route to the maneuver. */
  progressM: number;
  /** The distance to the maneuver's end, which for a roundabout is its exit. */
  endM: number;
}

export interface RoutePosition {
  point: Point;
  segmentIndex: number;
  progressM: number;
  bearingDeg: number;
}

/** A route's measurements, computed once so that no fix has to walk the whole route. */
export interface RouteGeometry {
  start: Point;
  /** Empty for a route of length 0. */
  segments: Segment[];
  steps: MeasuredStep[];
  arrival: MeasuredStep;
  lengthM: number;
}

/** Returns the path's segments, and the distance along it to each vertex. */
export function measurePath(path: Location[]): { segments: Segment[]; vertexProgressM: number[] } {
  const points = path.map(toPoint);
  const segments: Segment[] = [];
  const vertexProgressM: number[] = [];
  let totalM = 0;
  for (const [index, end] of points.entries()) {
    const start = points[index - 1] ?? end;
    const lengthM = ruler.distance(start, end);
    if (lengthM > 0) {
      segments.push({ start, end, startM: totalM, lengthM, bearingDeg: getBearingDeg(start, end) });
    }
    totalM += lengthM;
    vertexProgressM.push(totalM);
  }
  return { segments, vertexProgressM };
}

export function measureRoute(route: Route): RouteGeometry {
  const path = decodePolyline(route.polyline);
  const { segments, vertexProgressM } = measurePath(path);
  const lengthM = vertexProgressM.at(-1) ?? 0;
  const steps = route.steps.map((step, index) => ({
    step,
    index,
    progressM: vertexProgressM[step.polylineIndex] ?? lengthM,
    endM: vertexProgressM[step.exitPolylineIndex ?? step.polylineIndex] ?? lengthM,
  }));
  const [start] = path;
  const arrival = steps.at(-1);
  if (!start || !arrival) {
    throw new Error(`route has ${path.length} vertices and ${steps.length} steps`);
  }
  return { start: toPoint(start), segments, steps, arrival, lengthM };
}

/** Returns the point `progressM` along the route, or the nearer end of `segment` if it is outside. */
export function getPointOnSegment({ start, end, startM }: Segment, progressM: number): Point {
  return ruler.along([start, end], progressM - startM);
}

/** Returns the position at `progressM`, searching from `origin` in either direction. */
export function movePosition(
  segments: Segment[],
  origin: RoutePosition,
  progressM: number,
): RoutePosition {
  let { segmentIndex } = origin;
  while ((segments[segmentIndex + 1]?.startM ?? Infinity) <= progressM) segmentIndex++;
  while (segmentIndex > 0 && (segments[segmentIndex]?.startM ?? 0) > progressM) segmentIndex--;
  const segment = segments[segmentIndex];
  if (!segment) return origin;
  return {
    point: getPointOnSegment(segment, progressM),
    segmentIndex,
    progressM: clamp(progressM, 0, segment.startM + segment.lengthM),
    bearingDeg: segment.bearingDeg,
  };
}

/** Returns the bearing from `from` to the point `distanceM` along the route from `position`. */
export function getBearingAheadDeg(
  { segments }: RouteGeometry,
  position: RoutePosition,
  distanceM: number,
  from: Point = position.point,
): number {
  const { point } = movePosition(segments, position, position.progressM + distanceM);
  return ruler.distance(from, point) > 0 ? getBearingDeg(from, point) : position.bearingDeg;
}

export function getStartPosition({
  start,
  segments,
}: Pick<RouteGeometry, 'start' | 'segments'>): RoutePosition {
  return { point: start, segmentIndex: 0, progressM: 0, bearingDeg: segments[0]?.bearingDeg ?? 0 };
}

/** Returns the line from `progressM` to the end. Its cost grows with the route's length. */
export function getRemainingPath({ segments }: RouteGeometry, progressM: number): Location[] {
  const remainingSegments = segments.filter(({ startM, lengthM }) => startM + lengthM > progressM);
  const [firstSegment] = remainingSegments;
  if (!firstSegment) {
    return [];
  }
  const vertices = remainingSegments.map((segment) => segment.end);
  return [getPointOnSegment(firstSegment, progressM), ...vertices].map(toLocation);
}

/** Returns degrees clockwise from north, from 0 to 360. */
export function getBearingDeg(from: Point, to: Point): number {
  return (ruler.bearing(from, to) + 360) % 360;
}

/** Returns the angle between two bearings, from 0 to 180. */
export function getAngleDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(((firstDeg - secondDeg + 540) % 360) - 180);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
