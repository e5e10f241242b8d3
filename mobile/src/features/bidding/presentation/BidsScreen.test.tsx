import { doubleTapButton } from '@test/doubleTapButton';
import { launchApp } from '@test/launchApp';
import { closeBid, launchWithOpenBid } from '@test/launchBidding';
import { buildDriver, buildFix, buildRequest, buildTrip, moveNorth, PICKUP } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton } from '@test/userActions';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

import * as requestLegsModule from './RequestLegs';

afterEach(() => jest.restoreAllMocks());

async function openBids(app) {
  app.phone.sendFix(buildFix(PICKUP));
  await renderApp(app);
  await act(async () => router.navigate('/bids'));
  await advanceTime(TAP_GUARD_MS);
  return app;
}

/** Lists one request for each passenger's name, at that distance in km. */
async function openList(distances: Record<string, number>) {
  const openRequests = Object.entries(distances).map(([passengerFirstName, pickupDistanceKm]) =>
    buildRequest({ passengerFirstName, pickupDistanceKm }),
  );
  return openBids(await launchApp({ serverState: { openRequests } }));
}

function listNames() {
  return screen.getAllByText(/left · /).map(({ props }) => props.children.split(' · ')[1]);
}

function closeFirstRequest({ server }) {
  const { id } = server.openRequests[0];
  return act(async () => server.sendEvent('request:closed', { id, status: 'cancelled' }));
}

function offerRequest({ server }, overrides?) {
  const openRequests = (server.openRequests = [...server.openRequests, buildRequest(overrides)]);
  return act(async () => server.sendEvent('open-requests:update', { openRequests }));
}

function startGoingOnline({ services, server }) {
  server.holdReply(/online$/);
  void services.availability.goOnline();
}

describe('the open requests', () => {
  it('are listed nearest first', async () => {
    await openList({ Nimal: 2, Rizna: 0.4, Imran: 1 });

    expect(listNames()).toEqual(['Rizna', 'Imran', 'Nimal']);
  });

  it('keep their positions until a finger leaves the list', async () => {
    const app = await openList({ Rizna: 0.4, Nimal: 2 });
    fireEvent(screen.getByTestId('bids-list'), 'touchStart');

    await closeFirstRequest(app);
    await offerRequest(app, { passengerFirstName: 'Imran', pickupDistanceKm: 0.1 });
    expect(listNames()).toEqual(['Rizna', 'Nimal']);
    expect(screen.getByRole('button', { name: /^Bid .* Rizna/ })).toBeDisabled();

    fireEvent(screen.getByTestId('bids-list'), 'touchEnd');
    expect(listNames()).toEqual(['Imran', 'Nimal']);
  });

  it('ignore a tap on a row that has just moved', async () => {
    const app = await openList({ Rizna: 0.4, Nimal: 2 });

    await closeFirstRequest(app);
    await pressButton(/^Bid .* Nimal/);

    expect(app.server.openBids).toEqual([]);
  });

  it('take a tap on a row above a new one', async () => {
    const app = await openList({ Rizna: 0.4 });

    await offerRequest(app, { pickupDistanceKm: 2 });
    await pressButton(/^Bid .* Rizna/);

    const requestId = app.server.openRequests[0].id;
    expect(app.server.openBids).toMatchObject([{ requestId, fareLkr: 350 }]);
  });

  it('state the limit at three open bids', async () => {
    const { services, server } = await openList({ Rizna: 1, Nimal: 1, Imran: 1, Kavitha: 1 });

    for (const { id } of server.openRequests.slice(0, 3)) {
      await act(() => services.bidding.submitBid(id, 350));
    }
    await advanceTime(TAP_GUARD_MS);

    expect(screen.getByText(/You have 3 open bids/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Bid .* Kavitha/ })).toBeDisabled();
  });

  it('render only their countdowns on a tick or a GPS fix', async () => {
    const RequestLegs = jest.spyOn(requestLegsModule, 'RequestLegs');
    const { phone } = await openList({ Rizna: 0.4 });
    expect(RequestLegs).toHaveBeenCalled();
    RequestLegs.mockClear();

    await act(async () => phone.sendFix(buildFix(moveNorth(PICKUP, 50))));
    await advanceTime(10_000);

    expect(screen.getByText('1:20 left · Rizna')).toBeOnTheScreen();
    expect(RequestLegs).not.toHaveBeenCalled();
  });
});

