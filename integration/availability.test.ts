import assert from 'node:assert/strict';

import { countOpenBids } from '@/features/bidding/domain/biddingState';

import { testScenario } from './support/testScenario';
import { waitUntil } from './support/waitUntil';

function waitForPhase(scenario, phase) {
  return waitUntil(() => scenario.availability.phase === phase);
}

async function goOffline(scenario) {
  scenario.phone.services.availability.goOffline();
  await waitForPhase(scenario, 'offline');
  await scenario.waitUntilIdle();
}

async function runOutage(scenario, seconds) {
  await scenario.loseSignal();
  await scenario.advanceTime(seconds);
  assert.equal(await scenario.isOnlineOnServer(), false);
}

async function goOfflineWithBidWithoutSignal(scenario) {
  const request = await scenario.submitBid();
  await scenario.loseSignal();
  scenario.phone.services.availability.goOffline();
  return request;
}

async function restoreBackup(scenario) {
  await scenario.loseSignal();
  await scenario.dev.restoreDriverBackup({ path: { id: scenario.driver.id } });
  await scenario.restoreSignal();
}

for (const seconds of [90, 595]) {
  testScenario(
    `a driver is warned, and back online, after a gap of ${seconds} s`,
    async (scenario) => {
      await runOutage(scenario, seconds);

      await scenario.restoreSignal();

      assert.equal(await scenario.isOnlineOnServer(), true);
      assert.deepEqual(scenario.phone.sounds, ['offline', 'online']);
    },
  );
}

testScenario('a restart during a gap does not prevent the return online', async (scenario) => {
  await runOutage(scenario, 90);
  await scenario.restartApp();

  await scenario.restoreSignal();

  assert.equal(await scenario.isOnlineOnServer(), true);
});

testScenario(
  'a driver stays offline, and is told why, after a gap of 12 minutes',
  async (scenario) => {
    await runOutage(scenario, 720);

    await scenario.restoreSignal();

    assert.equal(await scenario.isOnlineOnServer(), false);
    assert.deepEqual(scenario.availability.offlineCause, { kind: 'connection_lost' });
  },
);

testScenario('a driver who went offline during a gap stays offline', async (scenario) => {
  await runOutage(scenario, 70);
  scenario.phone.services.availability.goOffline();

  await scenario.restoreSignal();

  assert.equal(await scenario.isOnlineOnServer(), false);
  assert.equal(scenario.availability.phase, 'offline');
});

testScenario('a bid stays on screen until the server confirms going offline', async (scenario) => {
  await goOfflineWithBidWithoutSignal(scenario);
  assert.equal(scenario.availability.phase, 'going_offline');
  assert.equal(countOpenBids(scenario.bidding), 1);

  await scenario.restoreSignal();
  await scenario.advanceUntil(() => countOpenBids(scenario.bidding) === 0);

  assert.equal(await scenario.isOnlineOnServer(), false);
});

testScenario('a bid that wins before the driver is offline is explained', async (scenario) => {
  const request = await goOfflineWithBidWithoutSignal(scenario);
  await scenario.passenger.acceptOpenBid(request.id);

  await scenario.restoreSignal();
  scenario.phone.setAppState('foreground');

  assert.deepEqual(scenario.phone.sounds, ['win']);
  assert.match(scenario.phone.messages.join(), /^Your bid won before you went offline[^,]*$/);
});

testScenario('a driver whose bid won first is offline after that trip', async (scenario) => {
  const request = await goOfflineWithBidWithoutSignal(scenario);
  await scenario.passenger.acceptOpenBid(request.id);
  await scenario.restoreSignal();

  await scenario.sendCommands('arrive', 'start', 'complete');
  await waitForPhase(scenario, 'offline');

  assert.equal(await scenario.isOnlineOnServer(), false);
});

testScenario('a lost response to going offline is settled by the resync', async (scenario) => {
  scenario.link.loseResponse(/^POST \/offline /);
  scenario.phone.services.availability.goOffline();
  await waitUntil(() => !scenario.phone.isConnected());
  assert.equal(scenario.availability.phase, 'going_offline');

  await scenario.restoreSignal();

  assert.equal(scenario.availability.phase, 'offline');
});

testScenario('a lost response to going online is checked by the resync', async (scenario) => {
  await goOffline(scenario);
  scenario.link.loseResponse(/^POST \/online /);
  await scenario.goOnline();
  await waitForPhase(scenario, 'checking');

  await scenario.restoreSignal();

  assert.equal(scenario.availability.phase, 'online');
  assert.equal(scenario.phone.isServiceRunning(), true);
});

testScenario('a hanging POST /online does not read as finding the location', async (scenario) => {
  await goOffline(scenario);
  scenario.link.dropWebSockets();
  scenario.link.holdResponses();

  await scenario.goOnline();
  await waitUntil(() => scenario.isOnlineOnServer());

  assert.equal(scenario.availability.phase, 'sending');
});

testScenario('a driver whom a restored backup has offline is told', async (scenario) => {
  await restoreBackup(scenario);

  assert.equal(scenario.availability.phase, 'offline');
  assert.deepEqual(scenario.phone.sounds, ['offline']);
});

testScenario('a driver can go online after a backup is restored', async (scenario) => {
  await restoreBackup(scenario);

  await scenario.goOnline();
  await waitForPhase(scenario, 'online');

  assert.equal(await scenario.isOnlineOnServer(), true);
});
