import { expect, test } from '../support/screenshotTest';

test('offline and online', async ({ app, capture, dev, driver, operator, page, phone, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 7 } });
  await app.open(driver);
  await app.setPreferences({ lockTestResult: 'passed' });
  await expect(page.getByText(t('home.offline.title'))).toBeVisible();
  await capture('home/offline', { isMain: true });

  await page.getByRole('switch').click();
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
  await capture('home/online', { isMain: true });

  await operator.closeRoad({ location: { lat: 7.3662, lng: 80.6182 } });
  // The camera's adjustment to the restored viewport can cancel a drag.
  await expect(async () => {
    await page.locator('.fake-map').dragTo(page.locator('.fake-map'), {
      sourcePosition: { x: 220, y: 300 },
      targetPosition: { x: 180, y: 330 },
      steps: 4,
    });
    await expect(page.getByRole('button', { name: t('home.recenter') })).toBeVisible({
      timeout: 3_000,
    });
  }).toPass();
  await capture('home/dragged-to-road-closure');
  await page.getByRole('button', { name: t('home.recenter') }).click();

  await phone.setConditions({ isNetworkCut: true });
  await expect(page.getByText(t('common.reconnecting'))).toBeVisible();
  await capture('home/reconnecting');
});

test('locating and failed attempts', async ({ apiUrl, app, capture, driver, page, phone, t }) => {
  await page.clock.install();
  await app.open(driver, { gpsSignal: 'none' });
  await page.getByRole('switch').click();
  await expect(page.getByText(t('home.locating.title'))).toBeVisible();
  await capture('home/locating');

  await page.clock.fastForward(30_000);
  await expect(page.getByText(t('home.noFix.title'))).toBeVisible();
  await capture('home/no-fix');

  await phone.setConditions({ gpsSignal: 'good' });
  await page.route(`${apiUrl}/online`, (route) => route.abort());
  await page.getByRole('switch').click();
  await expect(page.getByText(t('home.callFailed'))).toBeVisible();
  await capture('home/call-failed');
});

test('permissions and GPS', async ({ app, capture, driver, page, phone, t }) => {
  const states = [
    ['foregroundLocation', 'location-denied'],
    ['preciseLocation', 'location-approximate'],
    ['backgroundLocation', 'location-background-denied'],
    ['notifications', 'notifications-denied'],
    ['locationServices', 'gps-off'],
  ] as const;
  await app.open(
    driver,
    Object.fromEntries(states.map(([requirement]) => [requirement, 'denied'])),
  );
  await expect(page.getByText(t('home.phoneWarning.title'))).toBeVisible();
  await capture('home/phone-warning');

  await page.getByRole('switch').click();
  await expect(page.getByTestId('sheet')).toBeVisible();
  await capture('home/permission-explanation', { isMain: true });
  await page.getByRole('button', { name: t('common.close') }).click();

  for (const [requirement, state] of states) {
    await page.getByRole('switch').click();
    if (requirement !== 'locationServices') {
      await page.getByRole('button', { name: t('common.continue') }).click();
    }
    const guidance = page.getByText(t(`home.unmet.${requirement}`));
    await expect(guidance).toBeVisible();
    await capture(`home/${state}`, { isMain: requirement === 'backgroundLocation' });
    await phone.setConditions({ [requirement]: 'granted' });
    await expect(guidance).toBeHidden();
  }
});

test('open bids', async ({ app, capture, driver, page, t }) => {
  await driver.createOpenBid();
  await driver.createOpenBid({ firstName: 'Nuwan' });
  await app.open(driver);
  await expect(page.getByText(t('home.openBids.title', { count: 2 }))).toBeVisible();
  await expect(page.getByText('Your bid of')).toBeHidden();
  await capture('home/open-bids');
});

test('a bike with request pins', async ({ app, capture, createDriver, page, passenger, t }) => {
  const driver = await createDriver({ vehicleType: 'bike' });
  const pickup = { label: 'Upper Kasawatta', lat: 7.354149, lng: 80.620623 };
  await passenger.sendRequest({ vehicleType: 'bike' });
  await passenger.sendRequest({ vehicleType: 'bike', pickup });
  await driver.goOnline();
  await app.open(driver);
  await page.clock.setFixedTime(Date.now());
  await expect(page.getByText(t('bids.nearby.count', { count: 2 }))).toBeVisible();
  await capture('home/bike-with-request-pins', { isMain: true });
});

test('blocks', async ({ app, capture, dev, driver, operator, page, t }) => {
  await dev.addCancellations({ path: { id: driver.id }, body: { count: 4 } });
  const trip = await driver.createTrip();
  await driver.cancelTrip(trip.id, 'other');
  await app.open(driver);
  await expect(page.getByText(t('home.block.cancellations'))).toBeVisible();
  await capture('home/block-timed', { isMain: true });

  await operator.blockDriver({
    path: { id: driver.id },
    body: { reason: 'A complaint is under review.' },
  });
  await expect(page.getByText(t('home.block.indefinite'))).toBeVisible();
  await capture('home/block-indefinite');
});

test('failed map', async ({ app, capture, driver, page }) => {
  await app.open(driver, { isMapFailing: true });

  await expect(page.getByRole('switch')).toBeVisible();
  await capture('home/map-failed');
});
