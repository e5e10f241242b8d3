import { doubleTapButton } from '@test/doubleTapButton';
import { rejectWith, replyWith } from '@test/FakeServer';
import { getToastMessage, launchApp, type LaunchedApp } from '@test/launchApp';
import { buildBid, buildFix, buildRequest, buildTrip, moveNorth, PICKUP } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton } from '@test/userActions';
import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

import { ALERT_DURATION_MS } from '../domain/requestReducers';
import * as fareControlsModule from './FareControls';

const PICKUP_ROUTE = { polyline: '', distanceKm: 1.9, durationMin: 5, steps: [] };

afterEach(() => jest.restoreAllMocks());

async function sendRequest({ server }: LaunchedApp, overrides?: Partial<RideRequest>) {
  const request = buildRequest(overrides);
  await act(async () => server.createRequest(request));
  await advanceTime(TAP_GUARD_MS);
  return request;
}

async function openApp(speedMps = 0) {
  const app = await launchApp();
  app.phone.sendFix(buildFix(PICKUP, { speedMps }));
  const { getPathname } = await renderApp(app);
  return { ...app, getPathname };
}

it('shows Reconnecting when the signal is lost, also without its map', async () => {
  const app = await openApp();
  await sendRequest(app);

  await act(async () => app.server.setReachable(false));

  expect(within(screen.getByTestId('request-alert')).getByText('Reconnecting')).toBeOnTheScreen();
});

describe('the figures', () => {
  it('show the pickup distance as approximate until the road route arrives', async () => {
    const app = await openApp();
    const sendRoute = app.server.holdReply(/^GET \/route/);
    await sendRequest(app);
    expect(screen.getByText('~700 m')).toBeOnTheScreen();

    sendRoute(replyWith(PICKUP_ROUTE));
    await advanceTime(1);

    expect(screen.getByText('1.9 km')).toBeOnTheScreen();
  });

  it('use the road to a pickup that a closure cuts off', async () => {
    const app = await openApp();

    await sendRequest(app);

    expect(app.server.listCalls(/^GET \/route/)[0].params.allowClosedRoad).toBe('true');
  });

  it('count both legs in the rate and the fuel', async () => {
    const app = await openApp();
    app.server.setHandler(/^GET \/route/, () => replyWith(PICKUP_ROUTE));
    app.services.preferences.update({ fuelCost: { kmPerLitre: 25, pricePerLitreLkr: 300 } });

    await sendRequest(app, { distanceKm: 3.1 });

    expect(screen.getByText('You keep Rs. 315 · Rs. 63 a km')).toBeOnTheScreen();
    expect(screen.getByText('About Rs. 255 after fuel')).toBeOnTheScreen();
  });

  it('omit what depends on an old position', async () => {
    const app = await openApp();
    await advanceTime(121_000);

    await sendRequest(app);

    expect(screen.getByText('No GPS')).toBeOnTheScreen();
    expect(screen.getByText('You keep Rs. 315')).toBeOnTheScreen();
  });
});

describe('the layout', () => {
  const isDrivingLayout = () => screen.queryByRole('button', { name: 'Other price' }) !== null;

  it.each([
    [14, 40, false],
    [16, 0, true],
  ])('that opened at %d km/h stays at %d km/h', async (speedKmh, laterSpeedKmh, expected) => {
    const app = await openApp(speedKmh / 3.6);
    await sendRequest(app);

    await act(async () => app.phone.sendFix(buildFix(PICKUP, { speedMps: laterSpeedKmh / 3.6 })));

    expect(isDrivingLayout()).toBe(expected);
  });

  it('changes to the fare controls on "Other price"', async () => {
    await sendRequest(await openApp(10));

    await pressButton('Other price');

    expect(screen.getByLabelText('Your fare in rupees')).toBeOnTheScreen();
  });
});

