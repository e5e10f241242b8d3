import { expect, test } from './support/test';

test.beforeEach(async ({ account, app, driver }) => {
  await app.open(driver);
  await account.openProfile();
});

test('a new language applies without a restart', async ({ account, i18n, page, t }) => {
  await account.openSetting('language.title');

  await page.getByRole('radio', { name: 'සිංහල' }).click();

  await i18n.changeLanguage('si');
  await account.pressButton('common.back');
  await expect(page.getByRole('tab', { name: t('tabs.earnings') })).toBeVisible();
});

test('choosing a ringtone previews it', async ({ account, page, phone, t }) => {
  await account.openSetting('ringtone.title');

  await page.getByRole('radio', { name: t('ringtone.siren') }).click();

  await expect.poll(() => phone.getLog('sound')).toEqual(['siren']);
});

test('releasing the volume slider previews the new volume', async ({ page, phone }) => {
  await page.getByRole('slider').click();

  await expect.poll(() => phone.getLog('sound')).toEqual(['horn']);
  await expect(page.getByText('50%')).toBeVisible();
});

test('a saved fuel cost shows per kilometre', async ({ account, page, t }) => {
  await account.openSetting('fuel.title');
  await account.getField('fuel.kmPerLitre').fill('25 km');
  await account.getField('fuel.price').fill('300/-');

  await account.pressButton('common.save');

  await expect(page.getByRole('button', { name: t('fuel.title') })).toContainText('Rs. 12 per km');
});

test('a saved emergency contact can be removed', async ({ account, page, t }) => {
  const contactRow = page.getByRole('button', { name: t('emergencyContact.title') });
  await contactRow.click();
  await account.getField('emergencyContact.name').fill('Umma');
  await account.getField('signIn.phoneLabel').fill('077-123 4567');
  await account.pressButton('common.save');
  await expect(contactRow).toContainText('Umma');

  await contactRow.click();
  await account.pressButton('emergencyContact.remove');

  await expect(contactRow).toContainText(t('profile.add'));
});

test('saying requests aloud can be switched off', async ({ page, t }) => {
  const setting = page.getByRole('switch', { name: t('alert.speech.setting') });
  await expect(setting).toBeChecked();

  await setting.click();

  await expect(setting).not.toBeChecked();
});

test('a bid over an edited form keeps its text', async ({
  account,
  driver,
  page,
  passenger,
  t,
}) => {
  await driver.goOnline();
  await account.openSetting('fuel.title');
  await account.getField('fuel.kmPerLitre').fill('27');
  await passenger.sendRequest();

  await page.getByRole('button', { name: t('alert.submit') }).click();
  await expect(page.getByTestId('bid-card')).toBeVisible();

  await account.openProfile();
  await account.openSetting('fuel.title');
  await expect(account.getField('fuel.kmPerLitre')).toHaveValue('27');
});
