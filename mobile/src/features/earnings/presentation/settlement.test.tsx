import {
  buildCompletedTrip,
  buildEarningsPage,
  cancelTrip,
  parseColomboTime,
} from '@test/earningsRecords';
import { replyWith } from '@test/FakeServer';
import { getToastMessage, launchApp } from '@test/launchApp';
import { buildTrip, getTimeAfter } from '@test/records';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

import { i18n } from '@/core/i18n/i18n';

import { getPeriod } from '../domain/period';

const PAYMENT_ID = '00000000-0000-4000-8000-000000000050';

function flushQueries() {
  return act(() => jest.advanceTimersByTimeAsync(10));
}

/** Opens `url` on a server with one trip on 31 December, and a balance that the test may change. */
async function openScreen(url: string, prepare = (_app) => {}) {
  jest.setSystemTime(parseColomboTime('2027-01-01T00:05'));
  const trip = buildCompletedTrip('2026-12-31T21:00');
  const balance: any = {
    commissionLkr: 200,
    paidLkr: 0,
    balanceLkr: 200,
    payments: [],
    latestTripIds: [],
  };
  const app = await launchApp();
  app.server.setHandler(/^GET \/commission-balance$/, () => replyWith({ ...balance }));
  app.server.setHandler(/^GET \/earnings$/, ({ params: { range, date } }) => {
    const period = getPeriod(range, date ? parseColomboTime(`${date}T00:00`) : Date.now());
    return replyWith(buildEarningsPage(period, date ? [trip] : []));
  });
  prepare({ ...app, balance });
  await renderApp(app, url);
  await flushQueries();
  return { ...app, balance };
}

function recordPayment(balance) {
  const payment = { id: PAYMENT_ID, amountLkr: 120, createdAt: getTimeAfter(0) };
  Object.assign(balance, { paidLkr: 120, balanceLkr: 80, payments: [payment] });
  return payment;
}

test("last month's trips open after midnight on the 31st", async () => {
  await openScreen('/earnings?range=month');

  await pressControl('button', 'Previous month');
  await flushQueries();

  expect(screen.getByText('Dec 2026')).toBeOnTheScreen();
  expect(screen.getByText('1 hire')).toBeOnTheScreen();
});

test('the current period has no next one', async () => {
  await openScreen('/earnings?date=2030-01-01');

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test("an earlier day's page is not stored as today's", async () => {
  const { services } = await openScreen('/earnings?date=2026-12-31');

  expect(services.earnings.todayStore.getState().page).toBeNull();
});

test('an earlier day keeps its petrol price', async () => {
  await openScreen('/earnings?date=2026-12-31', ({ services }) =>
    services.preferences.update({
      fuelCost: { kmPerLitre: 43, pricePerLitreLkr: 400 },
      pastFuelCosts: [{ kmPerLitre: 43, pricePerLitreLkr: 300, replacedAt: Date.now() }],
    }),
  );

  expect(screen.getByText('≈ Rs. 420')).toBeOnTheScreen();
});

test.each(['/earnings', '/commission'])('a payment reaches the open screen %s', async (url) => {
  const { server, balance } = await openScreen(url);

  await act(async () => server.sendEvent('payment:update', recordPayment(balance)));
  await flushQueries();

  expect(screen.getByText('Rs. 80')).toBeOnTheScreen();
});

test('a payment whose event was missed arrives with the resync', async () => {
  const { services, server, balance } = await openScreen('/commission');
  recordPayment(balance);
  server.balanceVersion = 2;

  await act(services.connection.resync);
  await flushQueries();

  expect(screen.getByText('Rs. 80')).toBeOnTheScreen();
});

test('a voided payment is announced as voided', async () => {
  const { server } = await launchApp();
  const at = getTimeAfter(0);

  server.sendEvent('payment:update', {
    id: PAYMENT_ID,
    amountLkr: 50,
    createdAt: at,
    voidedAt: at,
  });

  expect(getToastMessage()).toBe(i18n.t('commission.paymentVoided', { amount: 'Rs.\u00A050' }));
});

test('a voided payment shows its amount and the reason', async () => {
  await openScreen('/commission', ({ balance }) => {
    const at = getTimeAfter(0);
    const voidReason = 'Typed 5000 for 50';
    balance.payments = [
      { id: PAYMENT_ID, amountLkr: 5000, createdAt: at, voidedAt: at, voidReason },
    ];
  });

  expect(screen.getByText('Rs. 5,000')).toBeOnTheScreen();
  expect(screen.getByText('Typed 5000 for 50')).toBeOnTheScreen();
});

test.each([
  { isCounted: false, expected: 'Rs. 130' },
  { isCounted: true, expected: 'Rs. 80' },
])('an unsynced trip is owed once (isCounted=$isCounted)', async ({ isCounted, expected }) => {
  await openScreen('/commission', ({ services, server, balance }) => {
    const trip = buildTrip({ state: 'in_progress' });
    recordPayment(balance);
    balance.latestTripIds = isCounted ? [trip.id] : [];
    server.holdReply(/^POST \/trips\//);
    services.trip.applyTrip(trip);
    services.trip.sendCommand('complete');
    services.trip.dismissEndedTrip();
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the deletion sheet states the debt', async () => {
  await openScreen('/profile');

  await pressControl('button', 'Delete account');
  await flushQueries();

  expect(screen.getByText('You owe the office Rs. 200')).toBeOnTheScreen();
});

describe('the trip detail', () => {
  const trip = buildCompletedTrip('2027-01-01T00:02');

  test("shows the trip's number and calls the office", async () => {
    const { device } = await openScreen(`/trips/${trip.id}`, ({ server }) => {
      server.trip = trip;
    });

    await pressControl('button', 'Call the office');

    expect(screen.getByText('1042')).toBeOnTheScreen();
    expect(device.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^tel:/));
  });

  test('dates a time before midnight', async () => {
    const accepted = new Date(parseColomboTime('2026-12-31T23:50')).toISOString();

    await openScreen(`/trips/${trip.id}`, ({ server }) => {
      server.trip = { ...trip, timestamps: { ...trip.timestamps, accepted } };
    });

    expect(screen.getByText('Thu 31 Dec, 11:50 pm')).toBeOnTheScreen();
  });

  test("shows the operator's completion of a trip that the phone has as cancelled", async () => {
    await openScreen(`/trips/${trip.id}`, ({ services, server }) => {
      services.trip.applyTrip({ ...cancelTrip(trip), cancelledBy: 'driver' });
      server.trip = { ...trip, isCompletedByOperator: true, version: 2 };
    });

    expect(screen.getByText('The office completed this hire')).toBeOnTheScreen();
  });
});
