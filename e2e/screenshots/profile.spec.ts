import { expect, test } from '../support/screenshotTest';

const LONG_NAME = 'முஹம்மது அப்துல் ரஹ்மான் முஹம்மது ரிப்கான்';

test.beforeEach(async ({ account, app, driver, operator }) => {
  await operator.updateSettings({ body: { officePhone: '+94812300000' } });
  await app.open(driver);
  await account.openProfile();
  await expect(account.getHeading('tabs.profile')).toBeVisible();
});

test('overview and confirmations', async ({ account, capture, page, phone, t }) => {
  await capture('profile/overview', { isMain: true });

  await account.pressButton('account.signOut.action');
  await expect(account.getHeading('account.signOut.title')).toBeVisible();
  await capture('profile/sign-out');
  await account.pressButton('common.notNow');

  await account.pressButton('account.deletion.action');
  await expect(account.getHeading('account.deletion.title')).toBeVisible();
  await capture('profile/deletion', { isMain: true });

  await phone.setConditions({ isNetworkCut: true });
  await account.pressButton('account.deletion.action');
  await expect(page.getByText(t('account.deletion.unconfirmed'))).toBeVisible();
  await capture('profile/deletion-unconfirmed', { isMain: true });
});

test('edit', async ({ account, capture, driver, page, t }) => {
  await page.getByRole('button', { name: driver.profile.name }).click();
  await expect(account.getHeading('profile.edit')).toBeVisible();
  await capture('profile/edit', { isMain: true });

  await account.getField('registration.fields.name').fill(LONG_NAME);
  await account.pressButton('common.back');
  await expect(account.getHeading('profile.discard.title')).toBeVisible();
  await capture('profile/edit-discard');

  await account.pressButton('profile.discard.cancel');
  await account.pressButton('common.save');
  await page.getByRole('slider').click({ position: { x: 20, y: 10 } });
  await expect(page.getByText(t('ringtone.lowVolume'))).toBeVisible();
  await expect(page.getByText(t('profile.saved'))).toBeHidden();
  await capture('profile/overview-long-name-low-volume');
});

test('choices', async ({ account, capture, page, t }) => {
  for (const name of ['ringtone', 'language', 'appearance'] as const) {
    await account.openSetting(`${name}.title`);
    await capture(`settings/${name}`, { isMain: true });
    await account.pressButton('common.back');
  }

  await account.openSetting('privacy.title');
  await capture('settings/privacy', { isMain: true });
  await capture('settings/privacy-retention', {
    prepare: () => page.getByText(t('privacy.sos.title')).scrollIntoViewIfNeeded(),
  });
  await capture('settings/privacy-about', {
    prepare: () => page.getByText(t('privacy.mapCredit')).scrollIntoViewIfNeeded(),
  });
});

test('forms', async ({ account, capture, page, t }) => {
  await account.openSetting('emergencyContact.title');
  await capture('settings/emergency-contact', { isMain: true });
  await account.pressButton('common.back');

  await account.openSetting('fuel.title');
  await account.pressButton('common.save');
  await expect(page.getByText(t('fuel.invalidPrice'))).toBeVisible();
  await capture('settings/fuel-errors');

  await account.getField('fuel.kmPerLitre').fill('25');
  await account.getField('fuel.price').fill('311');
  await account.pressButton('common.save');
  await account.openSetting('fuel.title');
  await expect(page.getByText(t('profile.saved'))).toBeHidden();
  await capture('settings/fuel', { isMain: true });
});
