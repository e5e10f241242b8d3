import { expect, type Page } from '@playwright/test';

/** Holds a button down until its action removes it. */
export async function holdButton(page: Page, name: string): Promise<void> {
  const button = page.getByRole('button', { name });
  await button.hover();
  await page.mouse.down();
  await expect(button).toBeHidden();
  await page.mouse.up();
}
