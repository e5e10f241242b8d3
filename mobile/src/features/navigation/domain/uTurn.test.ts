import {
  createFixes,
  createParkedFix,
  createRoute,
  describeEffects,
  driveRoute,
  listRerouteTimesS,
  removeVelocity,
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

  it('is over on the way back without speed and heading', () => {
    const fixes = createFixes(intervalS, [0, 0], [0, -160], [0, -10]).map(removeVelocity);
    expect(driveRoute(U_TURN_ROUTE, fixes).state.nextStep.maneuver).toBe('right');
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
