import { DEFAULT_PICKUP } from '../dev/app/api/passengerApi';
import { expect, test } from './support/test';

test('at the bid limit, withdrawing a bid on the alert allows a new one', async ({
  app,
  driver,
  page,
  passenger,
  t,
}) => {
  for (const firstName of ['Nuwan', 'Rizwan', 'Kavitha']) await driver.createOpenBid({ firstName });
  await app.open(driver);
  await expect(page.getByRole('switch')).toBeChecked();
  await passenger.sendRequest({ firstName: 'Fathima' });
  await expect(page.getByText(t('errors.bid_limit_reached'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('alert.submit') })).toBeDisabled();

  await page.getByRole('button', { name: t('bids.withdrawLabel', { name: 'Nuwan' }) }).click();
  await page.getByRole('button', { name: t('alert.submit') }).click();

  await expect(page.getByText(t('bids.status.waiting', { name: 'Fathima' }))).toBeVisible();
  await expect(page.getByTestId('request-card')).toContainText('Nuwan');
});

test('a withdrawn bid can be replaced with another fare', async ({ app, driver, page, t }) => {
  const { requestId } = await driver.createOpenBid({ fareLkr: 380 });
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.bids') }).click();
  await page.getByRole('button', { name: t('bids.withdraw') }).click();

  await page.getByTestId('request-card').getByRole('button', { name: 'Grand Mosque' }).click();
  await page.getByRole('textbox', { name: t('alert.fare') }).fill('320/-');
  await page.getByRole('button', { name: t('alert.submit') }).click();

  await expect(page.getByText(t('bids.status.waiting', { name: 'Fathima' }))).toBeVisible();
  expect(await driver.listOpenBids()).toMatchObject([{ requestId, fareLkr: 320 }]);
});

test('a changed price is the one that the passenger accepts', async ({
  app,
  driver,
  page,
  passenger,
  t,
}) => {
  const { requestId } = await driver.createOpenBid({ fareLkr: 380 });
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.bids') }).click();
  await page.getByRole('button', { name: t('bids.change.action') }).click();

  await page.getByRole('textbox', { name: t('alert.fare') }).fill('290');
  await page.getByRole('button', { name: 'Send Rs. 290' }).click();

  await expect(page.getByTestId('bid-card').getByText('Rs. 290', { exact: true })).toBeVisible();
  expect(await passenger.acceptOpenBid(requestId)).toMatchObject({ fareLkr: 290 });
});

test('a skipped request takes a bid from the list in one tap', async ({
  app,
  driver,
  page,
  passenger,
  t,
}) => {
  await driver.goOnline();
  await app.open(driver);
  await expect(page.getByRole('switch')).toBeChecked();
  const { id, suggestedFare } = await passenger.sendRequest();
  await page.getByRole('button', { name: t('alert.skip') }).click();
  await page.getByRole('button', { name: t('bids.nearby.count', { count: 1 }) }).click();

  await page.getByRole('button', { name: /^Bid .* to Fathima/ }).click();

  await expect(page.getByText(t('bids.status.waiting', { name: 'Fathima' }))).toBeVisible();
  expect((await passenger.getRequest({ path: { id } })).data).toMatchObject({
    bids: [{ fareLkr: suggestedFare.defaultLkr, pickupEtaMin: 3 }],
  });
});

test('a hire requested just before a drop-off is offered on the summary', async ({
  app,
  driver,
  page,
  passenger,
  t,
  tripScreen,
}) => {
  const { dropoff } = await driver.createTrip('in_progress');
  await app.open(driver, { location: dropoff });
  await passenger.sendRequest({ firstName: 'Nuwan', pickup: dropoff, dropoff: DEFAULT_PICKUP });

  await tripScreen.slideToComplete();
  await page.getByRole('button', { name: t('bids.nearby.count', { count: 1 }) }).click();

  await expect(page.getByTestId('request-card')).toContainText('Nuwan');
});

test('after a loss of signal, a lost bid and a missed request are listed', async ({
  app,
  createDriver,
  driver,
  page,
  passenger,
  phone,
  t,
}) => {
  const { requestId } = await driver.createOpenBid({ fareLkr: 430 });
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.bids') }).click();
  await expect(page.getByTestId('bid-card')).toBeVisible();
  await phone.setConditions({ isNetworkCut: true });
  await expect(page.getByText(t('bids.reconnecting'))).toBeVisible();
  const rival = await createDriver();
  await rival.goOnline();
  await passenger.acceptBid({ path: { id: (await rival.createBid(requestId, 400)).id } });
  await passenger.sendRequest({ firstName: 'Nuwan' });

  await phone.setConditions({ isNetworkCut: false });

  await expect(page.getByText('at Rs. 400')).toBeVisible();
  await expect(page.getByTestId('request-card')).toContainText('Nuwan');
  expect(await phone.isRinging()).toBe(false);
});

test('a passenger learns how many drivers are near', async ({ driver, passenger }) => {
  // The worker's earlier drivers are still online in Akurana.
  const pickup = { label: 'Matale', lat: 7.4675, lng: 80.6234 };
  const path = { id: (await passenger.sendRequest({ pickup })).id };
  expect((await passenger.getRequest({ path })).data.recipientCount).toBe(0);

  await driver.goOnline(pickup);

  expect((await passenger.getRequest({ path })).data.recipientCount).toBe(1);
});

test('the empty tab names a missing permission', async ({ app, driver, page, t }) => {
  await app.open(driver, { notifications: 'denied' });

  await page.getByRole('tab', { name: t('tabs.bids') }).click();

  await expect(page.getByRole('heading', { name: t('home.unmet.notifications') })).toBeVisible();
});
