import { ruler, toLocation, toPoint } from '@/core/geo/geometry';

import { DEFAULT_DROPOFF, DEFAULT_PICKUP } from '../dev/app/api/passengerApi';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, driver, page }) => {
  // Installed on a loaded page, the clock briefly reads 1970, and the app may calibrate against it.
  await page.clock.install();
  await driver.goOnline();
  await app.open(driver);
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a request 1 km away opens the alert, ringing and counting down from 30', async ({
  driver,
  page,
  passenger,
  phone,
  t,
}) => {
  const location = toLocation(ruler.destination(toPoint(driver.location), 1000, 0));
  await page.clock.setFixedTime(Date.now());

  await passenger.sendRequest({ pickup: { ...location, label: 'Matale Road' } });

  await expect(page.getByLabel(t('alert.title.tuk'), { exact: true })).toContainText('Matale Road');
  await expect(page.getByRole('timer')).toHaveText('30');
  expect(await phone.isRinging()).toBe(true);
});

test('a touch anywhere on the alert stops the ringtone', async ({ page, passenger, phone, t }) => {
  await passenger.sendRequest();
  await expect.poll(() => phone.isRinging()).toBe(true);

  await page.getByRole('heading', { name: t('alert.title.tuk') }).click();

  expect(await phone.isRinging()).toBe(false);
  await expect(page.getByTestId('request-alert')).toBeVisible();
});

test.describe('a fare of 50', () => {
  test.beforeEach(async ({ page, passenger, t }) => {
    await passenger.sendRequest();
    await page.getByRole('textbox', { name: t('alert.fare') }).fill('50');
    await page.getByRole('button', { name: t('alert.submit') }).click();
  });

  test('is rejected', async ({ driver, page, t }) => {
    await expect(page.getByText(t('errors.invalid_fare'))).toBeVisible();
    expect(await driver.listOpenBids()).toEqual([]);
  });

  test('corrected to 350 creates an open bid', async ({ driver, page, t }) => {
    await page.getByRole('textbox', { name: t('alert.fare') }).fill('350');
    await page.getByRole('button', { name: t('alert.submit') }).click();

    await expect(page.getByText(t('bids.status.waiting', { name: 'Fathima' }))).toBeVisible();
    expect(await driver.listOpenBids()).toMatchObject([{ fareLkr: 350 }]);
  });
});

test('one tap bids the default fare', async ({ driver, page, passenger, t }) => {
  const { id, suggestedFare } = await passenger.sendRequest();

  await page.getByRole('button', { name: t('alert.submit') }).click();

  await expect(page.getByRole('heading', { name: t('bids.title') })).toBeVisible();
  expect(await driver.listOpenBids()).toMatchObject([
    { requestId: id, fareLkr: suggestedFare.defaultLkr },
  ]);
});

test('a cancelled request closes the alert with "No longer available"', async ({
  page,
  passenger,
  phone,
}) => {
  const request = await passenger.sendRequest();
  await expect(page.getByTestId('request-alert')).toBeVisible();
  await expect.poll(() => phone.isRinging()).toBe(true);

  await passenger.cancelRequest({ path: { id: request.id } });

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(page.getByTestId('request-alert')).toBeHidden();
  expect(await phone.isRinging()).toBe(false);
});

test('a second request waits until the first is skipped', async ({ page, passenger, t }) => {
  await passenger.sendRequest({ firstName: 'Fathima' });
  await passenger.sendRequest({ firstName: 'Nuwan' });
  await expect(page.getByText(t('alert.queued', { count: 1 }))).toBeVisible();
  await expect(page.getByTestId('request-alert')).toContainText('Fathima');

  await page.getByRole('button', { name: t('alert.skip') }).click();

  await expect(page.getByTestId('request-alert')).toContainText('Nuwan');
});

test.describe('in Tamil, in the space that a keyboard leaves on a small phone', () => {
  test.use({ language: 'ta', viewport: { width: 320, height: 640 } });

  test('the fare and Submit stay visible', async ({ page, passenger, t }) => {
    await passenger.sendRequest();
    await page.getByRole('textbox').click();

    await page.setViewportSize({ width: 320, height: 350 });

    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: t('alert.submit') })).toBeInViewport({
      ratio: 1,
    });
  });
});

test('the phone says the request', async ({ passenger, phone }) => {
  await passenger.sendRequest();

  await expect
    .poll(() => phone.getLog('speech'))
    .toEqual([
      expect.stringMatching(/Grand Mosque, .* away\. Going to Deegala Temple\. .* rupees/),
    ]);
});

test('while driving, the large button bids the suggested fare', async ({
  driver,
  page,
  passenger,
  phone,
  t,
}) => {
  await phone.driveTo(DEFAULT_DROPOFF);
  await page.clock.runFor(2_000);
  const { suggestedFare } = await passenger.sendRequest();
  await expect(page.getByRole('button', { name: t('alert.otherPrice') })).toBeVisible();

  await page.getByRole('button', { name: t('alert.submit') }).click();

  await expect
    .poll(() => driver.listOpenBids())
    .toMatchObject([{ fareLkr: suggestedFare.defaultLkr }]);
});

test("the passenger's note shows on the alert and on the way to the pickup", async ({
  page,
  passenger,
  t,
}) => {
  const note = 'Blue gate, <b>two</b> bags';
  const { id } = await passenger.sendRequest({ note });
  await expect(page.getByText(note)).toBeVisible();
  await page.getByRole('button', { name: t('alert.submit') }).click();
  await expect(page.getByText(note)).toBeHidden();

  await passenger.acceptOpenBid(id);

  await expect(page.getByText(note)).toBeVisible();
});

test.describe('in Tamil on a small phone', () => {
  test.use({ language: 'ta', viewport: { width: 320, height: 640 }, isMapBlank: false });

  test('long names and a note leave the fare presets and the driver in view', async ({
    page,
    passenger,
  }) => {
    const label = 'அக்குறணை ஸியா மாவட்ட வைத்தியசாலைக்கு எதிரில், பழைய மாத்தளை வீதி';

    await passenger.sendRequest({
      pickup: { ...DEFAULT_PICKUP, label },
      dropoff: { ...DEFAULT_DROPOFF, label },
      note: label,
    });

    await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('request-alert').locator('.map-vehicle')).toBeInViewport();
  });
});

test.describe('without reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the countdown ring moves between ticks', async ({ page, passenger }) => {
    await page.clock.setFixedTime(Date.now());
    const arc = page.getByRole('timer').locator('circle').last();

    await passenger.sendRequest();

    await expect
      .poll(async () => Number(await arc.getAttribute('stroke-dashoffset')))
      .toBeGreaterThan(0);
    await expect(page.getByRole('timer')).toHaveText('30');
  });
});
