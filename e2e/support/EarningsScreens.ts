import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { EarningsRange, Trip } from '@/core/http/generated/types.gen';

import { TestPhone } from './TestPhone';
import { TripScreen } from './TripScreen';

/** Rs. 12 a kilometre. */
export const FUEL_COST = { kmPerLitre: 25, pricePerLitreLkr: 300 };

/** The app's own `/earnings` route has no `cursor`, so these match only API calls. */
export const ANY_PAGE_URL_PATTERN = /\/earnings\?.*cursor=/;
export const NEXT_PAGE_URL_PATTERN = /\/earnings\?.*cursor=./;

/** The parts of the trip summary, Home's pill and Earnings that several specs use. */
export class EarningsScreens {
  readonly pill: Locator;
  readonly completedRows: Locator;
  readonly cancelledRows: Locator;
  readonly bars: Locator;
  readonly retryButton: Locator;
  readonly skeleton: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {
    this.pill = page.getByRole('button', { name: t('earnings.pill.label', { amount: '' }) });
    this.completedRows = page.getByRole('button', { name: /Gross .*, commission .*, net/ });
    this.cancelledRows = page.getByRole('button', { name: /\. Cancelled/ });
    this.bars = page.getByRole('list', { name: t('earnings.chart.label') }).getByRole('img');
    this.retryButton = page.getByRole('button', { name: t('common.retry') });
    this.skeleton = page.getByRole('progressbar', { name: t('common.loading') });
  }

  /** Returns a figure together with its label. */
  getFigure(label: string | RegExp): Locator {
    const figures = this.page.locator('[data-testid=figure]:not([role=heading])');
    return figures.filter({ hasText: label, visible: true });
  }

  async startTrip({ pickup }: Trip): Promise<void> {
    const tripScreen = new TripScreen(this.page, this.t);
    await new TestPhone(this.page).setLocation(pickup);
    await tripScreen.pressButton(this.t('trip.arrive'));
    await tripScreen.pressButton(this.t('trip.start'));
  }

  async completeTrip({ dropoff }: Trip): Promise<void> {
    await new TestPhone(this.page).setLocation(dropoff);
    await new TripScreen(this.page, this.t).slideToComplete();
    await expect(this.page.getByRole('button', { name: this.t('common.done') })).toBeEnabled();
  }

  dismissSummary(): Promise<void> {
    return this.page.getByRole('button', { name: this.t('common.done') }).click();
  }

  openTab(): Promise<void> {
    return this.page.getByRole('tab', { name: this.t('tabs.earnings') }).click();
  }

  selectRange(range: EarningsRange): Promise<void> {
    return this.page.getByRole('radio', { name: this.t(`earnings.range.${range}`) }).click();
  }

  openCommission(): Promise<void> {
    return this.page.getByRole('button', { name: this.t('commission.owed') }).click();
  }

  /** The list renders only the rows near the viewport, so `target` may not exist before. */
  async scrollUntilVisible(target: Locator): Promise<void> {
    await this.page.mouse.move(160, 400);
    await expect(async () => {
      await this.page.mouse.wheel(0, 2000);
      await expect(target).toBeInViewport({ ratio: 0.9, timeout: 500 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }
}
