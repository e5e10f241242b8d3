import { getDistanceM } from '@/core/geo/geometry';

import { expect, test } from './support/test';

test.use({ isPanelHidden: false });

test('the panel shows the last SMS code', async ({ apiUrl, app, dev, page, request }) => {
  await app.openSignedOut();
  await page.getByRole('button', { name: 'Open the simulator' }).click();

  await request.post(`${apiUrl}/auth/code`, { data: { phone: '0770000001' } });

  const { code } = await dev.getLastSms('0770000001');
  await expect(page.getByRole('group', { name: 'Sign-in' })).toContainText(code);
});

test('a request sent from the panel rings', async ({ app, driver, page }) => {
  await driver.goOnline();
  await app.open(driver);
  await page.getByRole('button', { name: 'Open the simulator' }).click();

  await page.getByRole('button', { name: 'Send a request' }).click();

  await expect(page.getByText('Ringing: horn at 100%')).toBeVisible();
});

test('driving from the panel moves the driver on the server', async ({
  app,
  driver,
  operator,
  page,
}) => {
  const trip = await driver.createTrip();
  await app.open(driver, { speedKmh: 80 });
  await page.getByRole('button', { name: 'Open the simulator' }).click();

  await page.getByRole('button', { name: 'Drive the route' }).click();

  async function getDistanceFromStartM() {
    const pings = await operator.listTripPings(trip.id);
    return getDistanceM(driver.location, pings.at(-1) ?? driver.location);
  }
  await expect.poll(getDistanceFromStartM).toBeGreaterThan(20);
});

test('a network cut closes the socket', async ({ app, driver, phone }) => {
  await app.open(driver);

  await phone.setConditions({ isNetworkCut: true });

  expect(await phone.getOutput()).toMatchObject({ isSocketConnected: false });
});

test('a network cut survives a restart', async ({ app, driver, page, phone, t }) => {
  await app.openWithoutWaiting(driver, { secureStorage: 'failing' });
  await expect(page.getByText(t('launch.storage.title'))).toBeVisible();

  await phone.setConditions({ secureStorage: 'working', isNetworkCut: true });
  await app.restart();

  await expect(page.getByText(t('launch.server.title'))).toBeVisible();
});

test('the socket connects when a network cut ends', async ({ app, driver, page, phone, t }) => {
  await app.openWithoutWaiting(driver, { isNetworkCut: true });
  await expect(page.getByText(t('launch.server.title'))).toBeVisible();

  await phone.setConditions({ isNetworkCut: false });

  await expect.poll(() => phone.getOutput()).toMatchObject({ isSocketConnected: true });
});
