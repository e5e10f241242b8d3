import type { Page } from '@playwright/test';

import type { Location, RideRequest } from '@/core/http/generated/types.gen';

import type { LogKind, PhoneConditions, PhoneOutput } from '../../dev/app/fakes/phoneState';

/** Controls the dev entry's `window.fakePhone`. */
export class TestPhone {
  constructor(private readonly page: Page) {}

  async setConditions(conditions: Partial<PhoneConditions>): Promise<void> {
    await this.page.evaluate(
      (changes) => window.fakePhone.conditions.setState(changes),
      conditions,
    );
  }

  setLocation(location: Location): Promise<void> {
    return this.page.evaluate((to) => window.fakePhone.setLocation(to), location);
  }

  /** Resolves when the drive starts. */
  driveTo(destination: Location): Promise<void> {
    return this.page.evaluate((to) => window.fakePhone.driveTo(to), destination);
  }

  /** Starts a drive that leaves the route to `destination` at the first opportunity. */
  takeWrongTurn(destination: Location): Promise<void> {
    return this.page.evaluate((to) => window.fakePhone.takeWrongTurn(to), destination);
  }

  stopDriving(): Promise<void> {
    return this.page.evaluate(() => window.fakePhone.stopDriving());
  }

  /** Only the test's own timeout limits the drive. */
  async waitUntilParked(): Promise<void> {
    const isParked = (): boolean => !window.fakePhone.output.getState().isDriving;
    await this.page.waitForFunction(isParked, undefined, { timeout: 0 });
  }

  async waitUntilConnected(): Promise<void> {
    await this.page.waitForFunction(() => window.fakePhone.output.getState().isSocketConnected);
  }

  pushRequest(request: RideRequest): Promise<void> {
    return this.page.evaluate((payload) => window.fakePhone.pushRequest(payload), request);
  }

  dismissNotification(): Promise<void> {
    return this.page.evaluate(() => window.fakePhone.dismissNotification());
  }

  getOutput(): Promise<PhoneOutput> {
    return this.page.evaluate(() => window.fakePhone.output.getState());
  }

  async isRinging(): Promise<boolean> {
    return (await this.getOutput()).ringtone !== null;
  }

  /** Returns the texts of one kind since the app started, oldest first. */
  async getLog(kind: LogKind): Promise<string[]> {
    const { log } = await this.getOutput();
    return log.filter((entry) => entry.kind === kind).map((entry) => entry.text);
  }
}
