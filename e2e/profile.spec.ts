import { expect, test } from './support/test';

test.beforeEach(async ({ account, app, driver }) => {
  await app.open(driver);
  await account.openProfile();
});

test.describe('a changed name', () => {
  const NEW_NAME = 'முஹம்மது ரிப்கான்';

  test.beforeEach(async ({ account, driver, page }) => {
    await page.getByRole('button', { name: driver.profile.name }).click();
    await account.getField('registration.fields.name').fill(NEW_NAME);
  });

  test('is saved with a new photo', async ({ account, driver, operator, page }) => {
    await account.takePhoto('photo.change');

    await account.pressButton('common.save');

    await expect(page.getByRole('button', { name: NEW_NAME })).toBeVisible();
    const { data: savedDriver } = await operator.getDriver({ path: { id: driver.id } });
    expect(savedDriver.name).toBe(NEW_NAME);
    expect(savedDriver.photoUrl).not.toBe(driver.profile.photoUrl);
  });

  test('stays after a failed save', async ({ account, page, phone, t }) => {
    await phone.setConditions({ isNetworkCut: true });

    await account.pressButton('common.save');

    await expect(page.getByText(t('errors.network_unavailable'))).toBeVisible();
    await expect(account.getField('registration.fields.name')).toHaveValue(NEW_NAME);
  });

  test('stays if the driver goes back and chooses to keep editing', async ({ account }) => {
    await account.pressButton('common.back');
    await account.pressButton('profile.discard.cancel');

    await expect(account.getField('registration.fields.name')).toHaveValue(NEW_NAME);
  });

  test('is discarded after a confirmation', async ({ account, driver, page }) => {
    await account.pressButton('common.back');
    await account.pressButton('profile.discard.confirm');

    await expect(page.getByRole('button', { name: driver.profile.name })).toBeVisible();
  });
});

test.describe('signing out', () => {
  test.beforeEach(async ({ account }) => {
    await account.confirmAction('account.signOut.action');
    await expect(account.getHeading('signIn.phoneTitle')).toBeVisible();
  });

  test('revokes the session', async ({ driver }) => {
    await expect(driver.api.getMe()).rejects.toThrow('revoked');
  });

  test('is not reported as an ended session', async ({ page, t }) => {
    await expect(page.getByText(t('signedOut.unspecified'))).toBeHidden();
  });
});

test('a sign-out without signal shows its failure', async ({ account, page, phone, t }) => {
  await phone.setConditions({ isNetworkCut: true });

  await account.confirmAction('account.signOut.action');

  await expect(page.getByTestId('sheet')).toContainText(t('errors.network_unavailable'));
});

test('after deletion, the number signs in as a new driver', async ({ account, driver }) => {
  await account.confirmAction('account.deletion.action');

  await account.signIn(driver.profile.phone);

  await expect(account.getHeading('registration.title')).toBeVisible();
});
