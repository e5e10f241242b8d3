import {
  createFixes,
  createParkedFix,
  createRoute,
  driveRoute,
  TWO_TURN_ROUTE,
  TWO_TURN_WAYPOINTS,
} from '../domain/__fixtures__/drive';
import { getMapCamera, getMapPadding, getMapVehicle } from './mapScene';

function getScene(roadRoute, fixes, { isShortScreen = false } = {}) {
  const { state: guidance } = driveRoute(roadRoute, fixes);
  const destination = roadRoute.steps.at(-1);
  const vehicle = getMapVehicle(fixes.at(-1), guidance);
  return {
    vehicle,
    camera: getMapCamera('follow', { guidance, vehicle, destination, isShortScreen }),
  };
}

test('before a U-turn the camera faces the way that the vehicle does', () => {
  const { camera } = getScene(TWO_TURN_ROUTE, createFixes(1, [0, 0], [0, -30]));

  expect(camera).toMatchObject({ headingDeg: 180 });
});

test('the camera turns at most 45 degrees ahead of the vehicle', () => {
  const hairpinRoute = createRoute([0, 0, 'depart'], [0, 5], [-20, 5], [-20, -300, 'arrive']);

  const { camera } = getScene(hairpinRoute, [createParkedFix([0, 0], 0)]);

  expect(camera).toMatchObject({ headingDeg: 315 });
});

test('200 m before a turn, a short screen has not yet zoomed in', () => {
  const route = createRoute([0, 0, 'depart'], [0, 200, 'right'], [400, 200, 'arrive']);
  const fixes = [createParkedFix([0, 0], 0)];

  const { camera } = getScene(route, fixes, { isShortScreen: true });

  expect(camera.zoom).toBeLessThan(getScene(route, fixes).camera.zoom);
});

test('at the arrival the camera frames the vehicle and the stop', () => {
  const { camera, vehicle } = getScene(TWO_TURN_ROUTE, createFixes(5, ...TWO_TURN_WAYPOINTS));

  const locations = expect.arrayContaining([vehicle.location, TWO_TURN_ROUTE.steps.at(-1)]);
  expect(camera).toEqual({ mode: 'fit', locations });
});

test.each([148, 500])(
  'the followed vehicle is low in %i dp of uncovered map',
  (uncoveredHeight) => {
    const { camera } = getScene(TWO_TURN_ROUTE, [createParkedFix([0, 0], 0)]);

    const { top } = getMapPadding(camera, { headerHeight: 150, uncoveredHeight, panelHeight: 250 });

    const panelClearanceDp = (150 + uncoveredHeight - top) / 2;
    expect(panelClearanceDp).toBeGreaterThanOrEqual(48);
    expect(panelClearanceDp).toBeLessThan(uncoveredHeight / 3);
  },
);
