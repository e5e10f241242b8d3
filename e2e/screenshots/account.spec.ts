import type { Page } from '@playwright/test';

import type { DevApi } from '../../dev/app/api/devApi';
import { createPhoneNumber } from '../support/AccountScreens';
import { holdButton } from '../support/holdButton';
import { expect, test } from '../support/screenshotTest';
import { TestDriver } from '../support/TestDriver';

const SETTINGS = { officePhone: '+94812300000', appUpdateUrl: 'https://example.com/akuhire.apk' };

async function signInElsewhere({ api, profile }: TestDriver, dev: DevApi, apiUrl: string) {
  const { phone } = profile;
  // Waits for the server's resend interval.
  await expect(() => api.sendCode({ body: { phone } })).toPass();
  const { code } = await dev.getLastSms(phone);
  const { token } = (await api.verifyCode({ body: { phone, code } })).data;
  return new TestDriver(apiUrl, profile, token);
}

/** Retries until the server's resend interval has passed. */
async function signInAgain(page: Page, dev: DevApi, phone: string) {
  await page.getByRole('textbox').fill(phone);
  const codeField = page.locator('[autocomplete="one-time-code"]');
  await expect(async () => {
    await page.getByRole('textbox').press('Enter');
    await expect(codeField).toBeAttached({ timeout: 1000 });
  }).toPass();
  await codeField.fill((await dev.getLastSms(phone)).code);
}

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
  const json = { serverTime: new Date().toISOString(), driver: { status: 'later' } };
  await page.route('**/me', (route) => route.fulfill({ json }));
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

test('unsent hire', async ({ apiUrl, app, capture, dev, driver, page, phone, t, tripScreen }) => {
  const { dropoff } = await driver.createTrip('in_progress');
  driver.location = dropoff;
  await app.open(driver);
  await phone.setConditions({ isNetworkCut: true });
  await tripScreen.slideToComplete();
  await signInElsewhere(driver, dev, apiUrl);
  await phone.setConditions({ isNetworkCut: false });

  await expect(page.getByText(t('signedOut.unsentTrip.title'))).toBeVisible();
  await capture('account/signed-out-unsent-hire', { isMain: true });
});

test('second phone', async ({ apiUrl, app, capture, dev, driver, page }) => {
  const { phone } = driver.profile;
  await app.openSignedOut();

  // A toast keeps its language, so each variant signs in again.
  await capture('account/second-phone', {
    prepare: async () => {
      const firstPhone = await signInElsewhere(driver, dev, apiUrl);
      await firstPhone.goOnline();
      await signInAgain(page, dev, phone);
      await expect(page.getByRole('switch')).toBeVisible();
    },
  });
});

test('unconfirmed SOS alert', async ({ account, app, capture, driver, page, t }) => {
  const json = { code: 'unauthorized', message: '' };
  await page.route('**/sos-alerts', (route) => route.fulfill({ status: 401, json }));
  await app.open(driver);
  await account.pressButton('sos.buttonLabel');
  await holdButton(page, t('sos.alertOffice'));
  await expect(page.getByText(t('signedOut.unspecified'))).toBeAttached();
  await account.pressButton('common.close');
  // The toast has the same text as the banner.
  await expect(page.getByText(t('sos.unconfirmed'))).toHaveCount(1);

  await capture('account/signed-out-unconfirmed-alert');
});

test('details that the office changes', async ({ account, app, capture, driver, page }) => {
  await app.open(driver);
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
