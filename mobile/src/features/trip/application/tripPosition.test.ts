import { flushPromises, launchApp } from '@test/launchApp';
import { buildFix, buildTrip, moveNorth, PICKUP } from '@test/records';

import { NO_SHOW_WAIT_MS } from '../domain/tripRules';
import { getItinerary } from './getItinerary';

const POSITION_COMMANDS = [
  ['start', undefined],
  ['cancel', 'passenger_no_show'],
];

/** Arrives without signal. A request for a fresh fix is never answered. */
async function arriveAt(location, tripOverrides = {}) {
  const app = await launchApp({ serverState: { trip: buildTrip(tripOverrides) } });
  app.server.setReachable(false);
  app.device.location.getCurrentFix.mockReturnValue(new Promise(() => {}));
  app.phone.sendFix(buildFix(location));
  app.services.trip.sendCommand('arrive');
  return { ...app, trip: app.services.trip };
}

test.each(POSITION_COMMANDS)('%s is not judged by an old fix', async (action, reason) => {
  const { phone, trip } = await arriveAt(PICKUP);
  await jest.advanceTimersByTimeAsync(NO_SHOW_WAIT_MS);

  trip.sendCommand(action, reason);
  phone.sendFix(buildFix(moveNorth(PICKUP, 1200)));
  await flushPromises();

  expect(trip.store.getState()).toMatchObject({
    currentTrip: { state: 'arrived' },
    commandError: { code: 'too_far_from_pickup', details: { distanceM: 1200 } },
  });
});

test.each(POSITION_COMMANDS)('%s works at the nearest point by road', async (action, reason) => {
  const pickupRoadLocation = moveNorth(PICKUP, 190);
  const { phone, trip } = await arriveAt(pickupRoadLocation, { pickupRoadLocation });
  await jest.advanceTimersByTimeAsync(NO_SHOW_WAIT_MS);
  phone.sendFix(buildFix(pickupRoadLocation));

  trip.sendCommand(action, reason);

  expect(trip.store.getState().currentTrip.state).not.toBe('arrived');
});

describe('a start without a trusted fix', () => {
  async function startWithOldFix() {
    const app = await arriveAt(PICKUP);
    await jest.advanceTimersByTimeAsync(31_000);
    app.trip.sendCommand('start');
    return app;
  }

  test('takes effect with the next fix at the pickup', async () => {
    const { phone, trip } = await startWithOldFix();

    phone.sendFix(buildFix(PICKUP));
    await flushPromises();

    expect(trip.getActiveTrip().state).toBe('in_progress');
  });

  test('fails after 30 s without one', async () => {
    const { trip } = await startWithOldFix();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(trip.store.getState()).toMatchObject({
      commandError: { code: 'location_required' },
      pendingCommand: null,
    });
  });

  test('is abandoned for a later command', async () => {
    const { phone, trip } = await startWithOldFix();

    trip.sendCommand('cancel', 'passenger_no_show');
    phone.sendFix(buildFix(PICKUP));
    await flushPromises();

    expect(trip.getActiveTrip().state).toBe('arrived');
  });
});

test('an inaccurate fix 400 m away does not reject a start at the pickup', async () => {
  const { phone, trip } = await arriveAt(PICKUP);
  phone.sendFix(buildFix(moveNorth(PICKUP, 400), { accuracyM: 1500 }));

  trip.sendCommand('start');

  expect(trip.getActiveTrip().state).toBe('in_progress');
});

test('a driver who moves 250 m away after arriving is guided back', async () => {
  const { phone, trip } = await arriveAt(PICKUP);

  for (let pingIndex = 0; pingIndex < 3; pingIndex++) {
    await jest.advanceTimersByTimeAsync(5_000);
    phone.sendFix(buildFix(moveNorth(PICKUP, 250)));
  }

  expect(getItinerary(trip.getActiveTrip()).activeLeg).toBe('pickup');
});
