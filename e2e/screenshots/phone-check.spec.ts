import { expect, test } from '../support/screenshotTest';

test('phone check', async ({ app, capture, driver, page, phone, t }) => {
  await page.clock.install();
  await app.open(driver, { alarmVolume: 'denied', batteryExemption: 'denied' });
  await page.getByText(t('home.phoneWarning.title')).click();
  await expect(page.getByText(t('phoneCheck.failing.title', { count: 2 }))).toBeVisible();
  await capture('phone-check/failing', { isMain: true });

  await phone.setConditions({ alarmVolume: 'granted', batteryExemption: 'granted' });
  await expect(page.getByText(t('phoneCheck.untested.title'))).toBeVisible();
  await capture('phone-check/untested', { isMain: true });

  await page.getByRole('button', { name: t('phoneCheck.lockTest.start') }).click();
  await expect(page.getByText(t('phoneCheck.lockTest.title'))).toBeVisible();
  await capture('phone-check/lock-instructions');

  await phone.setConditions({ isForeground: false });
  await page.clock.fastForward(10_000);
  await expect(page.getByText(t('phoneCheck.lockTest.question'))).toBeVisible();
  await phone.setConditions({ isForeground: true, brand: 'TECNO' });
  await capture('phone-check/lock-question');

  await page.getByText(t('phoneCheck.lockTest.answers.notOpened')).click();
  await expect(page.getByText(t('phoneCheck.lockTest.question'))).toBeHidden();
  await capture('phone-check/lock-failed');

  await app.setPreferences({ lockTestResult: 'passed' });
  await expect(page.getByText(t('phoneCheck.passing.title'))).toBeVisible();
  await capture('phone-check/passing', { isMain: true });
});
