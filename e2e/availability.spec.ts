import { expect, test } from './support/test';

test('going online shows on Home and on the server', async ({ app, driver, operator, page, t }) => {
  await app.open(driver);

  await page.getByRole('switch').click();

  await expect(page.getByRole('switch')).toBeChecked();
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
  expect((await operator.getDriver({ path: { id: driver.id } })).data.online).toBe(true);
});

test.describe('going online with the location permission denied', () => {
  test.beforeEach(async ({ app, driver, page, t }) => {
    await app.open(driver, { foregroundLocation: 'denied' });
    await page.getByRole('switch').click();
    await page.getByRole('button', { name: t('common.continue') }).click();
    await expect(page.getByText(t('phoneCheck.foregroundLocation.guidance'))).toBeVisible();
  });

  test('keeps the switch off', async ({ page }) => {
    await expect(page.getByRole('switch')).not.toBeChecked();
  });

  test('offers Settings', async ({ page, phone, t }) => {
    await page.getByRole('button', { name: t('common.openSettings') }).click();

    expect(await phone.getLog('settings')).toEqual(['foregroundLocation']);
  });
});

test('going offline withdraws both open bids', async ({ app, driver, page, passenger, t }) => {
  const bids = [await driver.createOpenBid(), await driver.createOpenBid({ firstName: 'Nuwan' })];
  await app.open(driver);
  await expect(page.getByText(t('home.openBids.title', { count: 2 }))).toBeVisible();

  await page.getByRole('switch').click();

  for (const { requestId } of bids) {
    await expect
      .poll(async () => (await passenger.getRequest({ path: { id: requestId } })).data.bids)
      .toMatchObject([{ status: 'withdrawn' }]);
  }
  await expect(page.getByText(t('home.openBids.message'))).toBeHidden();
});

test('a driver whom the server set offline in a signal gap is back online without a tap', async ({
  app,
  dev,
  driver,
  operator,
  page,
  phone,
  t,
}) => {
  await driver.goOnline();
  await app.open(driver);
  await expect(page.getByRole('switch')).toBeChecked();
  await phone.setConditions({ isNetworkCut: true });
  await dev.expirePresence({ path: { id: driver.id } });

  await phone.setConditions({ isNetworkCut: false });

  await expect
    .poll(async () => (await operator.getDriver({ path: { id: driver.id } })).data.online)
    .toBe(true);
  await expect(page.getByRole('switch', { name: t('home.toggle.online') })).toBeChecked();
});
