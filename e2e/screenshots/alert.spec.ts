import type { Page } from '@playwright/test';

import { DEFAULT_DROPOFF } from '../../dev/app/api/passengerApi';
import { expect, test } from '../support/screenshotTest';

const KEYBOARD_HEIGHT = 260;
const TOAST_DURATION_MS = 5_000;

/** The browser has no on-screen keyboard, so the page gives up the height that one would cover. */
async function shrinkForKeyboard(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
}

// Installed after the map has loaded, the clock would stall the map's animations.
test.beforeEach(({ page }) => page.clock.install());

test.describe('a tuk request', () => {
  let startedAt: number;

  test.beforeEach(async ({ app, driver, page }) => {
    await driver.goOnline();
    await app.open(driver);
    startedAt = Date.now();
    await page.clock.setFixedTime(startedAt);
  });

  test('countdown and queue', async ({ apiUrl, capture, page, passenger, t }) => {
    await passenger.sendRequest({ note: 'Blue gate, two bags' });
    await expect(page.getByTestId('request-alert')).toBeVisible();
    await capture('alert/tuk', { isMain: true });
    await capture('alert/tuk-360x640', {
      prepare: () => page.setViewportSize({ width: 360, height: 640 }),
    });

    await passenger.sendRequest({ firstName: 'Nuwan' });
    await page.clock.setFixedTime(startedAt + 6_000);
    await expect(page.getByRole('timer')).toHaveText('24');
    await expect(page.getByText(t('alert.queued', { count: 1 }))).toBeVisible();
    await capture('alert/queued');

    // A snapshot would set the app's clock back to the server's.
    await page.route(`${apiUrl}/me`, () => {});
    await page.clock.setFixedTime(startedAt + 26_000);
    await expect(page.getByRole('timer')).toHaveText('4');
    await capture('alert/last-seconds');
  });

  test('typed fares', async ({ capture, page, passenger, t }) => {
    await passenger.sendRequest();
    await page.getByRole('textbox').fill('420');
    await capture('alert/keyboard', { isMain: true, prepare: () => shrinkForKeyboard(page) });

    await page.getByRole('textbox').fill('600');
    await page.getByRole('textbox').blur();
    await expect(page.getByText(t('alert.range.above'))).toBeVisible();
    await capture('alert/outside-range');

    await page.getByRole('textbox').fill('50');
    await page.getByRole('button', { name: t('alert.submit') }).click();
    await expect(page.getByText(t('errors.invalid_fare'))).toBeVisible();
    await capture('alert/invalid-fare');
  });

  test('checking and submitting', async ({ apiUrl, capture, page, passenger, t }) => {
    await passenger.sendRequest();
    await page.route(`${apiUrl}/bids`, (route) => route.abort());
    await page.route(`${apiUrl}/me`, (route) => route.abort());
    await page.getByRole('button', { name: t('alert.submit') }).click();
    await expect(page.getByText(t('bids.status.checkingBid'))).toBeVisible();
    await capture('alert/checking');

    await page.route(`${apiUrl}/bids`, () => {});
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect(page.getByText(t('alert.submitting'))).toBeVisible();
    await capture('alert/submitting');
  });

  test('reconnecting', async ({ capture, page, passenger, phone, t }) => {
    await passenger.sendRequest();
    await expect(page.getByRole('timer')).toBeVisible();
    await phone.setConditions({ isNetworkCut: true });
    await expect(page.getByTestId('request-alert')).toContainText(t('common.reconnecting'));
    await capture('alert/reconnecting');
  });

  test('no longer available', async ({ capture, page, passenger, t }) => {
    await capture('alert/no-longer-available', {
      prepare: async () => {
        await page.clock.runFor(TOAST_DURATION_MS);
        const request = await passenger.sendRequest();
        await expect(page.getByTestId('request-alert')).toBeVisible();
        await passenger.cancelRequest({ path: { id: request.id } });
        await expect(page.getByTestId('request-alert')).toBeHidden();
        const values = { name: 'Fathima', dropoff: DEFAULT_DROPOFF.label };
        await expect(page.getByText(t('bids.events.requestClosed', values))).toBeVisible();
      },
    });
  });
});

test('a bike request', async ({ app, capture, createDriver, page, passenger, phone }) => {
  const request = await passenger.sendRequest({ firstName: 'Nuwan', vehicleType: 'bike' });
  const driver = await createDriver({ vehicleType: 'bike' });
  await driver.goOnline();
  await app.open(driver);
  await app.setPreferences({ fuelCost: { kmPerLitre: 45, pricePerLitreLkr: 310 } });
  await page.clock.setFixedTime(Date.now());

  await phone.pushRequest({ ...request, medianFareLkr: 270 });

  await expect(page.getByTestId('request-alert')).toBeVisible();
  await capture('alert/bike-with-estimates', { isMain: true });
});

test('long values', async ({ app, capture, driver, page, passenger, phone }) => {
  const request = await passenger.sendRequest({ firstName: 'பாத்திமா ஸுஹைரா நஸ்ரின்' });
  await driver.goOnline();
  await app.open(driver);
  await page.clock.setFixedTime(Date.now());

  await phone.pushRequest({
    ...request,
    pickup: {
      ...request.pickup,
      label: 'Opposite Ziya District Hospital, Old Matale Road, Bulugohotenne',
    },
    dropoff: { ...request.dropoff, label: 'அக்குறணை ஸியா மாவட்ட வைத்தியசாலைக்கு எதிரில்' },
    note: 'Third lane after the bridge, the house with the blue gate. Two bags and a sack of rice. My mother walks slowly, so please wait.',
    isApproximate: true,
    suggestedFare: { minLkr: 8_000, maxLkr: 10_000, defaultLkr: 10_000 },
  });

  await expect(page.getByTestId('request-alert')).toBeVisible();
  await capture('alert/long-values');
});

test('bid limit', async ({ app, capture, driver, page, passenger, t }) => {
  for (const firstName of ['Nuwan', 'Rizwan', 'Kavitha']) await driver.createOpenBid({ firstName });
  await app.open(driver);
  await page.clock.setFixedTime(Date.now());

  await passenger.sendRequest();

  await expect(page.getByText(t('errors.bid_limit_reached'))).toBeVisible();
  await page.clock.runFor(TOAST_DURATION_MS);
  await capture('alert/bid-limit', { isMain: true });
});

test('while driving, with a closure', async ({
  app,
  capture,
  driver,
  operator,
  page,
  passenger,
  phone,
  t,
}) => {
  await operator.closeRoad({ location: DEFAULT_DROPOFF, label: 'Flood at the bridge' });
  await driver.goOnline();
  await app.open(driver);
  await phone.driveTo(DEFAULT_DROPOFF);
  await page.clock.runFor(2_000);
  await page.clock.setFixedTime(Date.now() + 2_000);

  await passenger.sendRequest();

  await expect(page.getByRole('button', { name: t('alert.otherPrice') })).toBeVisible();
  await phone.stopDriving();
  await capture('alert/driving', { isMain: true });
});

test('without a position', async ({ app, capture, driver, page, passenger, t }) => {
  await driver.goOnline();
  await app.open(driver, { gpsSignal: 'none' });
  await page.clock.setFixedTime(Date.now());

  await passenger.sendRequest();

  await expect(page.getByText(t('alert.noPosition'), { exact: true })).toBeVisible();
  await capture('alert/no-position');
});
