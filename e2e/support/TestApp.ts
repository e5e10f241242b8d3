import type { Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';

import type { Preferences } from '@/features/settings/application/preferencesService';

import type { PhoneConditions } from '../../dev/app/fakes/phoneState';
import type { LaunchOptions } from '../../dev/app/phoneController';
import type { TestDriver } from './TestDriver';
import { TestPhone } from './TestPhone';

const GRANTED_PERMISSIONS: Partial<PhoneConditions> = {
  foregroundLocation: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
};

/** Launches the app, once per test. Every permission is granted unless `conditions` says otherwise. */
export class TestApp {
  constructor(
    private readonly page: Page,
    private readonly i18n: I18n,
    private readonly options: LaunchOptions,
  ) {}

  /** Opens the app signed in, and waits until its socket can receive a request. */
  async open(driver: TestDriver, conditions?: Partial<PhoneConditions>): Promise<void> {
    await this.openWithoutWaiting(driver, conditions);
    await new TestPhone(this.page).waitUntilConnected();
  }

  /** Opens the app with a stored session, for a launch that cannot connect. */
  openWithoutWaiting(driver: TestDriver, conditions?: Partial<PhoneConditions>): Promise<void> {
    return this.launchApp({ location: driver.location, ...conditions }, driver.token);
  }

  openSignedOut(conditions?: Partial<PhoneConditions>): Promise<void> {
    return this.launchApp(conditions);
  }

  /** Kills and relaunches the app. Its storage and the phone's conditions remain. */
  async restart(): Promise<void> {
    await this.page.goto('/');
  }

  /** Changes the app's own settings. The `t` fixture follows the language. */
  async setPreferences(preferences: Partial<Preferences>): Promise<void> {
    if (preferences.language) await this.i18n.changeLanguage(preferences.language);
    await this.page.evaluate((changes) => window.fakePhone.setPreferences(changes), preferences);
  }

  private async launchApp(conditions?: Partial<PhoneConditions>, token?: string): Promise<void> {
    const options = {
      ...this.options,
      token,
      conditions: { ...GRANTED_PERMISSIONS, ...conditions },
    };
    await this.page.addInitScript((value) => (window.launchOptions = value), options);
    await this.restart();
  }
}
