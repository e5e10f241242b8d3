import { expect, test } from './support/test';

test.describe('a completed trip', () => {
  test.beforeEach(async ({ app, driver, earnings }) => {
    await driver.createTrip('completed', { fareLkr: 380 });
    await app.open(driver);
    await earnings.openTab();
    await earnings.completedRows.click();
  });

  test('shows its route with the map credit', async ({ page, t }) => {
    await expect(page.locator('.fake-map[data-route=road]')).toBeVisible();
    await expect(page.getByText(t('navigation.credit')).filter({ visible: true })).toHaveCount(1);
  });

  test('shows its breakdown', async ({ earnings }) => {
    await expect(earnings.getFigure('Commission (10%)')).toContainText('Rs. 38');
    await expect(earnings.getFigure('Net')).toContainText('Rs. 342');
  });

  test('shows its timestamps', async ({ earnings }) => {
    await expect(earnings.getFigure(/\d:\d\d\s[ap]m$/)).toContainText([
      'Accepted',
      'Arrived',
      'Started',
      'Completed',
    ]);
  });
});

test('a cancelled trip shows who cancelled it and why', async ({
  app,
  driver,
  earnings,
  page,
  t,
}) => {
  const trip = await driver.createTrip();
  await driver.cancelTrip(trip.id, 'vehicle_problem');
  await app.open(driver);
  await earnings.openTab();

  await earnings.cancelledRows.click();

  await expect(page.getByText(t('tripDetail.cancelledBy.driver'))).toBeVisible();
  await expect(page.getByText(t('trip.cancel.reason.vehicle_problem'))).toBeVisible();
});

test('a trip that failed to load appears after a retry', async ({
  apiUrl,
  app,
  driver,
  earnings,
  page,
  t,
}) => {
  await driver.createTrip('completed', { fareLkr: 380 });
  await page.route(`${apiUrl}/trips/*`, (route) => route.abort());
  await app.open(driver);
  await earnings.openTab();
  await earnings.completedRows.click();
  await expect(page.getByText(t('tripDetail.errorTitle'))).toBeVisible();
  await page.unrouteAll();

  await earnings.retryButton.click();

  await expect(earnings.getFigure('Net')).toContainText('Rs. 342');
});

test("Back keeps the list's position", async ({ app, dev, driver, earnings, page, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 40 } });
  await app.open(driver);
  await earnings.openTab();
  await earnings.scrollUntilVisible(page.getByText(t('earnings.endOfList')));
  await page.mouse.click(160, 400);
  await expect(page.getByText(t('tripDetail.number'))).toBeVisible();

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();

  await expect(earnings.completedRows.last()).toBeVisible();
  await expect(page.getByText(t('earnings.endOfList'))).toBeInViewport();
  await expect(earnings.bars.first()).not.toBeInViewport();
});
