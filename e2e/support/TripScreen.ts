import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { CancelReason, Location } from '@/core/http/generated/types.gen';

export const ROUTE_URL_PATTERN = '**/route?*';

/** Two legs of about 250 m that lead north along the A9 from the town centre. */
export const SHORT_TRIP = {
  pickup: { label: 'Bus Stand', lat: 7.3671, lng: 80.61697 },
  dropoff: { label: 'Cargills Food City', lat: 7.369314, lng: 80.617231 },
};

export function offsetLocation(location: Location, eastM: number, northM: number): Location {
  return toLocation(ruler.offset(toPoint(location), eastM, northM));
}

/** The parts of the active trip screen that several specs use. */
export class TripScreen {
  readonly roadRoute: Locator;
  readonly straightRoute: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {
    this.roadRoute = page.locator('.fake-map[data-route=road]');
    this.straightRoute = page.locator('.fake-map[data-route=straight]');
  }

  /** Waits for the tap guard, which disables the button. */
  pressButton(name: string): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Waits until the route is drawn and the win no longer takes the banner's place. */
  async waitForGuidance(): Promise<void> {
    await expect(this.roadRoute).toBeVisible();
    await expect(this.page.getByText(this.t('events.won.title'))).toBeHidden();
  }

  getCancelReason(reason: CancelReason): Locator {
    return this.page.getByRole('radio', { name: this.t(`trip.cancel.reason.${reason}`) });
  }

  async slideToComplete(): Promise<void> {
    const track = this.page.getByRole('button', { name: this.t('trip.complete') });
    await track.hover({ position: { x: 30, y: 30 } });
    const { right, y } = await track.evaluate((element) =>
      element.getBoundingClientRect().toJSON(),
    );
    await this.page.mouse.down();
    await this.page.mouse.move(right, y + 30, { steps: 10 });
    await this.page.mouse.up();
  }
}
