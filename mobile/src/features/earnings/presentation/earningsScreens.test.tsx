import { buildCompletedTrip, buildEarningsPage, parseColomboTime } from '@test/earningsRecords';
import { replyWith } from '@test/FakeServer';
import { launchApp } from '@test/launchApp';
import { buildTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, RefreshControl } from 'react-native';

import { getPeriod } from '../domain/period';

const EARNINGS_ROUTE = /^GET \/earnings$/;

function flushQueries() {
  return act(() => jest.advanceTimersByTimeAsync(10));
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushQueries();
}

/** Opens Earnings on a server that lists `trips`, which the test may change. */
async function openEarnings() {
  jest.setSystemTime(parseColomboTime('2027-01-08T12:00'));
  const trips = [buildCompletedTrip('2027-01-08T09:00')];
  const today = getPeriod('today', Date.now());
  const app = await launchApp();
  app.server.setHandler(EARNINGS_ROUTE, () => replyWith(buildEarningsPage(today, trips)));
  await renderApp(app, '/earnings');
  await flushQueries();
  return { server: app.server, trips };
}

afterEach(() => jest.restoreAllMocks());

test('pull to refresh loads the current totals', async () => {
  const { trips } = await openEarnings();
  trips.unshift(buildCompletedTrip('2027-01-08T11:00'));

  await pullToRefresh();

  expect(screen.getAllByTestId('figure')[0]).toHaveTextContent(/^Net.*Rs\. 900$/);
});

test('a failed refresh keeps the totals and says that they may be outdated', async () => {
  const { server } = await openEarnings();
  server.isReachable = false;

  await pullToRefresh();

  expect(screen.getByText(/Can’t update right now/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('figure')[0]).toHaveTextContent(/^Net.*Rs\. 450$/);
});

test("Android's Back closes the trip summary", async () => {
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
  const { getPathname } = await renderApp(app);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await act(async () => app.services.trip.sendCommand('complete'));
  expect(getPathname()).toBe('/trip-summary');
  const [, handleBack] = addListener.mock.lastCall!;

  await act(async () => (handleBack as () => void)());

  expect(getPathname()).toBe('/');
});
