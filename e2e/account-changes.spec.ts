import { createPhoneNumber } from './support/AccountScreens';
import { expect, test } from './support/test';

test('a new plate arrives live, and a new number signs in to the same account', async ({
  account,
  app,
  driver,
  operator,
  page,
  t,
}) => {
  const path = { id: driver.id };
  const phone = createPhoneNumber();
  await app.open(driver);
  await account.openProfile();

  await operator.updateDriver({ path, body: { plate: 'ncp qa 1234' } });
  await expect(page.getByRole('button', { name: 'NC QA-1234' })).toBeVisible();
  await operator.updateDriver({ path, body: { phone } });
  await expect(page.getByText(t('signedOut.phone_changed'))).toBeVisible();
  await account.signIn(phone);

  await expect(page.getByRole('switch')).toBeEnabled();
});

test('the update screen follows the minimum version live', async ({
  account,
  app,
  driver,
  operator,
  page,
}) => {
  await driver.goOnline();
  await app.open(driver);

  await operator.updateSettings({ body: { minimumAppVersion: '99.0.0' } });
  await expect(account.getHeading('update.outdated.title')).toBeVisible();
  await operator.updateSettings({ body: { minimumAppVersion: '1.1.0' } });
  await page.getByRole('switch', { checked: false }).click();

  await expect(page.getByRole('switch')).toBeChecked();
  await expect.poll(async () => (await driver.api.getMe()).data.driver?.online).toBe(true);
});
