import assert from 'node:assert/strict';

import { listAvailableRequests } from '@/features/bidding/domain/biddingState';

import { testScenario } from './support/testScenario';
import { waitUntil } from './support/waitUntil';

function listAvailableIds(scenario) {
  return listAvailableRequests(scenario.bidding).map(({ id }) => id);
}

testScenario('a missed request is listed with one notice and no alert', async (scenario) => {
  await scenario.loseSignal();
  const request = await scenario.passenger.sendRequest();

  await scenario.restoreSignal();
  await scenario.loseSignal();
  await scenario.restoreSignal();

  assert.deepEqual(listAvailableIds(scenario), [request.id]);
  assert.deepEqual(scenario.phone.sounds, ['requests']);
  assert.equal(scenario.bidding.alert, null);
});

testScenario('a request arrives after the socket was dropped silently', async (scenario) => {
  scenario.link.dropWebSockets();
  const request = await scenario.passenger.sendRequest();

  await scenario.advanceUntil(() => scenario.bidding.openRequests.length > 0);

  assert.deepEqual(listAvailableIds(scenario), [request.id]);
});

testScenario('a handshake that takes 20 s is not restarted', async (scenario) => {
  await scenario.loseSignal();
  const releaseResponses = scenario.link.holdResponses();
  scenario.link.endOutage();
  scenario.phone.services.realtime.restart();
  const expected = scenario.phone.app.network.socketCount;

  await scenario.advanceTime(20);
  releaseResponses();
  await waitUntil(() => scenario.phone.isConnected());

  assert.equal(scenario.phone.app.network.socketCount, expected);
});

testScenario('requests that closed without signal do not delay the next one', async (scenario) => {
  const closedRequests = [await scenario.receiveRequest(), await scenario.receiveRequest()];
  await scenario.loseSignal();
  for (const { id } of closedRequests) await scenario.cancelRequest(id);
  await scenario.restoreSignal();

  const request = await scenario.receiveRequest();

  assert.equal(scenario.bidding.alert.request.id, request.id);
});

testScenario('a request that closed without signal takes no second bid', async (scenario) => {
  const request = await scenario.submitBid();
  await scenario.phone.services.bidding.withdrawBid(scenario.bidding.activeBids[0].openBid.id);
  await scenario.loseSignal();
  await scenario.cancelRequest(request.id);

  await scenario.restoreSignal();

  assert.deepEqual(listAvailableIds(scenario), []);
});

testScenario('a slow snapshot leaves newer settings in place', async (scenario) => {
  const { account, connection } = scenario.phone.services;
  const expected = account.store.getState().settings.baseFareLkr + 10;
  const releaseResponses = scenario.link.holdResponses();
  const resync = connection.resync();
  await waitUntil(() => scenario.link.heldResponseCount > 0);
  await scenario.operator.updateSettings({ body: { baseFareLkr: expected } });
  await waitUntil(() => account.store.getState().settings.baseFareLkr === expected);

  releaseResponses();
  await resync;

  assert.equal(account.store.getState().settings.baseFareLkr, expected);
});
