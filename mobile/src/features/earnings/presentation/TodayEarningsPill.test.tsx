import { buildCompletedTrip, buildEarningsPage, parseColomboTime } from '@test/earningsRecords';
import { replyWith } from '@test/FakeServer';
import { launchApp, signIn, type LaunchedApp } from '@test/launchApp';
import { buildDriver, buildTrip, OTHER_DRIVER_ID } from '@test/records';
import { act, render, screen } from '@testing-library/react-native';

import { ServicesProvider } from '@/shell/presentation/ServicesProvider';

import { getPeriod } from '../domain/period';
import { TodayEarningsPill } from './TodayEarningsPill';

const EARNINGS_ROUTE = /^GET \/earnings$/;
const MINUTE_MS = 60_000;

function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches at 23:30 in Colombo, with Rs. 450 earned and another Rs. 450 trip in progress. */
async function launchWithEarnings() {
  jest.setSystemTime(parseColomboTime('2027-01-08T23:30'));
  const earlierTrip = buildCompletedTrip('2027-01-08T09:00');
  const today = getPeriod('today', Date.now());
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
  app.server.setHandler(EARNINGS_ROUTE, () => {
    const trips = [app.server.trip!, earlierTrip].filter(({ state }) => state === 'completed');
    return replyWith(buildEarningsPage(today, trips));
  });
  return app;
}

async function renderPill({ services }: LaunchedApp) {
  render(
    <ServicesProvider services={services}>
      <TodayEarningsPill />
    </ServicesProvider>,
  );
  await advanceTime();
}

async function completeTrip({ services }: LaunchedApp) {
  await act(async () => services.trip.sendCommand('complete'));
  await advanceTime();
}

async function restoreNetwork({ server }: LaunchedApp) {
  await act(async () => server.setReachable(true));
  await advanceTime();
}

let app: LaunchedApp;

beforeEach(async () => {
  app = await launchWithEarnings();
});

test('a trip completed without signal is added at once, however long it took', async () => {
  await renderPill(app);
  screen.unmount();
  app.server.setReachable(false);
  await advanceTime(20 * MINUTE_MS);

  await completeTrip(app);
  await renderPill(app);

  expect(screen.getByText('Rs. 900')).toBeOnTheScreen();
});

test("today's total survives a restart without signal", async () => {
  await renderPill(app);
  screen.unmount();
  app.server.setReachable(false);

  await renderPill(await app.restart());

  expect(screen.getByText('Rs. 450')).toBeOnTheScreen();
});

test('the end of the session removes the stored earnings', async () => {
  await renderPill(app);
  screen.unmount();

  await act(async () => app.services.auth.expireSession());

  expect(app.storedRows.get('today-earnings')).not.toContain('netLkr');
});

test("the next driver does not see the previous driver's total", async () => {
  await renderPill(app);
  screen.unmount();
  app.services.auth.expireSession();
  app.server.driver = buildDriver({ id: OTHER_DRIVER_ID });
  app.server.holdReply(EARNINGS_ROUTE);

  await signIn(app);
  await renderPill(app);

  expect(screen.queryByText('Rs. 450')).toBeNull();
});

test('the total returns to zero at midnight in Colombo, also without signal', async () => {
  await renderPill(app);
  app.server.setReachable(false);
  await advanceTime(29 * MINUTE_MS);
  await completeTrip(app);
  expect(screen.getByText('Rs. 900')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Rs. 0')).toBeOnTheScreen();
});

test('a midnight that passed while timers were frozen applies on return to the foreground', async () => {
  await renderPill(app);
  app.phone.setForeground(false);
  jest.setSystemTime(parseColomboTime('2027-01-09T05:29'));

  await act(async () => app.phone.setForeground(true));

  expect(screen.getByText('Rs. 0')).toBeOnTheScreen();
});

test("without the server's total, the phone's trips are shown as a lower bound", async () => {
  app.server.setReachable(false);
  await renderPill(app);

  await completeTrip(app);

  expect(screen.getByText('Rs. 450+')).toBeOnTheScreen();
});

test('a total that failed to load appears on reconnect', async () => {
  app.server.setReachable(false);
  await renderPill(app);
  expect(screen.getByText('Not loaded')).toBeOnTheScreen();

  await restoreNetwork(app);

  expect(screen.getByText('Rs. 450')).toBeOnTheScreen();
});

test('a synced completion causes one refetch', async () => {
  await renderPill(app);

  await completeTrip(app);

  expect(app.server.listCalls(EARNINGS_ROUTE)).toHaveLength(2);
});

test('a reconnect does not refetch a fresh total', async () => {
  await renderPill(app);

  await restoreNetwork(app);

  expect(app.server.listCalls(EARNINGS_ROUTE)).toHaveLength(1);
});

test('a stale total is refetched only once the app is in the foreground', async () => {
  await renderPill(app);
  app.phone.setForeground(false);
  await advanceTime(15 * MINUTE_MS);
  await restoreNetwork(app);
  expect(app.server.listCalls(EARNINGS_ROUTE)).toHaveLength(1);

  await act(async () => app.phone.setForeground(true));

  expect(app.server.listCalls(EARNINGS_ROUTE)).toHaveLength(2);
});
