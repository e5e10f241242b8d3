import assert from 'node:assert/strict';

import { FARE_LKR } from './support/Scenario';
import { testScenario } from './support/testScenario';
import { uploadTrack } from './support/uploadTrack';
import { waitUntil } from './support/waitUntil';

const HOUR_MS = 3_600_000;

function waitUntilSynced(scenario) {
  return waitUntil(() => scenario.trips.unsyncedTripIds.length === 0);
}

async function startTrip(scenario) {
  const trip = await scenario.winTrip();
  await scenario.sendCommands('arrive', 'start');
  await waitUntilSynced(scenario);
  return trip;
}

testScenario('a trip that is driven after an unseen cancellation is recorded', async (scenario) => {
  const trip = await scenario.winTrip();
  await scenario.loseSignal();
  await scenario.sendCommands('arrive');
  await scenario.cancelRequest(trip.requestId);
  await scenario.sendCommands('start');
  await scenario.advanceTime(120);
  await scenario.sendCommands('complete');

  await scenario.restoreSignal();

  assert.equal((await scenario.driver.getTrip(trip.id)).netLkr, 0.9 * FARE_LKR);
  assert.equal(scenario.trips.currentTrip.state, 'completed');
  assert.deepEqual(scenario.phone.sounds, ['win']);
});

for (const shiftMs of [HOUR_MS, -HOUR_MS]) {
  testScenario(
    `a trip keeps its pings and duration when the clock moves ${shiftMs} ms`,
    async (scenario) => {
      const { id } = await startTrip(scenario);
      await scenario.loseSignal();
      scenario.phone.shiftClock(shiftMs);
      await scenario.advanceTime(300);
      await scenario.sendCommands('complete');

      await scenario.restoreSignal();

      const { durationMin, timestamps } = await scenario.driver.getTrip(id);
      const { data } = await scenario.operator.listTripPings({ path: { id } });
      const pings = data.pings.filter(({ at }) => Date.parse(at) > Date.parse(timestamps.started));
      assert.equal(Math.round(durationMin), 5);
      assert.ok(pings.length >= 58, `pingCount=${pings.length}`);
    },
  );
}

testScenario('a command whose acknowledgement is lost is repeated', async (scenario) => {
  await startTrip(scenario);
  scenario.link.dropWebSockets(['downlink']);

  await scenario.sendCommands('complete');
  await scenario.advanceUntil(() => scenario.trips.unsyncedTripIds.length === 0);

  const { data } = await scenario.driver.api.getCommissionBalance();
  assert.equal(data.balanceLkr, 0.1 * FARE_LKR);
});

testScenario('the completion of a 10-hour trip takes under 10 kB', async (scenario) => {
  const { id } = await startTrip(scenario);
  await scenario.dev.backdateTrip({ path: { id }, body: { seconds: 36_000 } });
  const { activeTrip, serverTime } = await scenario.getSnapshot();
  await uploadTrack(scenario.driver.api, activeTrip, Date.parse(serverTime));
  scenario.link.byteCount = 0;

  await scenario.sendCommands('complete');
  await waitUntilSynced(scenario);

  assert.ok(scenario.trips.currentTrip.distanceKm > 200);
  assert.ok(scenario.link.byteCount < 10_000, `byteCount=${scenario.link.byteCount}`);
});
