import {
  createFixes,
  createParkedFix,
  createRoute,
  describeEffects,
  driveRoute,
  listRerouteTimesS,
  offsetFix,
  TWO_TURN_ROUTE,
  type Waypoint,
} from './__fixtures__/drive';
import { startNavigation } from './advanceNavigation';

/** The server's route for a vehicle that heads south. */
const U_TURN_ROUTE = createRoute(
  [0, 0, 'depart'],
  [0, 0, 'u_turn'],
  [0, 600, 'right'],
  [600, 600, 'arrive'],
);

const removeVelocity = (fix) => ({ ...fix, speedMps: 0, headingDeg: null });

describe.each([1, 5])('a U-turn at %i s per fix', (intervalS) => {
  const drive = (route, ...waypoints: Waypoint[]) =>
    driveRoute(route, createFixes(intervalS, ...waypoints));

  it('is spoken once, and driving on to find a place for it is not off the route', () => {
    expect(describeEffects(drive(U_TURN_ROUTE, [0, 0], [0, -190]))).toEqual(['now u_turn']);
  });

  it('stays the next step round a bend', () => {
    const { state } = drive(U_TURN_ROUTE, [0, 0], [0, -60], [-60, -60], [-100, 20]);
    expect(state.nextStep.maneuver).toBe('u_turn');
  });

  it('is over once the vehicle has turned, before it is back on the route', () => {
    const { state } = drive(U_TURN_ROUTE, [0, 0], [0, -60], [-110, -60], [-60, -60]);
    expect(state.nextStep.maneuver).toBe('right');
  });

  it('leads into the guidance of the route', () => {
    const actual = describeEffects(drive(U_TURN_ROUTE, [0, 0], [0, -100], [0, 400]));
    expect(actual).toEqual(['now u_turn', 'depart', 'ahead right']);
  });

  it('is replaced by a reroute if the driver ignores it', () => {
    expect(listRerouteTimesS(drive(U_TURN_ROUTE, [0, 0], [0, -400]))).not.toEqual([]);
  });

  it('is replaced by a reroute once the driver has turned twice and still missed the route', () => {
    const wrongRoads: Waypoint[] = [
      [0, -100],
      [0, -10],
      [-170, -10],
      [0, -10],
      [0, -190],
    ];
    expect(listRerouteTimesS(drive(U_TURN_ROUTE, [0, 0], ...wrongRoads))).not.toEqual([]);
  });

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

  it('is over on the way back without speed and heading', () => {
    const fixes = createFixes(intervalS, [0, 0], [0, -160], [0, -10]).map(removeVelocity);
    expect(driveRoute(U_TURN_ROUTE, fixes).state.nextStep.maneuver).toBe('right');
  });

  it('is due after a GPS gap has hidden a wrong way that bends', () => {
    const fixes = createFixes(intervalS, [0, 0], [0, -10], [330, -10]);
    const visibleFixes = fixes.filter(({ at }) => at === 0 || at >= 30_000);
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, visibleFixes))).toContain('now u_turn');
  });

  it('stays the next step round a sharp bend beside the way that the vehicle came', () => {
    const { state } = drive(U_TURN_ROUTE, [0, 0], [0, -100], [60, -50]);
    expect(state.nextStep.maneuver).toBe('u_turn');
  });

  it('is spoken again if the driver turns and then goes the wrong way again', () => {
    const actual = drive(U_TURN_ROUTE, [0, 0], [0, -130], [0, -60], [0, -190]);
    expect(describeEffects(actual)).toEqual(['now u_turn', 'now u_turn']);
  });

  it('is over if the driver ignores it and joins the route farther on, without a reroute', () => {
    const { state } = drive(U_TURN_ROUTE, [0, 0], [0, -100], [300, -100], [300, 600], [450, 600]);
    expect([state.nextStep.maneuver, state.isOffRoute]).toEqual(['arrive', false]);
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

  it('makes no progress along a later part of the route that runs beside the wrong road', () => {
    const route = createRoute(
      [0, 0, 'depart'],
      [0, 0, 'u_turn'],
      [0, 100, 'right'],
      [100, 100],
      [40, -100],
      [40, -600, 'arrive'],
    );
    expect(drive(route, [0, 0], [0, -190]).state.progressM).toBe(0);
  });

  describe('on a route round a block', () => {
    const route = createRoute(
      [0, 0, 'depart'],
      [0, 0, 'u_turn'],
      [0, 150, 'right'],
      [100, 150, 'right'],
      [100, 0, 'left'],
      [180, 0, 'arrive'],
    );

    it('is over if the driver takes the other side of the block', () => {
      const { state } = drive(route, [0, 0], [0, -70], [100, -70], [100, 0], [180, 0]);
      expect(state.hasArrived).toBe(true);
    });

    it('is over after a restart on its far side', () => {
      expect(drive(route, [100, 70], [100, 0], [180, 0]).state.hasArrived).toBe(true);
    });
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

describe('a heading that reverses between two fixes while a U-turn is due', () => {
  const hairpinRoute = createRoute(
    [0, 0, 'depart'],
    [0, 0, 'u_turn'],
    [0, 45],
    [12, 45],
    [12, -600, 'arrive'],
  );

  function getNextManeuver(speedMps) {
    const fixes = [
      { ...createParkedFix([12, 50], 0), speedMps, headingDeg: 340 },
      { ...createParkedFix([10, 10], 5), speedMps, headingDeg: 180 },
    ];
    return driveRoute(hairpinRoute, fixes, 340).state.nextStep.maneuver;
  }

  it('is a hairpin at cruising speed, although the fix is nearer to the leg before it', () => {
    expect(getNextManeuver(9)).toBe('u_turn');
  });

  it('is the U-turn at low speed', () => {
    expect(getNextManeuver(4)).toBe('arrive');
  });
});

test('a U-turn is spoken at the fix that shows it, even if that fix is off the route', () => {
  const actual = driveRoute(TWO_TURN_ROUTE, [
    createParkedFix([0, 0], 0),
    ...createFixes(5, [0, 0], [0, -80]).slice(1),
  ]);
  expect(describeEffects(actual)).toEqual(['depart', 'now u_turn']);
});

test('a U-turn is spoken if its route arrives in a GPS gap', () => {
  const pose = { fix: createParkedFix([0, 60], 0), headingDeg: 180, track: [] };
  expect(describeEffects(startNavigation(U_TURN_ROUTE, pose, 13_000))).toEqual(['now u_turn']);
});

test('a U-turn is due although the road after it runs almost the way of the vehicle', () => {
  const route = createRoute(
    [0, 0, 'depart'],
    [0, 0, 'u_turn'],
    [0, 45, 'sharp_right'],
    [300, -400, 'arrive'],
  );
  const [fix] = createFixes(1, [0, 25], [0, 0]);
  expect(driveRoute(route, [fix], 180).state.nextStep.maneuver).toBe('u_turn');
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

test('a U-turn is due although the vehicle, short of a hairpin, heads as the route starts', () => {
  const route = createRoute(
    [12, 0, 'depart'],
    [12, 0, 'u_turn'],
    [12, 40],
    [0, 40],
    [0, -600, 'arrive'],
  );
  const [fix] = createFixes(1, [7, 10], [7, 40]);
  expect(describeEffects(driveRoute(route, [fix], 0))).toEqual(['now u_turn']);
});

test('a burst of bad fixes after a GPS gap at the start calls for no U-turn', () => {
  const [firstFix, ...laterFixes] = createFixes(1, [0, 0], [0, 160]);
  const burst = laterFixes.slice(-4).map((fix) => offsetFix(fix, 120, 0));
  expect(describeEffects(driveRoute(TWO_TURN_ROUTE, [firstFix, ...burst]))).toEqual(['depart']);
});

test('a U-turn stays due when the vehicle drives up to the start of the route and stops', () => {
  const [fix] = createFixes(1, [0, 60], [0, 0]);
  const { state } = driveRoute(U_TURN_ROUTE, [fix, createParkedFix([0, 10], 5)], 180);
  expect(state.nextStep.maneuver).toBe('u_turn');
});

test('a restart in the middle of the route does not repeat its U-turn', () => {
  expect(describeEffects(driveRoute(U_TURN_ROUTE, [createParkedFix([0, 150], 0)]))).toEqual([
    'depart',
  ]);
});
