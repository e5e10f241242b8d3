import { expect, test } from './support/test';

test("the operator's block reaches Home live", async ({ app, driver, operator, page }) => {
  await driver.goOnline();
  await app.open(driver);
  await expect(page.getByRole('switch')).toBeChecked();

  await operator.blockDriver({
    path: { id: driver.id },
    body: { reason: 'Bring your licence to the office.' },
  });

  await expect(page.getByText('Bring your licence to the office.')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(page.getByRole('switch')).toBeDisabled();
});

test("the operator's unblock reaches Home live", async ({ app, driver, operator, page, t }) => {
  await operator.blockDriver({
    path: { id: driver.id },
    body: { reason: 'A complaint is under review.' },
  });
  await app.open(driver);
  await expect(page.getByText(t('home.block.indefinite'))).toBeVisible();

  await operator.unblockDriver({ path: { id: driver.id } });

  await expect(page.getByText(t('home.block.indefinite'))).toBeHidden();
  await expect(page.getByRole('switch')).toBeEnabled();
});

test('going online on an emulator blocks the driver', async ({ app, driver, page, t }) => {
  await app.open(driver, { isEmulator: true });

  await page.getByRole('switch').click();

  await expect(page.getByText(t('home.block.device_integrity'))).toBeVisible();
  await expect(page.getByRole('switch')).toBeDisabled();
});
