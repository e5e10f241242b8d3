import assert from 'node:assert/strict';

import { countOpenBids } from '@/features/bidding/domain/biddingState';

import { FARE_LKR } from './support/Scenario';
import { testScenario } from './support/testScenario';

async function bidWithLostResponse(scenario) {
  const request = await scenario.receiveRequest();
  scenario.link.loseResponse(/^POST \/bids /);
  await assert.rejects(scenario.phone.services.bidding.submitBid(request.id, FARE_LKR));
  return request;
}

testScenario('a bid whose response is lost is shown as being checked', async (scenario) => {
  await bidWithLostResponse(scenario);

  assert.equal(scenario.bidding.activeBids[0].write.isSending, false);
});

testScenario('a bid whose response is lost is confirmed by the resync', async (scenario) => {
  await bidWithLostResponse(scenario);

  await scenario.restoreSignal();

  const [expected] = await scenario.driver.listOpenBids();
  assert.equal(scenario.bidding.activeBids[0].openBid.id, expected.id);
});

testScenario('an unconfirmed bid that wins after a restart opens its trip', async (scenario) => {
  const request = await bidWithLostResponse(scenario);
  await scenario.restartApp();
  const trip = await scenario.passenger.acceptOpenBid(request.id);

  await scenario.restoreSignal();

  assert.equal(scenario.trips.currentTrip.id, trip.id);
  assert.deepEqual(scenario.phone.sounds, ['win']);
});

testScenario('an open bid is shown after a restart without signal', async (scenario) => {
  await scenario.submitBid();
  await scenario.loseSignal();

  await scenario.restartApp();

  assert.equal(countOpenBids(scenario.bidding), 1);
});

testScenario('a win needs no timeout after every connection was dropped', async (scenario) => {
  const request = await scenario.submitBid();
  await scenario.waitUntilIdle();
  scenario.link.dropConnections();
  const { network } = scenario.phone.app;
  await scenario.passenger.acceptOpenBid(request.id);

  await scenario.advanceUntil(() => scenario.trips.currentTrip);

  assert.deepEqual([network.timeoutCount, network.socketCount], [0, 1]);
});

testScenario('each bid that closed without signal gets its true outcome', async (scenario) => {
  const cancelledRequest = await scenario.submitBid('Nuwan');
  const acceptedRequest = await scenario.submitBid('Rizna');
  await scenario.loseSignal();
  await scenario.cancelRequest(cancelledRequest.id);
  await scenario.passenger.acceptOpenBid(acceptedRequest.id);
  await scenario.cancelRequest(acceptedRequest.id);

  await scenario.restoreSignal();

  assert.deepEqual(scenario.phone.messages, [
    'Nuwan cancelled the request.',
    'Rizna accepted your bid, but the hire was then cancelled.',
  ]);
});
