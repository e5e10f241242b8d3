import { expect, test } from '../support/screenshotTest';

const POST_OFFICE = { label: 'Post Office', lat: 7.3639, lng: 80.6208 };
const HOSPITAL = {
  label: 'Opposite Ziya District Hospital, Old Matale Road, Bulugohotenne',
  lat: 7.3745,
  lng: 80.6185,
};

test('empty', async ({ app, capture, driver, page, t }) => {
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.bids') }).click();

  await expect(page.getByText(t('bids.empty.title'))).toBeVisible();
  await capture('bids/empty');
});

test('one bid', async ({ apiUrl, app, capture, driver, page, t }) => {
  await driver.createOpenBid();
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.bids') }).click();
  await expect(page.getByText(t('bids.waiting', { name: 'Fathima' }))).toBeVisible();
  await capture('bids/one', { isMain: true });

  await page.route(`${apiUrl}/bids/*`, () => {});
  await page.getByRole('button', { name: t('bids.withdraw') }).click();
  await expect(page.getByText(t('bids.withdrawing'))).toBeVisible();
  await capture('bids/withdrawing');
});

test('three bids', async ({ app, capture, driver, page, phone, t }) => {
  await driver.createOpenBid();
  await driver.createOpenBid({ firstName: 'Nuwan', pickup: POST_OFFICE, fareLkr: 260 });
  await driver.createOpenBid({ firstName: 'Rizwan', dropoff: HOSPITAL, fareLkr: 10_000 });
  await page.clock.install();
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.bids') }).click();
  await expect(page.getByRole('timer')).toHaveCount(3);
  await capture('bids/three');

  await page.getByRole('button', { name: t('bids.withdrawLabel', { name: 'Fathima' }) }).click();
  await expect(page.getByText(t('bids.bidAgain'))).toBeVisible();
  await capture('bids/withdrawn');

  await phone.setConditions({ isNetworkCut: true });
  await page.clock.fastForward(90_000);
  await expect(page.getByText(t('bids.checking'))).toHaveCount(2);
  await capture('bids/checking');
});

test('outcomes', async ({ app, capture, createDriver, dev, driver, page, passenger, t }) => {
  async function submitBid() {
    const request = await passenger.sendRequest({ firstName: 'Rizwan' });
    await page
      .getByRole('alertdialog')
      .getByRole('button', { name: t('alert.submit') })
      .click();
    await expect(page.getByText(t('bids.waiting', { name: 'Rizwan' }))).toBeVisible();
    return request;
  }

  async function waitForOutcome(outcome: 'lost' | 'expired') {
    await expect(page.getByText(t('bids.empty.title'))).toBeVisible();
    await expect(page.getByText(t(`events.bid.${outcome}`, { name: 'Rizwan' }))).toBeVisible();
  }

  await driver.goOnline();
  await app.open(driver);

  await capture('bids/lost', {
    prepare: async () => {
      const rival = await createDriver();
      await rival.goOnline();
      const rivalBid = await rival.createBid((await submitBid()).id);
      await passenger.acceptBid({ path: { id: rivalBid.id } });
      await waitForOutcome('lost');
    },
  });

  await capture('bids/expired', {
    prepare: async () => {
      const request = await submitBid();
      await dev.setRequestExpiry({ path: { id: request.id }, body: { seconds: 0 } });
      await waitForOutcome('expired');
    },
  });
});
