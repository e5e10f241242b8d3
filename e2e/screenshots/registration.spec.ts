import { expect, test } from '../support/screenshotTest';

/** Runs in the page. Each multipart request then stays at 62%. */
function stallUploads() {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    if (!(body instanceof FormData)) return send.call(this, body);
    const progress = { lengthComputable: true, loaded: 62, total: 100 };
    this.upload.dispatchEvent(new ProgressEvent('progress', progress));
  };
}

test('registration', async ({ account, app, capture, page, phone, t }) => {
  await app.openSignedOut({ photoResult: 'denied' });
  await account.signIn();
  await expect(account.getHeading('registration.title')).toBeVisible();
  await capture('registration/empty', { isMain: true });

  await account.pressButton('registration.submit');
  await expect(page.getByText(t('errors.invalid_name'))).toBeVisible();
  await capture('registration/field-errors');

  await account.pressButton('photo.add');
  await account.pressButton('photo.camera');
  await expect(page.getByText(t('photo.deniedTitle'))).toBeVisible();
  await capture('registration/camera-denied');

  await account.pressButton('common.close');
  await phone.setConditions({ photoResult: 'picked', isNetworkCut: true });
  await account.fillRegistration();
  await capture('registration/photo-chosen', {
    prepare: () => page.getByText(t('photo.change')).scrollIntoViewIfNeeded(),
  });

  await account.pressButton('registration.submit');
  await expect(page.getByText(t('upload.failed'))).toBeVisible();
  await capture('registration/upload-failed');

  await page.evaluate(stallUploads);
  await phone.setConditions({ isNetworkCut: false });
  await account.pressButton('common.retry');
  await expect(page.getByText('62%')).toBeVisible();
  await capture('registration/uploading');
});

test('review', async ({ account, app, capture, createDriver, operator, page, t }) => {
  await operator.updateSettings({ body: { officePhone: '+94812300000' } });
  const driver = await createDriver({ status: 'pending' });
  await app.open(driver);
  await expect(account.getHeading('review.pending.title')).toBeVisible();
  await capture('review/pending', { isMain: true });

  await account.openSetting('account.menu');
  await capture('review/account-menu');
  await account.pressButton('common.close');

  await operator.rejectDriver({
    path: { id: driver.id },
    body: { reason: 'The plate is not visible in the photo.' },
  });
  await expect(account.getHeading('review.rejected.title')).toBeVisible();
  await capture('review/rejected', { isMain: true });

  await account.pressButton('review.rejected.resubmit');
  await expect(account.getHeading('registration.resubmissionTitle')).toBeVisible();
  await capture('registration/resubmission');

  await operator.approveDriver({ path: { id: driver.id } });
  await expect(page.getByText(t('review.approved.title'))).toBeVisible();
  await capture('review/approved');
});

test('refreshing', async ({ account, app, capture, createDriver, page, t }) => {
  await app.open(await createDriver({ status: 'pending', vehicleType: 'bike' }));
  await expect(account.getHeading('review.pending.title')).toBeVisible();
  await page.route('**/me', () => {});

  // The unanswered request times out, so each variant starts its own.
  await capture('review/refreshing', {
    prepare: async () => {
      await app.restart();
      await account.pressButton('review.pending.refresh');
      await expect(page.getByText(t('review.pending.refreshing'))).toBeVisible();
    },
  });
});
