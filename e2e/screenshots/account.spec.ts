import { createPhoneNumber } from '../support/AccountScreens';
import { expect, test } from '../support/screenshotTest';

const SETTINGS = { officePhone: '+94812300000', appUpdateUrl: 'https://example.com/akuhire.apk' };

test.beforeEach(({ operator }) => operator.updateSettings({ body: SETTINGS }));

test('update required', async ({ account, app, capture, driver, operator, phone, tripScreen }) => {
  const { dropoff } = await driver.createTrip('in_progress');
  driver.location = dropoff;
  await operator.updateSettings({ body: { minimumAppVersion: '99.0.0' } });
  await app.open(driver);
  await phone.setConditions({ isNetworkCut: true });
  await tripScreen.slideToComplete();
  await account.pressButton('common.done');
  await expect(account.getHeading('update.sending.title')).toBeVisible();
  await capture('account/update-after-sending');

  await phone.setConditions({ isNetworkCut: false });
  await expect(account.getHeading('update.outdated.title')).toBeVisible();
  await capture('account/update-required', { isMain: true });
});

test('unreadable snapshot', async ({ account, app, capture, driver, page }) => {
  await app.open(driver);
  await page.route('**/me', (route) => route.fulfill({ json: { driver: { status: 'later' } } }));
  await app.restart();

  await expect(account.getHeading('update.unreadable.title')).toBeVisible();
  await capture('account/unreadable');
});

test('new number', async ({ account, app, capture, driver, operator, page, t }) => {
  await app.open(driver);
  await operator.updateDriver({ path: { id: driver.id }, body: { phone: createPhoneNumber() } });
  await expect(page.getByText(t('signedOut.phone_changed'))).toBeVisible();
  await capture('account/signed-out-new-number');

  const json = { code: 'code_already_used', message: '' };
  await page.route('**/auth/verify', (route) => route.fulfill({ status: 422, json }));
  await account.signIn();
  await expect(page.getByText(t('errors.code_already_used'))).toBeVisible();
  await capture('account/code-already-used');
});

test('unsent hire', async ({ app, capture, dev, driver, page, phone, t, tripScreen }) => {
  const { dropoff } = await driver.createTrip('in_progress');
  driver.location = dropoff;
  await app.open(driver);
  await phone.setConditions({ isNetworkCut: true });
  await tripScreen.slideToComplete();
  const body = { phone: driver.profile.phone };
  await driver.api.sendCode({ body });
  await driver.api.verifyCode({ body: { ...body, code: (await dev.getLastSms(body.phone)).code } });
  await phone.setConditions({ isNetworkCut: false });

  await expect(page.getByText(t('signedOut.unsentTrip.title'))).toBeVisible();
  await capture('account/signed-out-unsent-hire', { isMain: true });
});

test('second phone', async ({ account, app, capture, driver, page, t }) => {
  await driver.goOnline();
  await app.openSignedOut();
  await account.signIn(driver.profile.phone);
  await expect(page.getByText(t('signIn.wasSetOffline'))).toBeVisible();
  await capture('account/second-phone');

  await expect(page.getByText(t('signIn.wasSetOffline'))).toBeHidden();
  await account.openProfile();
  await page.getByRole('button', { name: driver.profile.name }).click();
  await capture('account/call-to-change', {
    // The last button before Save calls the office.
    prepare: async () => (await page.getByRole('button').all()).at(-2)!.scrollIntoViewIfNeeded(),
  });
});

test('signing out', async ({ account, app, capture, driver, page }) => {
  await page.route('**/auth/sign-out', () => {});
  await app.open(driver);
  await account.openProfile();

  await account.confirmAction('account.signOut.action');

  await capture('account/signing-out');
});
