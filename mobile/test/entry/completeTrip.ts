import { fireEvent, screen } from 'expo-router/testing-library';

import { NativeMapView } from '@/core/device/expo/map/NativeMapView';
import { toLocation } from '@/core/geo/geometry';
import { locateWaypoint, TWO_TURN_ROUTE } from '@/features/navigation/domain/__fixtures__/drive';

import { replyWith } from '../FakeServer';
import { buildBid, buildRequest, buildTrip, moveNorth } from '../records';
import { advanceTime } from '../userActions';
import { native } from './fakeNativeModules';
import { launchEntry } from './launchEntry';

const START = toLocation(locateWaypoint([0, 0]));
const pickup = { ...toLocation(locateWaypoint([600, 1200])), label: 'Grand Mosque' };
const dropoff = { ...moveNorth(pickup, 600), label: 'Deegala Temple' };

/** Waits out the tap guard first. */
async function pressControl(role: 'button' | 'switch', name?: string | RegExp) {
  await advanceTime(1000);
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Jest has no layout, and the map and its overlays mount only after these native events. */
function loadMap() {
  const [container] = screen.UNSAFE_getByType(NativeMapView).children;
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 360, height: 720 } } });
  fireEvent(screen.UNSAFE_getByType('RNMapsMapView'), 'mapReady');
  expect(screen.UNSAFE_queryAllByType('RNMapsMarker')).not.toHaveLength(0);
}

/**
 * Takes the production entry from going online to going offline after one trip. The request, the
 * win and the drive to the drop-off happen in the background.
 */
export async function completeTrip() {
  const { server, setAppState, moveTo, sendEvent } = await launchEntry();
  server.setHandler(/^GET \/route$/, () => replyWith(TWO_TURN_ROUTE));
  await moveTo(START);
  await pressControl('switch');

  await setAppState('background');
  const request = buildRequest({ pickup, dropoff });
  server.openRequests = [request];
  await sendEvent('request:new', request);
  await setAppState('active');
  await pressControl('button', /Submit bid/);
  const bid = buildBid(server.listCalls(/^POST \/bids$/)[0].body);
  Object.assign(server, { openBids: [bid], bidRequests: [request] });

  await setAppState('background');
  const trip = buildTrip({ requestId: request.id, pickup, dropoff });
  Object.assign(server, { trip, openBids: [], bidRequests: [], openRequests: [] });
  await sendEvent('bid:update', { ...bid, status: 'won', trip });
  await setAppState('active');
  loadMap();
  await moveTo(pickup);
  await pressControl('button', 'Arrived');
  await pressControl('button', 'Start trip');

  await setAppState('background');
  await moveTo(dropoff);
  await setAppState('active');
  const slider = screen.getByRole('button', { name: /complete/i });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await pressControl('button', 'Done');
  await pressControl('switch');

  const pings = server.listCalls(/^POST \/pings$/).flatMap(({ body }) => body.pings);
  expect(pings.at(-1)).toMatchObject({ tripId: trip.id, lat: expect.closeTo(dropoff.lat, 5) });
  expect(server).toMatchObject({ trip: { state: 'completed' }, driver: { online: false } });
  expect(native.ExpoLocation.tasks.size).toBe(0);
  expect(native.ExpoSpeech.speak).toHaveBeenCalled();
}
