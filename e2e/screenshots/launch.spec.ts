import { expect, test } from '../support/screenshotTest';

test('splash', async ({ app, capture, driver, page, t }) => {
  // An unanswered snapshot keeps the splash on screen until the app's request timeout.
  await page.route('**/me', () => {});
  await app.openWithoutWaiting(driver);

  await capture('launch/splash', {
    prepare: async () => {
      await app.restart();
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    },
  });
});

test('cannot reach the server', async ({ app, capture, driver, page, t }) => {
  await app.openWithoutWaiting(driver, { isNetworkCut: true });

  await expect(page.getByText(t('launch.server.title'))).toBeVisible();
  await capture('launch/server-unreachable', { isMain: true });
});

test('storage failure', async ({ app, capture, driver, page, t }) => {
  await app.openWithoutWaiting(driver, { secureStorage: 'failing' });

  await expect(page.getByText(t('launch.storage.title'))).toBeVisible();
  await capture('launch/storage-failure');
});

test('unexpected error', async ({ app, capture, driver, page, t }) => {
  await app.open(driver, { isBrandFailing: true, alarmVolume: 'denied' });
  await page.getByText(t('home.phoneWarning.title')).click();

  await expect(page.getByText(t('launch.crash.title'))).toBeVisible();
  await capture('launch/unexpected-error');
});
