import { holdButton } from './support/holdButton';
import { expect, test } from './support/test';

test('an alert raised without signal reaches the office, which acknowledges it', async ({
  app,
  driver,
  operator,
  page,
  phone,
  t,
  tripScreen,
}) => {
  await app.open(driver);
  await phone.setConditions({ isNetworkCut: true });
  await tripScreen.pressButton(t('sos.buttonLabel'));
  await holdButton(page, t('sos.alertOffice'));
  await expect(page.getByText(t('sos.waiting'))).toBeVisible();

  await phone.setConditions({ isNetworkCut: false });
  await expect(page.getByText(t('sos.sent'))).toBeVisible();
  await operator.acknowledgeLatestSosAlert(driver.id);

  await expect(page.getByText(t('sos.seen'))).toBeVisible();
});
