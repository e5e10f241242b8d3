import { ANY_PAGE_URL_PATTERN, NEXT_PAGE_URL_PATTERN } from './support/EarningsScreens';
import { expect, test } from './support/test';

test('a driver without trips is told to go online', async ({ app, driver, earnings, page }) => {
  await app.open(driver);

  await earnings.openTab();

  await expect(page.getByText('No trips yet — go online to receive requests.')).toBeVisible();
});

test("Home's pill opens today, whichever period was chosen before", async ({
  app,
  driver,
  earnings,
  page,
  t,
}) => {
  await app.open(driver);
  await earnings.openTab();
  await earnings.selectRange('month');
  await page.getByRole('tab', { name: t('tabs.index') }).click();

  await earnings.pill.click();

  await expect(page.getByRole('radio', { name: t('earnings.range.today') })).toBeChecked();
});

test('earnings that failed to load appear after a retry', async ({
  app,
  dev,
  driver,
  earnings,
  page,
  t,
}) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 2 } });
  await page.route(ANY_PAGE_URL_PATTERN, (route) => route.abort());
  await app.open(driver);
  await earnings.openTab();
  await expect(page.getByText(t('earnings.error.title'))).toBeVisible();
  await page.unrouteAll();

  await earnings.retryButton.click();

  await expect(earnings.completedRows).toHaveCount(2);
});

test.describe('with more trips than a page holds', () => {
  test.beforeEach(async ({ dev, driver }) => {
    await dev.addTripHistory({
      path: { id: driver.id },
      body: { dayCount: 1, tripsPerDay: 70, fareLkr: 500 },
    });
  });

  test("the day's total includes the trips that are not loaded", async ({
    app,
    driver,
    earnings,
    page,
  }) => {
    await app.open(driver);

    await earnings.openTab();

    await expect(page.getByRole('heading', { name: 'Today Rs. 31,500' })).toBeVisible();
  });

  test('scrolling to the end loads each later page once', async ({
    app,
    driver,
    earnings,
    page,
    t,
  }) => {
    const pageSizes: number[] = [];
    page.on('response', async (response) => {
      if (NEXT_PAGE_URL_PATTERN.test(response.url()))
        pageSizes.push((await response.json()).trips.length);
    });
    await app.open(driver);
    await earnings.openTab();

    await earnings.scrollUntilVisible(page.getByText(t('earnings.endOfList')));

    // The history has 71 rows, since it includes a cancelled trip.
    await expect.poll(() => pageSizes).toEqual([30, 11]);
  });

  test('a page that failed to load appears after a retry', async ({
    app,
    driver,
    earnings,
    page,
    t,
  }) => {
    await page.route(NEXT_PAGE_URL_PATTERN, (route) => route.abort());
    await app.open(driver);
    await earnings.openTab();
    await earnings.scrollUntilVisible(page.getByText(t('earnings.error.nextPage')));
    await page.unrouteAll();

    await earnings.retryButton.click();

    await earnings.scrollUntilVisible(page.getByText(t('earnings.endOfList')));
    await expect(earnings.retryButton).toBeHidden();
  });
});

test.describe('the chart', () => {
  test.beforeEach(async ({ app, dev, driver, earnings, page }) => {
    await dev.addTripHistory({
      path: { id: driver.id },
      body: { dayCount: 1, tripsPerDay: 2, fareLkr: 500 },
    });
    // Real trips cannot be in two different hours of today just after midnight.
    await page.route(ANY_PAGE_URL_PATTERN, async (route) => {
      const response = await route.fetch();
      const body = await response.json();
      const buckets = [8, 17].map((hour) => ({
        startsAt: new Date(Date.parse(body.startsAt) + hour * 3_600_000),
        netLkr: 450,
        tripCount: 1,
      }));
      await route.fulfill({ response, json: { ...body, buckets } });
    });
    await app.open(driver);
    await earnings.openTab();
  });

  test('gives a screen reader the figures of each bar with trips', async ({ earnings }) => {
    await expect(earnings.bars).toHaveCount(2);
    await expect(earnings.bars.first()).toHaveAccessibleName('8:00 am – 9:00 am: Rs. 450, 1 hire');
  });

  test('selects the nearest bar when a tap misses it', async ({ page, t }) => {
    const chart = page.getByRole('list', { name: t('earnings.chart.label') });

    await chart.click({ position: { x: 40, y: 20 } });

    await expect(page.getByText('8:00 am – 9:00 am')).toBeVisible();
  });

  test('steps over the hours without trips', async ({ page, t }) => {
    await page.getByRole('button', { name: t('earnings.chart.earlier') }).click();

    await expect(page.getByText('8:00 am – 9:00 am')).toBeVisible();
  });
});

test('a recorded payment lowers the commission balance', async ({
  app,
  dev,
  driver,
  earnings,
  operator,
  page,
  t,
}) => {
  await dev.addTripHistory({
    path: { id: driver.id },
    body: { dayCount: 2, tripsPerDay: 2, fareLkr: 500 },
  });
  await app.open(driver);
  await earnings.openTab();
  await expect(page.getByRole('button', { name: t('commission.owed') })).toContainText('Rs. 200');

  await operator.recordPayment({
    path: { id: driver.id },
    body: { id: crypto.randomUUID(), amountLkr: 120 },
  });
  await earnings.openCommission();

  await expect(earnings.getFigure(t('commission.owed'))).toContainText('Rs. 80');
  await expect(earnings.getFigure(t('common.today'))).toContainText('Rs. 120');
});