describe('a submitted bid', () => {
  it('opens the Bids tab from a screen above the tabs', async () => {
    const app = await openApp();
    await act(async () => router.navigate('/phone-check'));
    await sendRequest(app);

    await pressButton(/Submit bid/);

    expect(app.getPathname()).toBe('/bids');
    expect(router.canDismiss()).toBe(false);
  });

  it('is sent once for a double tap', async () => {
    const app = await openApp();
    await sendRequest(app);

    await doubleTapButton('Submit bid · Rs. 350');
    await advanceTime(1);

    expect(app.server.listCalls(/^POST \/bids/)).toHaveLength(1);
  });

  it('says so when an earlier attempt has already created a bid', async () => {
    const app = await openApp();
    app.server.setHandler(/^POST \/bids/, () => rejectWith(409, 'bid_exists'));
    await sendRequest(app);

    await pressButton(/Submit bid/);

    expect(getToastMessage()).toMatch(/already bid on this hire/);
  });

  it("opens the Bids tab from the previous trip's summary", async () => {
    const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
    app.services.trip.sendCommand('complete');
    const { getPathname } = await renderApp(app);
    await sendRequest(app);

    await pressButton(/Submit bid/);

    expect(getPathname()).toBe('/bids');
  });

  it('leaves the trip open if it won before its response arrived', async () => {
    const app = await openApp();
    const sendReply = app.server.holdReply(/^POST \/bids/);
    const bid = buildBid({ requestId: (await sendRequest(app)).id });
    await pressButton(/Submit bid/);

    await act(async () => {
      app.server.sendEvent('bid:update', { ...bid, status: 'won', trip: buildTrip() });
      sendReply(replyWith(bid));
    });
    await advanceTime(1);

    expect(app.getPathname()).toBe('/trip');
  });

  it('keeps its fare for a retry after a failure', async () => {
    const app = await openApp();
    await sendRequest(app);
    await act(async () => app.server.setReachable(false));
    await pressButton(/Raise the fare/);

    await pressButton(/Submit bid/);

    expect(screen.getByRole('button', { name: 'Try again · Rs. 360' })).toBeEnabled();
  });

  it('reports a failure that arrives after the alert has closed', async () => {
    const app = await openApp();
    const sendReply = app.server.holdReply(/^POST \/bids/);
    await sendRequest(app);
    await pressButton(/Submit bid/);
    await advanceTime(ALERT_DURATION_MS);

    sendReply(rejectWith(503, 'service_unavailable'));
    await advanceTime(1);

    expect(getToastMessage()).toBe('Your bid didn’t reach Fathima.');
  });

  it('shows no outcome when its countdown ends without a connection', async () => {
    const app = await openApp();
    const request = await sendRequest(app);
    await pressButton(/Submit bid/);
    await act(async () => app.server.setReachable(false));

    jest.setSystemTime(Date.parse(request.expiresAt));
    await advanceTime(1000);

    expect(screen.getByText('Checking the result…')).toBeOnTheScreen();
  });
});

test('a tap meant for a request that has just closed does not bid on the next one', async () => {
  const app = await openApp();
  const { id } = await sendRequest(app);
  await sendRequest(app);

  await act(async () => app.server.sendEvent('request:closed', { id, status: 'assigned' }));
  await pressButton(/Submit bid/);

  expect(app.server.listCalls(/^POST \/bids/)).toEqual([]);
});

describe("Android's Back", () => {
  async function openAlertOnAndroid() {
    const app = await openApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await sendRequest(app);
    const handleBack = addListener.mock.lastCall![1] as () => boolean;
    return { ...app, pressBack: () => act(async () => handleBack()) };
  }

  it('skips the request', async () => {
    const { pressBack } = await openAlertOnAndroid();

    await pressBack();

    expect(screen.queryByText('New tuk request')).not.toBeOnTheScreen();
  });

  it('leaves the alert open while its bid is being sent', async () => {
    const { server, pressBack } = await openAlertOnAndroid();
    server.holdReply(/^POST \/bids/);
    await pressButton(/Submit bid/);

    await pressBack();

    expect(screen.getByText('New tuk request')).toBeOnTheScreen();
  });
});

describe('the fare controls', () => {
  async function openAlert() {
    const FareControls = jest.spyOn(fareControlsModule, 'FareControls');
    const app = await openApp();
    await sendRequest(app);
    expect(FareControls).toHaveBeenCalled();
    return { ...app, FareControls: FareControls.mockClear() };
  }

  it('do not render on a countdown tick', async () => {
    const { FareControls } = await openAlert();

    await advanceTime(10_000);

    expect(screen.getByRole('timer')).toHaveTextContent('20');
    expect(FareControls).not.toHaveBeenCalled();
  });

  it('do not render on a GPS fix', async () => {
    const { FareControls, phone } = await openAlert();

    await act(async () => phone.sendFix(buildFix(moveNorth(PICKUP, 50))));

    expect(FareControls).not.toHaveBeenCalled();
  });
});
