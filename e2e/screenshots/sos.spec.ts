import { holdButton } from '../support/holdButton';
import { disableRequestTimeout, offsetServerTime } from '../support/requestOverrides';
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

test('sending', async ({ app, capture, driver, page, t, tripScreen }) => {
  await disableRequestTimeout(page);
  await page.route('**/sos-alerts', () => {});
  await app.open(driver);
  await tripScreen.pressButton(t('sos.buttonLabel'));
  await holdButton(page, t('sos.alertOffice'));
  await expect(page.getByText(t('sos.sending'))).toBeVisible();
  await capture('sos/sending');
});

test('second alert', async ({ app, capture, driver, page, t, tripScreen }) => {
  await driver.api.createSosAlert({
    body: { id: crypto.randomUUID(), at: new Date().toISOString() },
  });
  await offsetServerTime(page, 3 * 60_000);
  await app.open(driver);
  await tripScreen.pressButton(t('sos.buttonLabel'));
  await expect(page.getByText(t('sos.alertAgain'))).toBeVisible();
  await capture('sos/alert-again', { isMain: true });
});
