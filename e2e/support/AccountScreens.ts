import { randomInt } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { DevApi } from '../../dev/app/api/devApi';

/** Returns a number outside the range that the dev server gives to its drivers. */
export function createPhoneNumber(): string {
  return `+9472${randomInt(1_000_000, 10_000_000)}`;
}

/** Operates the sign-in, registration, review and profile screens by their catalog keys. */
export class AccountScreens {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly dev: DevApi,
  ) {}

  getField(labelKey: ParseKeys): Locator {
    return this.page.getByRole('textbox', { name: this.t(labelKey), exact: true });
  }

  getHeading(titleKey: ParseKeys): Locator {
    return this.page.getByRole('heading', { name: this.t(titleKey), exact: true });
  }

  pressButton(labelKey: ParseKeys): Promise<void> {
    return this.page.getByRole('button', { name: this.t(labelKey) }).click();
  }

  async submitPhone(phone: string): Promise<void> {
    await this.getField('signIn.phoneLabel').fill(phone);
    await this.pressButton('signIn.sendCode');
  }

  /** Submits `phone` in its local form, and returns the code that the server texted. */
  async requestCode(phone = createPhoneNumber()): Promise<string> {
    await this.submitPhone(phone.replace('+94', '0'));
    await expect(this.getHeading('signIn.codeTitle')).toBeVisible();
    return (await this.dev.getLastSms(phone)).code;
  }

  enterCode(code: string): Promise<void> {
    return this.getField('signIn.codeLabel').fill(code);
  }

  /** Waits until the error has emptied the cells. */
  async enterWrongCode(correctCode: string): Promise<void> {
    await this.enterCode(correctCode === '111111' ? '222222' : '111111');
    await expect(this.getField('signIn.codeLabel')).toBeEmpty();
  }

  async signIn(phone?: string): Promise<void> {
    await this.enterCode(await this.requestCode(phone));
  }

  async fillRegistration(): Promise<void> {
    await this.getField('registration.fields.name').fill('Mohamed Rifkan');
    await this.page.getByRole('radio', { name: this.t('vehicle.tuk') }).click();
    await this.getField('registration.fields.plate').fill('cp aab 4821');
    await this.takePhoto('photo.add');
  }

  async takePhoto(buttonKey: 'photo.add' | 'photo.change'): Promise<void> {
    await this.pressButton(buttonKey);
    await this.pressButton('photo.camera');
    await expect(this.page.getByTestId('sheet')).toBeHidden();
  }

  openProfile(): Promise<void> {
    return this.page.getByRole('tab', { name: this.t('tabs.profile') }).click();
  }

  /** Opens the screen behind a row of Profile. */
  async openSetting(titleKey: ParseKeys): Promise<void> {
    await this.pressButton(titleKey);
    await expect(this.getHeading(titleKey)).toBeVisible();
  }

  /** Presses a row, then the button of the same name in its confirmation. */
  async confirmAction(labelKey: ParseKeys): Promise<void> {
    await this.pressButton(labelKey);
    await this.page.getByTestId('sheet').getByLabel(this.t(labelKey), { exact: true }).click();
  }
}