test('a price change whose response was lost shows as being checked', async () => {
  const { services, server, request } = await openBids(await launchWithOpenBid());
  server.isLosingReplies = true;

  await act(() => services.bidding.submitBid(request.id, 300).catch(() => {}));

  expect(screen.getByText('Checking whether Rs. 300 arrived…')).toBeOnTheScreen();
});

test('a double tap withdraws a bid once', async () => {
  const { server } = await openBids(await launchWithOpenBid());

  await doubleTapButton('Withdraw bid to Fathima');
  await advanceTime(1);

  expect(server.listCalls(/^DELETE \/bids/)).toHaveLength(1);
});

test('a lost bid is listed with the winning fare', async () => {
  const { server, bid } = await openBids(await launchWithOpenBid());

  const result = closeBid(server, bid, { status: 'lost', winningFareLkr: 300 });
  await act(async () => server.sendEvent('bid:update', result));

  for (const text of ['Deegala Temple', 'You bid Rs. 350', 'Won by another driver', 'at Rs. 300']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['No requests right now', {}, undefined],
  ['You’re offline', { online: false }, undefined],
  [
    'Your account is blocked',
    { online: false, status: 'blocked', blockKind: 'operator' },
    undefined,
  ],
  ['GPS is off', { online: false }, ({ phone }) => (phone.deviceStatus.locationServices = false)],
  ['Going online…', { online: false }, startGoingOnline],
  ['Reconnecting', {}, ({ server }) => server.setReachable(false)],
] as const)('the empty state can read "%s"', async (expected, driver, change) => {
  const app = await openBids(await launchApp({ serverState: { driver: buildDriver(driver) } }));

  await act(async () => change?.(app));
  await act(app.services.tracking.refreshDeviceStatus);
  await advanceTime(5_000);

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('the tab does not say "offline" while a bid can still win', async () => {
  const { services, server } = await openBids(await launchWithOpenBid());
  await act(async () => server.setReachable(false));

  await act(async () => services.availability.goOffline());

  expect(screen.getByText('Going offline…')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for Fathima')).toBeOnTheScreen();
});

describe('a missed request leads to the list', () => {
  it('from the trip summary', async () => {
    const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
    app.services.trip.sendCommand('complete');
    const { getPathname } = await renderApp(app);
    await offerRequest(app);
    await advanceTime(TAP_GUARD_MS);

    await pressButton('1 hire open nearby');

    expect(getPathname()).toBe('/bids');
  });

  it('through a toast on a screen without the count', async () => {
    const app = await launchApp();
    const { getPathname } = await renderApp(app);
    await act(async () => router.navigate('/profile'));
    await offerRequest(app);

    await pressButton('View');

    expect(getPathname()).toBe('/bids');
  });

  it('when the driver opens the app after its notification', async () => {
    const app = await launchApp();
    const { getPathname } = await renderApp(app);
    await act(async () => app.phone.setForeground(false));
    await offerRequest(app);

    await act(async () => app.phone.setForeground(true));

    expect(getPathname()).toBe('/bids');
  });
});

test('opening the app after a missed request leaves the trip summary on screen', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
  app.services.trip.sendCommand('complete');
  const { getPathname } = await renderApp(app);
  await act(async () => app.phone.setForeground(false));
  await offerRequest(app);

  await act(async () => app.phone.setForeground(true));

  expect(getPathname()).toBe('/trip-summary');
});
