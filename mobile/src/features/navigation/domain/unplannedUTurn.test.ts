import {
  createFixes,
  createParkedFix,
  createRoute,
  describeEffects,
  driveRoute,
  offsetFix,
  TWO_TURN_ROUTE,
  removeVelocity,
  type Waypoint,
} from './__fixtures__/drive';
import { startNavigation } from './advanceNavigation';

describe.each([1, 5])('an unplanned U-turn at %i s per fix', (intervalS) => {
  const drive = (route, ...waypoints: Waypoint[]) =>
    driveRoute(route, createFixes(intervalS, ...waypoints));

  it('needs no server when the driver sets off the wrong way', () => {
    expect(describeEffects(drive(TWO_TURN_ROUTE, [0, 0], [0, -150]))).toEqual(['now u_turn']);
  });

  it('is also due when the wrong way bends at once', () => {
    expect(describeEffects(drive(TWO_TURN_ROUTE, [0, 0], [0, -3], [150, -3]))).toContain(
      'now u_turn',
    );
  });

  it('is also due when the wrong way runs beside the route at first', () => {
    const actual = drive(TWO_TURN_ROUTE, [0, 0], [0, -3], [40, -3], [40, 70], [150, 70]);
    expect(describeEffects(actual)).toContain('now u_turn');
  });

  it('is not due after a missed turn near the start, which needs a new route', () => {
    const route = createRoute([0, 0, 'depart'], [0, 45, 'left'], [-600, 45, 'arrive']);
    expect(describeEffects(drive(route, [0, 0], [0, 200]))).not.toContain('now u_turn');
  });

  it('is due on the wrong way without speed and heading', () => {
    const fixes = createFixes(intervalS, [0, 0], [0, -190]).map(removeVelocity);
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, fixes))).toContain('now u_turn');
  });

  it('is due after a GPS gap has hidden a wrong way that bends', () => {
    const fixes = createFixes(intervalS, [0, 0], [0, -10], [330, -10]);
    const visibleFixes = fixes.filter(({ at }) => at === 0 || at >= 30_000);
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, visibleFixes))).toContain('now u_turn');
  });

  it.each([190, 450])('leads back into guidance after a restart %i m along the route', (northM) => {
    const { state } = drive(TWO_TURN_ROUTE, [0, northM], [0, northM - 90], [0, northM]);
    expect(state.progressM).toBeCloseTo(northM, -1);
  });

  it('is not due if a GPS gap has hidden a right start and a missed turn', () => {
    const fixes = createFixes(intervalS, [0, 0], [0, 300], [300, 300]);
    const visibleFixes = fixes.filter(({ at }) => at === 0 || at >= 45_000);
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, visibleFixes))).not.toContain('now u_turn');
  });

  it('is not due after a missed turn that follows a hairpin at the start', () => {
    const hairpin: Waypoint[] = [
      [0, 0, 'depart'],
      [0, 35],
      [25, 35],
    ];
    const route = createRoute(...hairpin, [25, -60, 'left'], [600, -60, 'arrive']);
    expect(describeEffects(drive(route, ...hairpin, [25, -220]))).not.toContain('now u_turn');
  });

  describe('on a route that doubles back beside the wrong road', () => {
    const route = createRoute(
      [0, 0, 'depart'],
      [0, -15],
      [-15, -15],
      [-15, 100],
      [-600, 100, 'arrive'],
    );
    const wrongWay: Waypoint[] = [
      [0, 0],
      [0, 100],
      [100, 120],
    ];
    const fixes = createFixes(intervalS, ...wrongWay).map((fix) => offsetFix(fix, -12, 0));

    it('is due once the roads part', () => {
      expect(driveRoute(route, fixes).state.nextStep.maneuver).toBe('u_turn');
    });

    it('takes progress back to the start', () => {
      expect(driveRoute(route, fixes).state.progressM).toBe(0);
    });
  });

  it('is not called for by a hairpin at the start', () => {
    const waypoints: Waypoint[] = [
      [0, 0, 'depart'],
      [0, 10],
      [15, 10],
      [15, -600, 'arrive'],
    ];
    expect(describeEffects(drive(createRoute(...waypoints), ...waypoints))).not.toContain(
      'now u_turn',
    );
  });
});

describe('a new route in which the server planned no U-turn', () => {
  const routeBack = createRoute([-200, 200, 'depart'], [0, 200, 'left'], [0, 600, 'arrive']);
  const wrongTurn: Waypoint[] = [
    [0, 0],
    [0, 200],
    [-200, 200],
  ];

  function getFirstManeuver(route, fixes) {
    const { pose } = driveRoute(TWO_TURN_ROUTE, fixes).state.tracker;
    return startNavigation(route, pose, pose.fix.at).state.nextStep.maneuver;
  }

  it('gets one if it leads back from a sharp bend', () => {
    expect(getFirstManeuver(routeBack, createFixes(1, ...wrongTurn, [-198, 190]))).toBe('u_turn');
  });

  it('gets one if it leads back and the fixes have no heading', () => {
    const fixes = createFixes(1, ...wrongTurn).map(removeVelocity);
    expect(getFirstManeuver(routeBack, fixes)).toBe('u_turn');
  });

  it('gets none if the driver has already turned round', () => {
    expect(getFirstManeuver(routeBack, createFixes(1, ...wrongTurn, [-185, 200]))).toBe('left');
  });

  it('gets none if the vehicle has driven on along it', () => {
    const routeOnward = createRoute([-140, 200, 'depart'], [-600, 200, 'arrive']);
    expect(getFirstManeuver(routeOnward, createFixes(1, ...wrongTurn))).toBe('arrive');
  });

  it('gets one if the parked vehicle points the other way', () => {
    const actual = driveRoute(TWO_TURN_ROUTE, [createParkedFix([0, 0], 0)], 180);
    expect(describeEffects(actual)).toEqual(['now u_turn']);
  });
});

test('a U-turn is spoken at the fix that shows it, even if that fix is off the route', () => {
  const actual = driveRoute(TWO_TURN_ROUTE, [
    createParkedFix([0, 0], 0),
    ...createFixes(5, [0, 0], [0, -80]).slice(1),
  ]);
  expect(describeEffects(actual)).toEqual(['depart', 'now u_turn']);
});

test('a U-turn is due at the first fix after a GPS gap on the wrong way', () => {
  const fixes = createFixes(1, [0, 0], [0, -160]);
  const actual = driveRoute(TWO_TURN_ROUTE, [{ ...fixes[0], speedMps: 2 }, fixes.at(-1)]);
  expect(describeEffects(actual)).toEqual(['now u_turn']);
});

test('a U-turn is due although one fix on the wrong way matched the leg after a hairpin', () => {
  const route = createRoute([0, 0, 'depart'], [10, -21], [-12, -14], [-400, -300, 'arrive']);
  const [, fix, ...laterFixes] = createFixes(5, [0, 0], [-125, 125]);
  const misleadingFix = { ...offsetFix(fix, 8, -25), accuracyM: 15, speedMps: 6, headingDeg: 260 };

  const actual = driveRoute(route, [createParkedFix([0, 0], 0), misleadingFix, ...laterFixes]);

  expect(describeEffects(actual)).toContain('now u_turn');
});

test('a burst of bad fixes after a GPS gap at the start calls for no U-turn', () => {
  const [firstFix, ...laterFixes] = createFixes(1, [0, 0], [0, 160]);
  const burst = laterFixes.slice(-4).map((fix) => offsetFix(fix, 120, 0));
  expect(describeEffects(driveRoute(TWO_TURN_ROUTE, [firstFix, ...burst]))).toEqual(['depart']);
});
