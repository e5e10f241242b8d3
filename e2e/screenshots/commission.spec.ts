import { expect, test } from '../support/screenshotTest';

test('commission', async ({ app, capture, dev, driver, earnings, operator, page, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 6, tripsPerDay: 7 } });
  await app.open(driver);
  await page.route('**/commission-balance', (route) => route.abort());
  await earnings.openTab();
  await earnings.openCommission();
  await expect(earnings.retryButton).toBeVisible();
  await capture('earnings/commission-error');

  await page.unrouteAll();
  await earnings.retryButton.click();
  await expect(page.getByText(t('commission.noPayments'))).toBeVisible();
  await capture('earnings/commission-no-payments');

  for (const amountLkr of [500, 250, 300])
    await operator.recordPayment({
      path: { id: driver.id },
      body: { id: crypto.randomUUID(), amountLkr },
    });
  await page.reload();
  await expect(page.getByText('Rs. 250')).toBeVisible();
  await capture('earnings/commission-balance', { isMain: true });
});

test('voided payment and debt', async ({
  app,
  capture,
  dev,
  driver,
  earnings,
  operator,
  page,
  t,
}) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 3, tripsPerDay: 7 } });
  const path = { id: driver.id };
  await operator.recordPayment({ path, body: { id: crypto.randomUUID(), amountLkr: 5000 } });
  await operator.voidLatestPayment(driver.id);
  await operator.recordPayment({ path, body: { id: crypto.randomUUID(), amountLkr: 50 } });
  await app.open(driver);
  await earnings.openTab();
  await earnings.openCommission();
  await expect(page.getByText(t('commission.voided'))).toBeVisible();
  await capture('earnings/voided-payment', { isMain: true });

  await page.goto('/profile');
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await expect(page.getByText(t('commission.deletion.debt'))).toBeInViewport();
  await capture('profile/deletion-with-debt');
});

test('credit', async ({ app, capture, dev, driver, earnings, operator, page, t }) => {
  const path = { id: driver.id };
  await dev.addTripHistory({ path, body: { dayCount: 1, tripsPerDay: 3 } });
  await operator.recordPayment({ path, body: { id: crypto.randomUUID(), amountLkr: 1000 } });
  await app.open(driver);
  await earnings.openTab();
  await page.getByRole('button', { name: t('commission.credit') }).click();
  await expect(page.getByText(t('commission.payments'))).toBeVisible();
  await capture('earnings/commission-credit');

  await page.goto('/profile');
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await expect(page.getByText(t('commission.deletion.credit'))).toBeInViewport();
  await capture('profile/deletion-with-credit');
});

test('balance with an unsynced trip', async ({
  app,
  capture,
  dev,
  driver,
  earnings,
  page,
  passenger,
  phone,
  t,
}) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 3 } });
  const bid = await driver.createOpenBid();
  await app.open(driver);
  await earnings.openTab();
  await expect(page.getByRole('button', { name: t('commission.owed') })).toContainText('Rs.');
  const trip = await passenger.acceptOpenBid(bid.requestId);
  await earnings.startTrip(trip);
  await phone.setConditions({ isNetworkCut: true });
  await earnings.completeTrip(trip);
  await earnings.dismissSummary();
  await earnings.openTab();
  await earnings.openCommission();
  await expect(page.getByText(t('commission.uncounted', { amount: 'Rs. 38' }))).toBeVisible();
  await capture('earnings/commission-unsynced');
});
