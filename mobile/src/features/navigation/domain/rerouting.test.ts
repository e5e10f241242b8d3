import {
  createFixes,
  createParkedFix,
  createRoute,
  describeEffects,
  driveRoute,
  listRerouteTimesS,
  SPEED_MPS,
  TWO_TURN_ROUTE,
  type Waypoint,
} from './__fixtures__/drive';

describe.each([1, 5])('rerouting at %i s per fix', (intervalS) => {
  /** The route goes around a block and crosses itself at [0, 200]. */
  const loopRoute = createRoute(
    [0, 0, 'depart'],
    [0, 500, 'right'],
    [300, 500, 'right'],
    [300, 200, 'right'],
    [-600, 200, 'arrive'],
  );

  it.each<[string, typeof loopRoute, Waypoint]>([
    ['a wrong turn', TWO_TURN_ROUTE, [-400, 200]],
    ['a wrong turn onto a later part of the route', loopRoute, [-400, 200]],
    ['driving the route backwards', TWO_TURN_ROUTE, [0, 0]],
  ])('reroutes within 15 s of being 50 m off after %s', (_, route, wrongWaypoint) => {
    const fixes = createFixes(intervalS, [0, 0], [0, 200], wrongWaypoint);
    const offRouteTimeS = (200 + 50) / SPEED_MPS;

    const [actual] = listRerouteTimesS(driveRoute(route, fixes));

    expect(actual).toBeGreaterThan(offRouteTimeS);
    expect(actual).toBeLessThanOrEqual(offRouteTimeS + 15);
  });

  const wrongTurnFixes = createFixes(intervalS, [0, 0], [0, 200], [-400, 200]);

  it.each([
    ['the reported heading', wrongTurnFixes],
    [
      'the course between fixes that have no heading',
      wrongTurnFixes.map((fix) => ({ ...fix, headingDeg: null })),
    ],
  ])('sends %s with the reroute', (_, fixes) => {
    const actual = driveRoute(TWO_TURN_ROUTE, fixes).effects.at(-1);
    expect(actual).toMatchObject({ type: 'reroute', headingDeg: expect.closeTo(270, 0) });
  });

  it('keeps the old route and retries every 5 s while no new route arrives', () => {
    const result = driveRoute(TWO_TURN_ROUTE, wrongTurnFixes);
    const [firstTimeS = 0, ...retryTimesS] = listRerouteTimesS(result);

    expect(retryTimesS.slice(0, 2)).toEqual([firstTimeS + 5, firstTimeS + 10]);
    expect(result.state).toMatchObject({ route: TWO_TURN_ROUTE, isOffRoute: true });
  });

  it('resumes guidance where the driver rejoins the old route', () => {
    const fixes = createFixes(intervalS, [0, 0], [0, 200], [300, 200], [300, 600], [600, 600]);
    const result = driveRoute(TWO_TURN_ROUTE, fixes);

    expect(result.state.isOffRoute).toBe(false);
    expect(describeEffects(result).slice(-2)).toEqual(['ahead left', 'now left']);
  });

  it('does not reroute a driver who starts 200 m from the road and drives to it', () => {
    const fixes = createFixes(intervalS, [-200, 0], [0, 0], [0, 200]);
    expect(listRerouteTimesS(driveRoute(TWO_TURN_ROUTE, fixes))).toEqual([]);
  });

  it('reroutes a driver who starts off the road and drives away from it', () => {
    const fixes = createFixes(intervalS, [-200, 0], [-400, 0]);
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, fixes))).toContain('reroute');
  });

  it('reroutes after a restart far from the stored route', () => {
    const fixes = Array.from({ length: 10 }, (_, index) =>
      createParkedFix([-900, 600], index * intervalS),
    );
    expect(describeEffects(driveRoute(TWO_TURN_ROUTE, fixes))).toContain('reroute');
  });
});
