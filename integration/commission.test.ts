import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { COMMISSION_BALANCE_KEY } from '@/core/money/commissionBalanceQuery';
import { addUncountedTrips } from '@/features/earnings/domain/addUncountedTrips';

import { FARE_LKR } from './support/Scenario';
import { testScenario } from './support/testScenario';
import { waitUntil } from './support/waitUntil';

/** Observes the balance as the Commission screen does, and returns a getter of what that shows. */
async function openCommissionScreen(scenario) {
  const { modules, services } = scenario.phone.app;
  const observer = new modules.QueryObserver(services.queryClient, {
    queryKey: COMMISSION_BALANCE_KEY,
    queryFn: async () => (await services.api.getCommissionBalance()).data,
  });
  observer.subscribe(() => {});
  await waitUntil(() => observer.getCurrentResult().data);
  return () => addUncountedTrips(observer.getCurrentResult().data, scenario.trips.trips).balanceLkr;
}

function recordPayment({ operator, driver }) {
  return operator.recordPayment({
    path: { id: driver.id },
    body: { id: randomUUID(), amountLkr: 100 },
  });
}

testScenario('a payment reaches the open screen', async (scenario) => {
  const getBalanceLkr = await openCommissionScreen(scenario);

  await recordPayment(scenario);
  await waitUntil(() => getBalanceLkr() !== 0);

  assert.equal(getBalanceLkr(), -100);
});

testScenario(
  'a payment that is recorded without signal reaches the open screen',
  async (scenario) => {
    const getBalanceLkr = await openCommissionScreen(scenario);
    await scenario.loseSignal();
    await recordPayment(scenario);

    await scenario.restoreSignal();

    assert.equal(getBalanceLkr(), -100);
  },
);

testScenario('an unsynced trip is owed once, before and after it syncs', async (scenario) => {
  const getBalanceLkr = await openCommissionScreen(scenario);
  await scenario.winTrip();
  await scenario.loseSignal();

  await scenario.sendCommands('arrive', 'start', 'complete');
  assert.equal(getBalanceLkr(), 0.1 * FARE_LKR);

  await scenario.restoreSignal();
  assert.equal(getBalanceLkr(), 0.1 * FARE_LKR);
});
