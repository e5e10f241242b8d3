import { expect, test } from './support/test';

test('the fifth cancellation in 24 hours blocks the driver until tomorrow', async ({
  app,
  dev,
  driver,
  operator,
  page,
  t,
  tripScreen,
}) => {
  await dev.addCancellations({ path: { id: driver.id }, body: { count: 4 } });
  await driver.createTrip('arrived');
  await app.open(driver);
  await tripScreen.pressButton(t('trip.cancel.open'));
  await expect(page.getByText(t('trip.cancel.warningTitle'))).toBeVisible();

  await tripScreen.getCancelReason('vehicle_problem').click();
  await tripScreen.pressButton(t('trip.cancel.confirmBlock'));

  await expect(page.getByText(/Blocked until tomorrow, \d+:\d\d/)).toBeVisible();
  await expect(page.getByRole('switch')).toBeDisabled();
  const { data: storedDriver } = await operator.getDriver({ path: { id: driver.id } });
  expect(storedDriver).toMatchObject({ status: 'blocked', online: false });
});

test('a no-show can be reported after 5 minutes at the pickup', async ({
  app,
  dev,
  driver,
  t,
  tripScreen,
}) => {
  const trip = await driver.createTrip('arrived');
  await dev.backdateTrip({ path: { id: trip.id }, body: { seconds: 301 } });
  await app.open(driver);

  await tripScreen.pressButton(t('trip.cancel.open'));
  await tripScreen.getCancelReason('passenger_no_show').click();
  await tripScreen.pressButton(t('trip.cancel.confirm'));

  await expect
    .poll(() => driver.getTrip(trip.id))
    .toMatchObject({ state: 'cancelled', cancelReason: 'passenger_no_show' });
});

test("the passenger's cancellation stays on screen until it is dismissed", async ({
  app,
  driver,
  page,
  passenger,
  t,
  tripScreen,
}) => {
  const trip = await driver.createTrip();
  await app.open(driver);
  await expect(tripScreen.roadRoute).toBeVisible();

  await passenger.cancelRequest({ path: { id: trip.requestId } });

  await expect(
    page.getByText(t('events.cancelled.passenger', { name: trip.passengerFirstName })),
  ).toBeVisible();
  await tripScreen.pressButton(t('trip.cancelled.dismiss'));
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
});
