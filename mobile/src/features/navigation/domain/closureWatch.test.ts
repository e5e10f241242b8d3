import { createClosure, createParkedFix, createRoute, driveRoute } from './__fixtures__/drive';
import { advanceClosureWatch, INITIAL_CLOSURE_WATCH } from './closureWatch';
import { getRouteOrigin } from './navigationState';

/** The diversion starts 10 m outside the closure, and leads away from it. */
const FLOOD = createClosure([0, 550], 50);
const DIVERSION = createRoute([0, 490, 'depart'], [0, 490, 'u_turn'], [0, 0, 'arrive']);

test.each([
  ['25 m inside', 525, 'inside'],
  ['20 m before', 480, 'ahead'],
])('a driver parked %s a closure is still warned after a restart', (_, northM, expectedKind) => {
  const { state: guidance } = driveRoute(DIVERSION, [createParkedFix([0, northM], 0)]);
  const scene = { closures: [FLOOD], stops: {}, guidance, vehicle: getRouteOrigin(guidance) };

  const { watch } = advanceClosureWatch(INITIAL_CLOSURE_WATCH, scene);

  expect(watch.warning?.kind).toBe(expectedKind);
});
