import { createPhoneNumber } from './support/AccountScreens';
import { expect, test } from './support/test';

test('a known driver signs in to Home', async ({ account, app, driver, page }) => {
  await app.openSignedOut();
  const code = await account.requestCode(driver.profile.phone);

  await page.keyboard.type(code);

  await expect(page.getByRole('switch')).toBeVisible();
});

test('a landline is rejected with its reason', async ({ account, app, page, t }) => {
  await app.openSignedOut();

  await account.submitPhone('081 230 1234');

  await expect(page.getByRole('alert')).toContainText(t('errors.landline_phone'));
});

test('a wrong code shows the remaining attempts', async ({ account, app, page, t }) => {
  await app.openSignedOut();

  await account.enterWrongCode(await account.requestCode());

  await expect(page.getByRole('alert')).toContainText(t('errors.remainingAttempts', { count: 4 }));
});

test('the correct code signs in after a wrong one', async ({ account, app }) => {
  await app.openSignedOut();
  const code = await account.requestCode();
  await account.enterWrongCode(code);

  await account.enterCode(code);

  await expect(account.getHeading('registration.title')).toBeVisible();
});

test('after five wrong codes, a new code signs in', async ({ account, app, dev, page, t }) => {
  const phoneNumber = createPhoneNumber();
  await app.openSignedOut();
  const code = await account.requestCode(phoneNumber);
  for (let attempt = 0; attempt < 5; attempt++) await account.enterWrongCode(code);
  await expect(page.getByText(t('errors.code_attempts_exhausted'))).toBeVisible();

  await account.pressButton('signIn.resend');
  await expect(page.getByText(t('signIn.resent'))).toBeVisible();
  await account.enterCode((await dev.getLastSms(phoneNumber)).code);

  await expect(account.getHeading('registration.title')).toBeVisible();
});

test('a code that was sent before a restart signs in', async ({ account, app }) => {
  await app.openSignedOut();
  const code = await account.requestCode();
  await app.restart();

  await account.enterCode(code);

  await expect(account.getHeading('registration.title')).toBeVisible();
});

test('pasting the whole SMS signs in', async ({ account, app, dev }) => {
  const phoneNumber = createPhoneNumber();
  await app.openSignedOut();
  await account.requestCode(phoneNumber);

  await account.enterCode((await dev.getLastSms(phoneNumber)).message);

  await expect(account.getHeading('registration.title')).toBeVisible();
});

test('the SMS is in the language chosen on the screen', async ({
  account,
  app,
  dev,
  i18n,
  page,
}) => {
  const phoneNumber = createPhoneNumber();
  await app.openSignedOut();
  await page.getByRole('radio', { name: 'தமிழ்' }).click();
  await i18n.changeLanguage('ta');

  await account.requestCode(phoneNumber);

  expect((await dev.getLastSms(phoneNumber)).message).toMatch(/\p{Script=Tamil}/u);
});

test('a sign-in on another phone ends this session', async ({ app, dev, driver, page, t }) => {
  const { phone } = driver.profile;
  await app.open(driver);

  await driver.api.sendCode({ body: { phone } });
  const { code } = await dev.getLastSms(phone);
  await driver.api.verifyCode({ body: { phone, code } });

  await expect(page.getByText(t('signedOut.signed_in_elsewhere'))).toBeVisible();
});
