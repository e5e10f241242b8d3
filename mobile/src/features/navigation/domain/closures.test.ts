import { toLocation } from '@/core/geo/geometry';

import { createClosure, locateWaypoint, type Waypoint } from './__fixtures__/drive';
import { findClosedStretches, findTripClosures } from './closures';
import { measurePath } from './routeGeometry';

const locate = (waypoint: Waypoint) => toLocation(locateWaypoint(waypoint));
const createPath = (...waypoints: Waypoint[]) => waypoints.map(locate);

describe('findClosedStretches', () => {
  function listRanges(path, closure) {
    const stretches = findClosedStretches(measurePath(path).segments, [closure]);
    return stretches.map(({ entryM, exitM }) => [Math.round(entryM), Math.round(exitM)]);
  }

  it('finds a closure between two distant vertices', () => {
    const actual = listRanges(createPath([0, 0], [0, 1000]), createClosure([30, 500], 50));
    expect(actual).toEqual([[460, 540]]);
  });

  it('joins the segments inside a closure', () => {
    const path = createPath([0, 0], [0, 500], [500, 500]);
    expect(listRanges(path, createClosure([0, 500], 50))).toEqual([[450, 550]]);
  });

  it('finds both legs of a hairpin', () => {
    const path = createPath([-30, 0], [-30, 500], [30, 500], [30, 0]);
    expect(listRanges(path, createClosure([0, 200], 50))).toHaveLength(2);
  });

  it('ignores a closure beside the road', () => {
    expect(listRanges(createPath([0, 0], [0, 1000]), createClosure([51, 500], 50))).toEqual([]);
  });
});

describe('findTripClosures', () => {
  /** Both stops are 200 m from the road. */
  const trip = {
    pickup: locate([200, 0]),
    dropoff: locate([200, 1000]),
    path: createPath([0, 0], [0, 1000]),
  };

  it('names the closed parts in driving order', () => {
    const centers: Waypoint[] = [
      [200, 1000],
      [900, 900],
      [0, 500],
      [200, 0],
    ];
    const closures = centers.map((center) => createClosure(center, 50));
    const actual = findTripClosures(closures, trip).map(({ part }) => part);
    expect(actual).toEqual(['pickup', 'route', 'dropoff']);
  });

  it('lists a closure over a stop and its road once, at the stop', () => {
    const closure = createClosure([100, 1000], 150);
    expect(findTripClosures([closure], trip)).toEqual([{ closure, part: 'dropoff' }]);
  });
});
