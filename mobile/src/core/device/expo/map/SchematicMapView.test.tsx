import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Text } from 'react-native-svg';

import { lightColors, lightMapColors } from '@/core/theme/colors';
import { moveNorth, PICKUP } from '@test/records';
import { renderMap } from '@test/renderMap';

import { SchematicMapView } from './SchematicMapView';

/** At zoom 17. */
const METERS_PER_100_DP = 118.45;

function getMarkerCenter() {
  const { left, top, width, height } = screen.UNSAFE_getByType(Image).props.style;
  return { x: left + width / 2, y: top + height / 2 };
}

it('centres the followed vehicle in the padded area', () => {
  renderMap(SchematicMapView, {
    vehicle: { type: 'bike', location: PICKUP, headingDeg: 90, isOnDuty: true },
  });

  expect(getMarkerCenter()).toEqual({ x: 180, y: 260 });
});

it('keeps the last viewport when the camera becomes free', () => {
  const updateMap = renderMap(SchematicMapView);

  updateMap({ camera: { mode: 'free' }, pickup: PICKUP });

  expect(getMarkerCenter()).toEqual({ x: 180, y: 260 });
});

it('draws a northbound route to the left while the heading is east', () => {
  const path = [PICKUP, moveNorth(PICKUP, METERS_PER_100_DP)];

  renderMap(SchematicMapView, { route: { path, isApproximate: false } });

  const actual = screen.UNSAFE_getByProps({ stroke: lightMapColors.route }).props.d;
  expect(actual).toBe('M180.0 260.0L80.0 260.0');
});

it('draws a road closure to scale', () => {
  const closure = { id: 'closure', location: PICKUP, radiusM: METERS_PER_100_DP };

  renderMap(SchematicMapView, { roadClosures: [closure] });

  const actual = screen.UNSAFE_getByProps({ fill: lightMapColors.closureFill }).props.r;
  expect(actual).toBeCloseTo(100, 0);
});

it('labels a road closure', () => {
  const closure = { id: 'closure', location: PICKUP, radiusM: 60, label: 'Flood at the bridge' };

  renderMap(SchematicMapView, { roadClosures: [closure] });

  expect(screen.getByText(closure.label, { includeHiddenElements: true })).toBeTruthy();
});

it('draws the leg to the pickup as a dotted line', () => {
  renderMap(SchematicMapView, { pickupLeg: [PICKUP, moveNorth(PICKUP, METERS_PER_100_DP)] });

  const actual = screen.UNSAFE_getByProps({ stroke: lightColors.success }).props;
  expect(actual).toMatchObject({ d: 'M180.0 260.0L80.0 260.0', strokeDasharray: [1, 9] });
});

it('labels the scale bar with a round distance', () => {
  renderMap(SchematicMapView);

  expect(screen.UNSAFE_getByType(Text).props.children).toBe('50\u00A0m');
});
