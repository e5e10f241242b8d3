import fc from 'fast-check';

import {
  createFixes,
  createParkedFix,
  createRoute,
  describeEffects,
  driveRoute,
  listRerouteTimesS,
  offsetFix,
  removeVelocity,
  SPEED_MPS,
  TWO_TURN_ROUTE,
  TWO_TURN_WAYPOINTS,
  type Waypoint,
} from './__fixtures__/drive';
import { advanceNavigation, checkGpsSignal } from './advanceNavigation';

describe.each([1, 5])('GPS errors at %i s per fix', (intervalS) => {
  const fixes = createFixes(intervalS, ...TWO_TURN_WAYPOINTS);
  const cleanEffects = describeEffects(driveRoute(TWO_TURN_ROUTE, fixes));
  /** At this fix the vehicle is 120 m before the first turn. */
  const fixIndex = 60 / intervalS;
  const fix = fixes[fixIndex]!;
  const { state } = driveRoute(TWO_TURN_ROUTE, fixes.slice(0, fixIndex));

  it('keeps the steps in order on hairpin legs 20 m apart with 15 m of noise', () => {
    const waypoints: Waypoint[] = [
      [-100, 0, 'depart'],
      [300, 0, 'sharp_left'],
      [300, 20],
      [0, 20, 'sharp_right'],
      [0, 40],
      [300, 40, 'left'],
      [300, 400, 'arrive'],
    ];
    const exactFixes = createFixes(intervalS, ...waypoints);
    const errorM = fc.integer({ min: -15, max: 15 });
    const noisyFixes = fc.tuple(
      ...exactFixes.map((exact) =>
        fc.tuple(errorM, errorM).map((error) => offsetFix(exact, ...error)),
      ),
    );

    fc.assert(
      fc.property(noisyFixes, (drivenFixes) => {
        const effects = describeEffects(driveRoute(createRoute(...waypoints), drivenFixes));
        const actual = effects.filter((effect) => !effect.startsWith('ahead'));
        expect(actual).toEqual([
          'depart',
          'now sharp_left',
          'now sharp_right',
          'now left',
          'arrive',
        ]);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['beside', 80, 0],
    ['ahead on', 0, 80],
    ['behind on', 0, -80],
  ])('changes nothing for one fix 80 m %s the route', (_, eastM, northM) => {
    const actual = advanceNavigation(state, offsetFix(fix, eastM, northM), fix.at);
    expect(actual).toEqual({ state: { ...state, tracker: expect.anything() }, effects: [] });
  });

  it.each([60, 200])('is not misled by 5 s of fixes %i m sideways', (eastM) => {
    const burstFixes = fixes.map((each) =>
      each.at >= 20_000 && each.at < 25_000 ? offsetFix(each, eastM, 0) : each,
    );
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, burstFixes))).toEqual(cleanEffects);
  });

  it.each([32, 60])('keeps guiding with fixes that are %i m off and say so', (accuracyM) => {
    const weakFixes = fixes.map((each) => ({ ...offsetFix(each, accuracyM, 0), accuracyM }));
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, weakFixes))).toEqual(cleanEffects);
  });

  describe('weak fixes that have neither speed nor heading', () => {
    const weakFixes = fixes.map((each) => ({
      ...each,
      accuracyM: 50,
      speedMps: 0,
      headingDeg: null,
    }));

    it('give the same guidance', () => {
      expect(describeEffects(driveRoute(TWO_TURN_ROUTE, weakFixes))).toEqual(cleanEffects);
    });

    it('do not leave progress behind the vehicle', () => {
      const actual = driveRoute(
        TWO_TURN_ROUTE,
        weakFixes.filter(({ at }) => at <= 200_000),
      );
      expect(Math.abs(actual.state.progressM - 200 * SPEED_MPS)).toBeLessThan(10);
    });

    it('announce a turn at the first fix after a gap', () => {
      const actual = driveRoute(TWO_TURN_ROUTE, [weakFixes[0], weakFixes[50 / intervalS]]);
      expect(describeEffects(actual)).toEqual(['depart', 'ahead right']);
    });
  });

  it('still reroutes a wrong turn with weak fixes', () => {
    const weakFixes = createFixes(intervalS, [0, 0], [0, 200], [-400, 200]).map((each) => ({
      ...each,
      accuracyM: 60,
    }));
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, weakFixes))).toContain('reroute');
  });

  it('reports weak GPS for an unusable fix and otherwise ignores it', () => {
    const actual = advanceNavigation(state, { ...fix, accuracyM: 101 }, fix.at);
    expect(actual).toEqual({ state: { ...state, gpsSignal: 'weak' }, effects: [] });
  });

  it('says once that GPS is lost', () => {
    const lost = checkGpsSignal(state, fix.at + 20_000);
    expect(lost.effects).toEqual([{ type: 'gpsLost' }]);
    expect(checkGpsSignal(lost.state, fix.at + 40_000).effects).toEqual([]);
  });

  it('repeats the way to go when GPS is back', () => {
    const actual = advanceNavigation(checkGpsSignal(state, fix.at + 20_000).state, fix, fix.at);
    expect(actual).toMatchObject({ state: { gpsSignal: 'good' }, effects: [{ type: 'depart' }] });
  });

  it('does not speak a turn that the vehicle has passed since the fix was taken', () => {
    const lateFix = fixes[70 / intervalS];
    expect(advanceNavigation(state, lateFix, lateFix.at + 9000).effects).toEqual([]);
  });

  it('does not speak an arrival from a fix that is 11 s old', () => {
    const { state: approaching } = driveRoute(TWO_TURN_ROUTE, fixes.slice(0, -5 / intervalS));
    const lastFix = fixes.at(-1);

    const actual = advanceNavigation(approaching, lastFix, lastFix.at + 11_000);

    expect(actual).toMatchObject({ state: { hasArrived: true }, effects: [] });
  });

  it('takes progress back, without a reroute, after 15 s of fixes 280 m ahead', () => {
    const shiftedFixes = fixes.map((each) => (each.at < 15_000 ? offsetFix(each, 0, 280) : each));
    expect(listRerouteTimesS(driveRoute(TWO_TURN_ROUTE, shiftedFixes))).toEqual([]);
  });

  it('ignores a fix that is older than the last one', () => {
    expect(advanceNavigation(state, { ...fix, at: fix.at - 10_000 }, fix.at).state).toBe(state);
  });

  it('continues after the clock is set back 10 minutes', () => {
    const shiftedFixes = fixes.map((each) =>
      each.at < 30_000 ? each : { ...each, at: each.at - 600_000 },
    );
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, shiftedFixes))).toEqual(cleanEffects);
  });

  it('continues after a gap of 100 s that spans a turn', () => {
    const remainingFixes = fixes.filter(({ at }) => at < 20_000 || at >= 120_000);
    const expected = ['depart', 'ahead left', 'now left', 'ahead arrive', 'arrive'];
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, remainingFixes))).toEqual(expected);
  });

  it('guides with a provider that reports neither speed nor heading', () => {
    const bareFixes = fixes.map(removeVelocity);
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, bareFixes))).toEqual(cleanEffects);
  });

  it('does not reroute a parked vehicle whose position drifts 30 m each way', () => {
    const driftingFixes = Array.from({ length: 100 }, (_, index) =>
      createParkedFix([0, 100 + 30 * Math.sin(index / 10)], index * intervalS),
    );
    expect(listRerouteTimesS(driveRoute(TWO_TURN_ROUTE, driftingFixes))).toEqual([]);
  });
});

test('a turn is spoken before a GPS gap of 30 s can hide it, at 5 s per fix', () => {
  const fixes = createFixes(5, ...TWO_TURN_WAYPOINTS).filter(({ at }) => at <= 40_000);
  expect(describeEffects(driveRoute(TWO_TURN_ROUTE, fixes))).toContain('ahead right');
});
