import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, launchApp, signIn } from '@test/launchApp';
import {
  buildDriver,
  buildFix,
  buildTrip,
  DRIVER_ID,
  OTHER_DRIVER_ID,
  PICKUP,
} from '@test/records';

const PHONE_PREFERENCES = { appearance: 'dark', ringtone: 'bell', volume: 0.6 };
const DRIVER_PREFERENCES = {
  emergencyContact: { name: 'Rizna', phone: '+94771112233' },
  fuelCost: { kmPerLitre: 25, pricePerLitreLkr: 310 },
};

async function launchWithPreferences() {
  const app = await launchApp();
  app.services.preferences.update({ ...PHONE_PREFERENCES, ...DRIVER_PREFERENCES });
  return app;
}

async function switchDriver(app, driverId) {
  await app.services.auth.signOut();
  app.server.driver = buildDriver({ id: driverId });
  await signIn(app);
}

async function revokeToken({ server }, sessionEndReason) {
  server.setHandler(/./, () => rejectWith(401, 'unauthorized', { sessionEndReason }));
  server.setReachable(true);
  await flushPromises();
}

function listDriverKeys({ storedRows }) {
  return [...storedRows.keys()].filter((key) => key.includes(DRIVER_ID));
}

describe('on a shared phone', () => {
  test("the next driver gets neither the previous driver's contact nor fuel cost", async () => {
    const app = await launchWithPreferences();

    await switchDriver(app, OTHER_DRIVER_ID);

    const expected = { emergencyContact: null, fuelCost: null };
    expect(app.services.preferences.getValues()).toMatchObject(expected);
  });

  test("the next driver gets the phone's preferences", async () => {
    const app = await launchWithPreferences();

    await switchDriver(app, OTHER_DRIVER_ID);

    expect(app.services.preferences.getValues()).toMatchObject(PHONE_PREFERENCES);
  });

  test('a returning driver gets the contact and the fuel cost back', async () => {
    const app = await launchWithPreferences();
    await switchDriver(app, OTHER_DRIVER_ID);
    app.services.preferences.update({ emergencyContact: { name: 'Nuwan', phone: '+94770000000' } });

    await switchDriver(app, DRIVER_ID);

    expect(app.services.preferences.getValues()).toMatchObject(DRIVER_PREFERENCES);
  });

  test("a response to the previous driver's request is discarded", async () => {
    const app = await launchApp();
    const sendReply = app.server.holdReply(/^GET \/trips/);
    const trip = buildTrip();
    const call = app.services.api.getTrip({ path: { id: trip.id } });
    await switchDriver(app, OTHER_DRIVER_ID);

    sendReply(replyWith(trip));

    await expect(call).rejects.toThrow('The session changed');
  });
});

test('a queue that met a 401 syncs when the same driver signs in again', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
  app.server.isTokenValid = false;
  app.services.trip.sendCommand('complete');
  await app.services.connection.resync();
  await flushPromises();

  await signIn(app);

  expect(app.server.trip.state).toBe('completed');
});

test.each([
  ['an online driver is', true, [['offline']]],
  ['an offline driver is not', false, []],
])('%s alerted to a sign-in on another phone', async (_, online, expected) => {
  const app = await launchApp({ serverState: { driver: buildDriver({ online }) } });
  app.server.setReachable(false);

  await revokeToken(app, 'signed_in_elsewhere');

  expect(app.device.soundPlayer.playEventSound.mock.calls).toEqual(expected);
});

describe('a deletion', () => {
  async function launchWithUnansweredDeletion() {
    const app = await launchWithPreferences();
    app.server.setReachable(false);
    await expect(app.services.account.deleteAccount()).rejects.toThrow();
    return app;
  }

  it("removes the driver's preferences and queue", async () => {
    const app = await launchWithPreferences();
    app.server.holdReply(/pings$/);
    app.phone.sendFix(buildFix(PICKUP));

    await app.services.account.deleteAccount();
    await flushPromises();

    expect(listDriverKeys(app)).toEqual([]);
  });

  it("removes the driver's rows although its response was lost", async () => {
    const app = await launchWithUnansweredDeletion();

    await revokeToken(app, 'account_deleted');

    expect(listDriverKeys(app)).toEqual([]);
  });

  it('finishes after a restart if its response was lost', async () => {
    const app = await (await launchWithUnansweredDeletion()).restart();

    await revokeToken(app, 'account_deleted');

    expect(listDriverKeys(app)).toEqual([]);
  });

  it('is not confirmed by a sign-in on another phone', async () => {
    const app = await launchWithUnansweredDeletion();
    app.phone.sendFix(buildFix(PICKUP));
    await flushPromises();
    const expected = listDriverKeys(app);

    await revokeToken(app, 'signed_in_elsewhere');

    expect(app.services.auth.signOutStore.getState().notice.reason).toBe('signed_in_elsewhere');
    expect(listDriverKeys(app)).toEqual(expected);
  });

  it("is not confirmed by a carrier's page", async () => {
    const { services, server } = await launchApp();
    server.setHandler(/^DELETE \/me$/, () => replyWith('<html>Top up your balance</html>'));

    await expect(services.account.deleteAccount()).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });
});
