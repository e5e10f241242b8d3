import { expect, test } from './support/test';
import { SHORT_TRIP } from './support/TripScreen';

for (const vehicleType of ['tuk', 'bike'] as const) {
  test(`a ${vehicleType} driver bids, drives both legs and completes the trip`, async ({
    app,
    createDriver,
    page,
    passenger,
    phone,
    t,
    tripScreen,
  }) => {
    test.slow();
    const driver = await createDriver({ vehicleType });
    await app.open(driver, { speedKmh: 80 });
    await page.getByRole('switch').click();
    await expect(page.getByText(t('home.online.title'))).toBeVisible();

    const request = await passenger.sendRequest({ ...SHORT_TRIP, vehicleType });
    await page.getByRole('button', { name: t('alert.submit') }).click();
    await expect(
      page.getByText(t('bids.status.waiting', { name: request.passengerFirstName })),
    ).toBeVisible();
    const trip = await passenger.acceptOpenBid(request.id);

    await expect(tripScreen.roadRoute).toBeVisible();
    await phone.driveTo(trip.pickup);
    await phone.waitUntilParked();
    await expect(
      page.getByText(t('navigation.summary.arrived.pickup'), { exact: true }),
    ).toBeVisible();
    await tripScreen.pressButton(t('trip.arrive'));
    await tripScreen.pressButton(t('trip.start'));

    await phone.driveTo(trip.dropoff);
    await phone.waitUntilParked();
    await expect(page.getByText(t('navigation.summary.prompt.dropoff'))).toBeVisible();
    await tripScreen.slideToComplete();
    await tripScreen.pressButton(t('common.done'));

    await expect(page.getByText(t('home.online.title'))).toBeVisible();
    expect(await driver.getTrip(trip.id)).toMatchObject({ state: 'completed' });
    expect((await phone.getLog('speech')).at(-1)).toContain(t('navigation.speech.arrived.dropoff'));
  });
}
