import { act, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

import { DROPOFF, moveNorth, PICKUP } from '@test/records';
import { MAP_PROPS, renderMap } from '@test/renderMap';

import { toLatLng } from './nativeCamera';
import { NativeMapView } from './NativeMapView';
import { SchematicCover } from './SchematicCover';

const mockAnimateCamera = jest.fn();
const mockAnimateMarker = jest.fn();

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function FakeMapView({ ref, children }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return children;
  }
  function FakeMarker({ ref }) {
    useImperativeHandle(ref, () => ({ animateMarkerToCoordinate: mockAnimateMarker }));
    return null;
  }
  return {
    __esModule: true,
    default: FakeMapView,
    Marker: FakeMarker,
    Circle: 'Circle',
    Polyline: 'Polyline',
  };
});

const VEHICLE = { type: 'tuk', location: PICKUP, headingDeg: 120, isOnDuty: true };
const MOVED_VEHICLE = { ...VEHICLE, location: moveNorth(PICKUP, 10) };
const ROAD_CLOSURE = { id: 'closure', location: DROPOFF, radiusM: 80 };

function getProps(component) {
  return screen.UNSAFE_getByType(component).props;
}

function listPolylineProps() {
  return screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props);
}

function reportMapReady() {
  act(() => getProps(MapView).onMapReady());
}

function renderReadyMap(props?) {
  const updateMap = renderMap(NativeMapView, props);
  reportMapReady();
  mockAnimateCamera.mockClear();
  return updateMap;
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  jest.mocked(useIsFocused).mockReturnValue(true);
});

it('sets the padding only once the map is ready', () => {
  renderMap(NativeMapView);
  expect(getProps(MapView).mapPadding).toBeUndefined();

  reportMapReady();

  expect(getProps(MapView).mapPadding).toEqual(MAP_PROPS.padding);
});

it('moves the camera only once the map is ready', () => {
  renderMap(NativeMapView);
  expect(mockAnimateCamera).not.toHaveBeenCalled();

  reportMapReady();

  const [actual] = mockAnimateCamera.mock.lastCall;
  expect(actual).toMatchObject({ center: toLatLng(PICKUP), heading: 90, zoom: 17 });
});

it('does not restart the animation for an equal camera', () => {
  const updateMap = renderReadyMap();

  updateMap({ camera: { ...MAP_PROPS.camera }, padding: { ...MAP_PROPS.padding } });

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

it('leaves a free camera where it is', () => {
  const updateMap = renderReadyMap();

  updateMap({ camera: { mode: 'free' } });

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

it('returns from a free camera to a vehicle that has not moved', () => {
  const updateMap = renderReadyMap();

  updateMap({ camera: { mode: 'free' } });
  updateMap({ camera: MAP_PROPS.camera });

  expect(mockAnimateCamera).toHaveBeenCalledTimes(1);
});

it("reports the driver's gesture but not its own animation", () => {
  const onGesture = jest.fn();
  renderReadyMap({ onGesture });

  getProps(MapView).onRegionChangeStart({}, { isGesture: false });
  getProps(MapView).onRegionChangeStart({}, { isGesture: true });

  expect(onGesture).toHaveBeenCalledTimes(1);
});

it('animates the vehicle to the next fix instead of jumping', () => {
  const updateMap = renderReadyMap({ vehicle: VEHICLE });

  updateMap({ vehicle: MOVED_VEHICLE });

  expect(mockAnimateMarker.mock.calls).toEqual([[toLatLng(MOVED_VEHICLE.location), 1000]]);
  expect(getProps(Marker).coordinate).toEqual(toLatLng(PICKUP));
});

it('unmounts the native map while its screen is not focused', () => {
  const updateMap = renderReadyMap();
  jest.mocked(useIsFocused).mockReturnValue(false);

  updateMap({});

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

it('draws the vehicle over the native map until its tiles have loaded', () => {
  renderReadyMap({ vehicle: VEHICLE });
  expect(getProps(SchematicCover).vehicle).toEqual(VEHICLE);

  act(() => getProps(MapView).onMapLoaded());

  expect(screen.UNSAFE_queryByType(SchematicCover)).toBeNull();
});

it('uncovers a native map whose tiles never load', () => {
  renderReadyMap();

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.UNSAFE_queryByType(SchematicCover)).toBeNull();
});

it("rotates the vehicle relative to the camera's heading", () => {
  renderReadyMap({ vehicle: VEHICLE });

  expect(getProps(Marker).rotation).toBe(30);
});

it('draws an approximate route as one dashed line with a midpoint', () => {
  renderReadyMap({ route: { path: [PICKUP, DROPOFF], isApproximate: true } });

  const actual = listPolylineProps().filter(({ coordinates }) => coordinates.length > 0);

  expect(actual).toMatchObject([{ coordinates: [{}, {}, {}], lineDashPattern: [1, 12] }]);
});

it('empties the lines of a removed route without unmounting them', () => {
  const updateMap = renderReadyMap({ route: { path: [PICKUP, DROPOFF], isApproximate: false } });

  updateMap({ route: undefined });

  expect(listPolylineProps().map(({ coordinates }) => coordinates)).toEqual([[], [], [], [], []]);
});

it('creates a new map when a road closure ends', () => {
  const updateMap = renderReadyMap({ roadClosures: [ROAD_CLOSURE] });
  const previousMap = screen.UNSAFE_getByType(MapView);

  updateMap({ roadClosures: [] });

  expect(screen.UNSAFE_getByType(MapView)).not.toBe(previousMap);
});

it('draws a road closure with its radius', () => {
  renderReadyMap({ roadClosures: [ROAD_CLOSURE] });

  expect(getProps(Circle)).toMatchObject({ center: toLatLng(DROPOFF), radius: 80 });
});

it('hides the pin of a closed request without unmounting a marker', () => {
  const updateMap = renderReadyMap({ requestPickups: [PICKUP, DROPOFF] });
  const markerCount = screen.UNSAFE_getAllByType(Marker).length;

  updateMap({ requestPickups: [DROPOFF] });

  const markers = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props);
  expect(markers).toHaveLength(markerCount);
  expect(markers.filter(({ opacity }) => opacity > 0)).toMatchObject([
    { coordinate: toLatLng(DROPOFF) },
  ]);
});
