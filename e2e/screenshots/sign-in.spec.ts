import type { Page } from '@playwright/test';

import type { Error as ErrorBody } from '@/core/http/generated/types.gen';

import { expect, test } from '../support/screenshotTest';

const KEYBOARD_HEIGHT = 240;

async function rejectCalls(
  page: Page,
  path: string,
  status: number,
  body: Omit<ErrorBody, 'message'>,
) {
  await page.route(`**${path}`, (route) =>
    route.fulfill({ status, json: { message: '', ...body } }),
  );
}

test('phone number', async ({ account, app, capture, page, t }) => {
  await app.openSignedOut();
  await expect(account.getHeading('signIn.phoneTitle')).toBeVisible();
  await capture('sign-in/empty', { isMain: true });

  await account.submitPhone('77 123');
  await expect(page.getByText(t('errors.invalid_phone'))).toBeVisible();
  await capture('sign-in/invalid-number');

  await rejectCalls(page, '/auth/code', 503, { code: 'sms_unavailable' });
  await account.submitPhone('77 123 4567');
  await expect(page.getByText(t('errors.sms_unavailable'))).toBeVisible();
  await capture('sign-in/gateway-failure');

  await rejectCalls(page, '/auth/code', 429, { code: 'rate_limited', retryAfterSeconds: 1500 });
  await account.pressButton('signIn.sendCode');
  await expect(page.getByText('25 min')).toBeVisible();
  await capture('sign-in/rate-limited', { isMain: true });

  await page.route('**/auth/code', () => {});
  await account.pressButton('signIn.sendCode');
  await expect(page.getByText(t('signIn.sending'))).toBeVisible();
  await capture('sign-in/sending');
});

test('code', async ({ account, app, capture, page, phone, t }) => {
  await page.clock.setFixedTime(Date.now());
  await app.openSignedOut();
  const code = await account.requestCode();
  await account.enterCode('482');
  await capture('sign-in/code', { isMain: true });

  await phone.setConditions({ isNetworkCut: true });
  await account.enterCode(code);
  await expect(page.getByText(t('errors.network_unavailable'))).toBeVisible();
  await capture('sign-in/code-no-network');

  await phone.setConditions({ isNetworkCut: false });
  await account.enterWrongCode(code);
  await capture('sign-in/code-wrong');
  await capture('sign-in/code-above-keyboard', {
    prepare: () => {
      const { width, height } = page.viewportSize()!;
      return page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
    },
  });

  for (let attempt = 1; attempt < 5; attempt++) await account.enterWrongCode(code);
  await expect(page.getByText(t('errors.code_attempts_exhausted'))).toBeVisible();
  await capture('sign-in/code-exhausted');
});

test('expired code', async ({ account, app, capture, page, t }) => {
  await rejectCalls(page, '/auth/verify', 422, { code: 'code_expired' });
  await app.openSignedOut();
  await account.signIn();

  await expect(page.getByText(t('errors.code_expired'))).toBeVisible();
  await expect(page.getByText(t('signIn.resend'))).toBeVisible();
  await capture('sign-in/code-expired');
});

test('session ended', async ({ app, capture, driver, page, t }) => {
  await driver.api.signOut();
  await app.openWithoutWaiting(driver);

  await expect(page.getByText(t('signedOut.unspecified'))).toBeVisible();
  await capture('sign-in/session-ended');
});
