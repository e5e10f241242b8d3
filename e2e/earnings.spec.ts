import {
  ANY_PAGE_URL_PATTERN,
  EarningsScreens,
  NEXT_PAGE_URL_PATTERN,
} from './support/EarningsScreens';
import { expect, test } from './support/test';

test('a driver without trips is told to go online', async ({ app, driver, page, t }) => {
  await app.open(driver);

  await new EarningsScreens(page, t).openTab();

  await expect(page.getByText('No trips yet — go online to receive requests.')).toBeVisible();
});

test("Home's pill opens today, whichever period was chosen before", async ({
  app,
  driver,
  page,
  t,
}) => {
  const screens = new EarningsScreens(page, t);
  await app.open(driver);
  await screens.openTab();
  await screens.selectRange('month');
  await page.getByRole('tab', { name: t('tabs.index') }).click();

  await screens.pill.click();

  await expect(page.getByRole('radio', { name: t('earnings.range.today') })).toBeChecked();
});

test('earnings that failed to load appear after a retry', async ({ app, dev, driver, page, t }) => {
  const screens = new EarningsScreens(page, t);
  await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 2 });
  await page.route(ANY_PAGE_URL_PATTERN, (route) => route.abort());
  await app.open(driver);
  await screens.openTab();
  await expect(page.getByText(t('earnings.error.title'))).toBeVisible();
  await page.unrouteAll();

  await screens.retryButton.click();

  await expect(screens.completedRows).toHaveCount(2);
});

test.describe('with more trips than a page holds', () => {
  test.beforeEach(async ({ dev, driver }) => {
    await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 70, fareLkr: 500 });
  });

  test("the day's total includes the trips that are not loaded", async ({
    app,
    driver,
    page,
    t,
  }) => {
    await app.open(driver);

    await new EarningsScreens(page, t).openTab();

    await expect(page.getByRole('heading', { name: 'Today Rs. 31,500' })).toBeVisible();
  });

  test('scrolling to the end loads each later page once', async ({ app, driver, page, t }) => {
    const screens = new EarningsScreens(page, t);
    const pageSizes: number[] = [];
    page.on('response', async (response) => {
      if (NEXT_PAGE_URL_PATTERN.test(response.url()))
        pageSizes.push((await response.json()).trips.length);
    });
    await app.open(driver);
    await screens.openTab();

    await screens.scrollUntilVisible(page.getByText(t('earnings.endOfList')));

    // The history has 71 rows, since it includes a cancelled trip.
    await expect.poll(() => pageSizes).toEqual([30, 11]);
  });

  test('a page that failed to load appears after a retry', async ({ app, driver, page, t }) => {
    const screens = new EarningsScreens(page, t);
    await page.route(NEXT_PAGE_URL_PATTERN, (route) => route.abort());
    await app.open(driver);
    await screens.openTab();
    await screens.scrollUntilVisible(page.getByText(t('earnings.error.nextPage')));
    await page.unrouteAll();

    await screens.retryButton.click();

    await screens.scrollUntilVisible(page.getByText(t('earnings.endOfList')));
    await expect(screens.retryButton).toBeHidden();
  });
});

test.describe('the chart', () => {
  test.beforeEach(async ({ app, dev, driver, page, t }) => {
    await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 2, fareLkr: 500 });
    // Real trips cannot be in two different hours of today just after midnight.
    await page.route(ANY_PAGE_URL_PATTERN, async (route) => {
      const response = await route.fetch();
      const earnings = await response.json();
      const buckets = [8, 17].map((hour) => ({
        startsAt: new Date(Date.parse(earnings.startsAt) + hour * 3_600_000),
        netLkr: 450,
        tripCount: 1,
      }));
      await route.fulfill({ response, json: { ...earnings, buckets } });
    });
    await app.open(driver);
    await new EarningsScreens(page, t).openTab();
  });

  test('gives a screen reader the figures of each bar with trips', async ({ page, t }) => {
    const { bars } = new EarningsScreens(page, t);

    await expect(bars).toHaveCount(2);
    await expect(bars.first()).toHaveAccessibleName('8:00 am – 9:00 am: Rs. 450, 1 hire');
  });

  test('selects the nearest bar when a tap misses it', async ({ page, t }) => {
    const chart = page.getByRole('figure', { name: t('earnings.chart.label') });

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
  operator,
  page,
  t,
}) => {
  const screens = new EarningsScreens(page, t);
  await dev.addTripHistory(driver.id, { dayCount: 2, tripsPerDay: 2, fareLkr: 500 });
  await app.open(driver);
  await screens.openTab();
  await expect(page.getByRole('button', { name: t('commission.owed') })).toContainText('Rs. 200');

  await operator.recordPayment(driver.id, 120);
  await screens.openCommission();

  await expect(screens.getFigure(t('commission.owed'))).toContainText('Rs. 80');
  await expect(screens.getFigure(t('common.today'))).toContainText('Rs. 120');
});
