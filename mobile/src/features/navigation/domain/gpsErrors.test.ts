import fc from 'fast-check';

import {
  createFixes,
  createParkedFix,
  createRoute,
  describeEffects,
  driveRoute,
  listRerouteTimesS,
  offsetFix,
  TWO_TURN_ROUTE,
  TWO_TURN_WAYPOINTS,
  type Waypoint,
} from './__fixtures__/drive';
import { advanceNavigation } from './advanceNavigation';

describe.each([1, 5])('GPS errors at %i s per fix', (intervalS) => {
  const fixes = createFixes(intervalS, ...TWO_TURN_WAYPOINTS);
  const cleanEffects = describeEffects(driveRoute(TWO_TURN_ROUTE, fixes));
  /** At this fix the vehicle is 120 m before the first turn. */
  const fixIndex = 60 / intervalS;
  const fix = fixes[fixIndex]!;
  const { state } = driveRoute(TWO_TURN_ROUTE, fixes.slice(0, fixIndex));

  it('keeps the steps in order on hairpin legs 20 m apart with 15 m of noise', () => {
    const waypoints: Waypoint[] = [
      [0, 0, 'depart'],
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
    const actual = advanceNavigation(state, offsetFix(fix, eastM, northM));
    expect(actual).toEqual({ state: { ...state, tracker: expect.anything() }, effects: [] });
  });

  it('reports weak GPS for an inaccurate fix and otherwise ignores it', () => {
    const actual = advanceNavigation(state, { ...fix, accuracyM: 31 });
    expect(actual).toEqual({ state: { ...state, isGpsWeak: true }, effects: [] });
  });

  it('clears weak GPS at the next accurate fix', () => {
    expect(advanceNavigation({ ...state, isGpsWeak: true }, fix).state.isGpsWeak).toBe(false);
  });

  it('ignores a fix that arrives late', () => {
    expect(advanceNavigation(state, { ...fix, at: fix.at - 10_000 }).state).toBe(state);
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
    const bareFixes = fixes.map((each) => ({ ...each, speedMps: 0, headingDeg: null }));
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, bareFixes))).toEqual(cleanEffects);
  });

  it('does not reroute a parked vehicle whose position drifts 30 m each way', () => {
    const driftingFixes = Array.from({ length: 100 }, (_, index) =>
      createParkedFix([0, 100 + 30 * Math.sin(index / 10)], index * intervalS),
    );
    expect(listRerouteTimesS(driveRoute(TWO_TURN_ROUTE, driftingFixes))).toEqual([]);
  });
});
