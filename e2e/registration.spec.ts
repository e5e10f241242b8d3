import { expect, test } from './support/test';

test.describe('a new number', () => {
  test.beforeEach(async ({ account, app }) => {
    await app.openSignedOut();
    await account.signIn();
    await account.fillRegistration();
  });

  test('registers a tuk and lands on Pending, with no online switch', async ({ account, page }) => {
    await account.pressButton('registration.submit');

    await expect(account.getHeading('review.pending.title')).toBeVisible();
    await expect(page.getByText('Tuk · CP AAB-4821')).toBeVisible();
    await expect(page.getByRole('switch')).toBeHidden();
  });

  test('retries a failed upload without typing again', async ({ account, page, phone, t }) => {
    await phone.setConditions({ isNetworkCut: true });
    await account.pressButton('registration.submit');
    await expect(page.getByText(t('errors.network_unavailable'))).toBeVisible();

    await phone.setConditions({ isNetworkCut: false });
    await account.pressButton('common.retry');

    await expect(account.getHeading('review.pending.title')).toBeVisible();
  });

  test('submits the form that was filled in before a restart', async ({ account, app, page }) => {
    await app.restart();

    await expect(account.getField('registration.fields.name')).toHaveValue('Mohamed Rifkan');
    await account.pressButton('registration.submit');
    await expect(page.getByText('Tuk · CP AAB-4821')).toBeVisible();
  });

  test('leaves no draft for the next driver after signing out', async ({ account }) => {
    await account.pressButton('account.menu');
    await account.confirmAction('account.signOut.action');

    await account.signIn();

    await expect(account.getField('registration.fields.name')).toBeEmpty();
  });
});

test('an approval arrives live and leads to Home', async ({
  account,
  app,
  createDriver,
  operator,
  page,
}) => {
  const driver = await createDriver({ status: 'pending' });
  await app.open(driver);
  await expect(account.getHeading('review.pending.title')).toBeVisible();

  await operator.approveDriver({ path: { id: driver.id } });
  await account.pressButton('review.approved.start');

  await expect(page.getByRole('switch')).toBeEnabled();
});

test('a rejection arrives live with its reason', async ({ app, createDriver, operator, page }) => {
  const driver = await createDriver({ status: 'pending' });
  await app.open(driver);

  await operator.rejectDriver({
    path: { id: driver.id },
    body: { reason: 'The photo is too dark.' },
  });

  await expect(page.getByText('The photo is too dark.')).toBeVisible();
});

test('a rejected driver resubmits and keeps the photo', async ({
  account,
  app,
  createDriver,
  operator,
}) => {
  const details = { name: 'Nuwan Perera', vehicleType: 'bike', plate: 'CP BCD-1234' } as const;
  const driver = await createDriver({ ...details, status: 'rejected' });
  await app.open(driver);

  await account.pressButton('review.rejected.resubmit');
  await account.pressButton('registration.submit');

  await expect(account.getHeading('review.pending.title')).toBeVisible();
  const { data: storedDriver } = await operator.getDriver({ path: { id: driver.id } });
  expect(storedDriver).toMatchObject({ ...details, status: 'pending' });
  expect(storedDriver.photoUrl).toBe(driver.profile.photoUrl);
});

test('a pending driver can delete the account', async ({ account, app, createDriver, page, t }) => {
  await app.open(await createDriver({ status: 'pending' }));

  await account.pressButton('account.menu');
  await account.confirmAction('account.deletion.action');

  await expect(page.getByText(t('signedOut.account_deleted'))).toBeVisible();
  await expect(account.getHeading('signIn.phoneTitle')).toBeVisible();
});
