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

  await expect(page.getByText(t('bids.waiting', { name: 'Fathima' }))).toBeVisible();
  await expect(page.getByText(t('bids.withdrawn', { name: 'Nuwan' }))).toBeVisible();
});

test('a withdrawn bid can be replaced with another fare', async ({ app, driver, page, t }) => {
  const { requestId } = await driver.createOpenBid({ fareLkr: 380 });
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.bids') }).click();
  await page.getByRole('button', { name: t('bids.withdraw') }).click();

  await page.getByRole('button', { name: t('bids.bidAgain') }).click();
  await page.getByRole('textbox', { name: t('alert.fare') }).fill('320/-');
  await page.getByRole('button', { name: t('alert.submit') }).click();

  await expect(page.getByText(t('bids.waiting', { name: 'Fathima' }))).toBeVisible();
  expect(await driver.listOpenBids()).toMatchObject([{ requestId, fareLkr: 320 }]);
});
