import { flushPromises, launchApp } from '@test/launchApp';
import { buildFix, buildTrip, DROPOFF, getTimeAfter, PICKUP } from '@test/records';

const WEEK_MS = 7 * 24 * 3_600_000;

async function launchWithFix() {
  const app = await launchApp();
  app.phone.sendFix(buildFix(PICKUP));
  return { ...app, tracking: app.services.tracking };
}

test('an inaccurate fix does not replace the trusted one', async () => {
  const { phone, tracking } = await launchWithFix();

  phone.sendFix(buildFix(DROPOFF, { accuracyM: 1500 }));

  expect(tracking.getTrustedFix().lat).toBe(PICKUP.lat);
});

test('a fix at 0,0 is ignored', async () => {
  const { phone, tracking } = await launchWithFix();

  phone.sendFix(buildFix({ lat: 0, lng: 0 }));

  expect(tracking.store.getState().fix.lat).toBe(PICKUP.lat);
});

test.each([
  ['getTrustedFix', 30_000],
  ['getRecentFix', 120_000],
])('%s returns a fix for %d ms', async (getterName, maxAgeMs) => {
  const { tracking } = await launchWithFix();

  await jest.advanceTimersByTimeAsync(maxAgeMs);
  expect(tracking[getterName]()).not.toBeNull();

  await jest.advanceTimersByTimeAsync(1);
  expect(tracking[getterName]()).toBeNull();
});

test('getCurrentFix waits past an inaccurate answer for an accurate fix', async () => {
  const { services, device, phone } = await launchApp();
  device.location.getCurrentFix.mockResolvedValue(buildFix(DROPOFF, { accuracyM: 1500 }));

  const currentFix = services.tracking.getCurrentFix();
  await flushPromises();
  phone.sendFix(buildFix(PICKUP));

  expect((await currentFix).lat).toBe(PICKUP.lat);
});

test('fixes dated 1,024 weeks early become pings with their true times', async () => {
  const { services, server } = await launchApp({ serverState: { trip: buildTrip() } });
  const offsetsMs = [-60_000, -5_000, 0];

  await services.handleBackgroundFixes(
    offsetsMs.map((offsetMs) => buildFix(PICKUP, { at: Date.now() + offsetMs - 1024 * WEEK_MS })),
  );

  const actual = server.listCalls(/^POST \/pings$/).flatMap(({ body }) => body.pings);
  expect(actual.map((ping) => ping.at)).toEqual(offsetsMs.map(getTimeAfter));
});
