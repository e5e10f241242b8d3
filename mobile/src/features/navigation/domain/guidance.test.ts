import { getDistanceM, ruler, toLocation, toPoint } from '@/core/geo/geometry';

import {
  createFixes,
  createParkedFix,
  createRoute,
  describeEffects,
  driveRoute,
  locateWaypoint,
  SPEED_MPS,
  TWO_TURN_ROUTE,
  TWO_TURN_WAYPOINTS,
  type Waypoint,
} from './__fixtures__/drive';
import { getRemainingPath } from './routeGeometry';

/** Makes toBeCloseTo accept a difference of up to 5. */
const WITHIN_5 = -1;

describe('progress', () => {
  const { state } = driveRoute(TWO_TURN_ROUTE, createFixes(1, [0, 0], [0, 612], [300, 612]));

  it('starts with the first turn as the next step', () => {
    const { state: actual } = driveRoute(TWO_TURN_ROUTE, [createParkedFix([0, 0], 0)]);
    expect(actual.nextStep.maneuver).toBe('right');
    expect(actual.nextStepDistanceM).toBeCloseTo(600, WITHIN_5);
  });

  it('snaps the location and heading to the route', () => {
    expect(getDistanceM(state.location, toLocation(locateWaypoint([300, 600])))).toBeLessThan(2);
    expect(state.headingDeg).toBeCloseTo(90, 0);
  });

  it('moves on to the next step after a turn', () => {
    expect(state.nextStep.maneuver).toBe('left');
    expect(state.nextStepDistanceM).toBeCloseTo(300, WITHIN_5);
  });

  it('has half the distance and time left at half way', () => {
    expect(state.remainingDistanceM).toBeCloseTo(900, WITHIN_5);
    expect(state.remainingDurationMin).toBeCloseTo(5, 1);
  });

  it('removes the driven part from the remaining path', () => {
    const actual = getRemainingPath(state.geometry, state.progressM);
    expect(actual[0]).toEqual(state.location);
    expect(ruler.lineDistance(actual.map(toPoint))).toBeCloseTo(900, WITHIN_5);
  });
});

describe.each([1, 5])('announcements at %i s per fix', (intervalS) => {
  const fixes = createFixes(intervalS, ...TWO_TURN_WAYPOINTS);

  it('announces the departure, each turn once ahead and once at it, then the arrival', () => {
    const expected = [
      'depart',
      'ahead right',
      'now right',
      'ahead left',
      'now left',
      'ahead arrive',
      'arrive',
    ];
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, fixes))).toEqual(expected);
  });

  it('leaves 3 s to speak before the turn', () => {
    const [, announcementAtTurn] = driveRoute(TWO_TURN_ROUTE, fixes).effects;
    expect(announcementAtTurn?.timeS).toBeLessThan(600 / SPEED_MPS - 3);
  });

  it('adds a close second turn as "then"', () => {
    const waypoints: Waypoint[] = [
      [0, 0, 'depart'],
      [0, 600, 'right'],
      [60, 600, 'left'],
      [60, 1200, 'arrive'],
    ];
    const actual = describeEffects(
      driveRoute(createRoute(...waypoints), createFixes(intervalS, ...waypoints)),
    );
    expect(actual.slice(1, 3)).toEqual(['ahead right then left', 'now right then left']);
  });

  it('adds a second turn that is 25 s away only at the first', () => {
    const route = createRoute(
      [0, 0, 'depart'],
      [0, 600, 'right'],
      [200, 600, 'left'],
      [200, 1200, 'arrive'],
    );
    const actual = describeEffects(driveRoute(route, createFixes(intervalS, [0, 0], [0, 600])));
    expect(actual).toEqual(['depart', 'ahead right', 'now right then left']);
  });

  it('announces a turn only at it when there is no time to speak twice', () => {
    const route = createRoute([0, 0, 'depart'], [0, 60, 'left'], [-600, 60, 'arrive']);
    const actual = driveRoute(route, createFixes(intervalS, [0, 0], [0, 60]));
    expect(describeEffects(actual)).toEqual(['now left']);
  });

  it('resumes mid-route after a restart without the passed turns', () => {
    const actual = driveRoute(TWO_TURN_ROUTE, fixes.slice(0.45 * fixes.length));
    expect(describeEffects(actual)).toEqual([
      'depart',
      'ahead left',
      'now left',
      'ahead arrive',
      'arrive',
    ]);
  });
});

describe('a roundabout', () => {
  const waypoints: Waypoint[] = [
    [0, 0, 'depart'],
    [0, 300, 'roundabout'],
    [-20, 320],
    [0, 340],
    [20, 320],
    [300, 320, 'arrive'],
  ];
  const route = createRoute(...waypoints);
  Object.assign(route.steps[1], { roundaboutExit: 3, exitPolylineIndex: 4 });

  it('keeps its exit number until the exit', () => {
    const { state } = driveRoute(route, createFixes(1, ...waypoints.slice(0, 5)));
    expect(state.nextStep.roundaboutExit).toBe(3);
  });

  it('gives way to the next step after the exit', () => {
    const { state } = driveRoute(route, createFixes(1, ...waypoints.slice(0, 5), [40, 320]));
    expect(state.nextStep.maneuver).toBe('arrive');
  });
});

describe('arrival', () => {
  const emptyRoute = createRoute([0, 0, 'depart'], [0, 0, 'arrive']);

  it('shows a route of length 0 as arrived', () => {
    const expected = { hasArrived: true, remainingDistanceM: 0, remainingDurationMin: 0 };
    expect(driveRoute(emptyRoute, [createParkedFix([0, 0], 0)]).state).toMatchObject(expected);
  });

  it.each([0, 120])('tells a driver at a pickup %i m from the road so, once', (eastM) => {
    const fixes = [0, 5, 10, 15, 20].map((timeS) => createParkedFix([eastM, 0], timeS));
    expect(describeEffects(driveRoute(emptyRoute, fixes))).toEqual(['arrive']);
  });

  it('stays arrived while the driver parks nearby', () => {
    const { state } = driveRoute(
      TWO_TURN_ROUTE,
      createFixes(1, ...TWO_TURN_WAYPOINTS, [720, 1200]),
    );
    expect(state).toMatchObject({ hasArrived: true, isOffRoute: false });
  });

  it('is off route once the driver has gone far past the destination', () => {
    const { state } = driveRoute(
      TWO_TURN_ROUTE,
      createFixes(1, ...TWO_TURN_WAYPOINTS, [600, 1500]),
    );
    expect(state).toMatchObject({ hasArrived: false, isOffRoute: true });
  });

  it('does not arrive at the start of a loop that ends beside it', () => {
    const loop = createRoute([0, 0, 'depart'], [0, 300], [20, 300], [20, 0, 'arrive']);
    expect(driveRoute(loop, [createParkedFix([18, 0], 0)]).state.hasArrived).toBe(false);
  });
});
