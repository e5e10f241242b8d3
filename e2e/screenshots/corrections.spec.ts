import { FUEL_COST } from '../support/EarningsScreens';
import { holdButton } from '../support/holdButton';
import { expect, test } from '../support/screenshotTest';

test('SOS alert', async ({
  app,
  capture,
  driver,
  operator,
  page,
  passenger,
  phone,
  t,
  tripScreen,
}) => {
  const trip = await driver.createTrip();
  await app.open(driver);
  await app.setPreferences({ emergencyContact: { name: 'Rizna', phone: '+94771112233' } });
  await passenger.cancelRequest({ path: { id: trip.requestId } });
  await expect(page.getByText(t('events.cancelled.title'))).toBeVisible();
  await capture('sos/button-after-cancellation');

  await tripScreen.pressButton(t('sos.buttonLabel'));
  await expect(page.getByText(t('sos.holdHint'))).toBeInViewport();
  await capture('sos/ready', { isMain: true });

  await phone.setConditions({ isNetworkCut: true });
  await holdButton(page, t('sos.alertOffice'));
  await expect(page.getByText(t('sos.waiting'))).toBeVisible();
  await capture('sos/waiting', { isMain: true });

  await phone.setConditions({ isNetworkCut: false });
  await expect(page.getByText(t('sos.sent'))).toBeVisible();
  await capture('sos/sent');

  await operator.acknowledgeLatestSosAlert(driver.id);
  await expect(page.getByText(t('sos.seen'))).toBeVisible();
  await capture('sos/seen');
});

test('earlier periods', async ({ app, capture, dev, driver, earnings, page, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 2, tripsPerDay: 5 } });
  await app.open(driver);
  await app.setPreferences({ fuelCost: FUEL_COST });
  await earnings.openTab();
  await page.getByRole('button', { name: t('earnings.previous.today') }).click();
  await expect(page.getByRole('heading', { name: t('common.yesterday') })).toBeVisible();
  await capture('earnings/earlier-day', { isMain: true });

  await earnings.selectRange('month');
  await page.getByRole('button', { name: t('earnings.previous.month') }).click();
  await page.getByRole('button', { name: t('earnings.previous.month') }).click();
  await expect(page.getByText(t('earnings.empty.past'))).toBeVisible();
  await capture('earnings/earlier-month-empty');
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

test('trip completed by the office', async ({
  app,
  capture,
  driver,
  earnings,
  operator,
  page,
  t,
}) => {
  await driver.createTrip('in_progress');
  await app.open(driver);
  await expect(page.getByText(t('trip.slideToComplete'))).toBeVisible();
  await operator.completeLatestTrip(driver.id);
  await expect(page.getByText(t('tripDetail.completedByOperator'))).toBeVisible();
  await capture('trip-summary/completed-by-office', { isMain: true });

  await earnings.dismissSummary();
  await earnings.openTab();
  await earnings.completedRows.click();
  await expect(page.getByText(t('tripDetail.event.started'))).toBeVisible();
  await capture('trip-detail/completed-by-office');
});
