import path from 'node:path';

import type { Page } from '@playwright/test';

import { writeContactSheets } from './capture/contactSheets';
import { createFontScaleCss } from './capture/fontScale';
import { selectVariants, type Variant } from './capture/variants';
import { SCREENSHOT_DIRECTORY } from './paths';
import { expect, test as appTest } from './test';

export { expect };

interface CaptureOptions {
  /** Adds the variants with large text. */
  isMain?: boolean;
  /** Runs in each variant before its screenshot, to bring back a state that does not last. */
  prepare?: () => Promise<unknown>;
}

/** Saves the screen as `<area>/<state>` in each variant, then restores the test's own variant. */
type Capture = (name: `${string}/${string}`, options?: CaptureOptions) => Promise<void>;

/** Waits until fonts have loaded and layout callbacks have had their effect. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 3; frameCount++) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await document.fonts.ready;
    }
  });
}

async function waitForMapsAndImages(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const busyMaps = Array.from(document.querySelectorAll('.fake-map:not([data-idle])'));
    const loadingImages = Array.from(document.images).filter((image) => !image.complete);
    return [...busyMaps, ...loadingImages].every((element) => !element.checkVisibility());
  });
}

async function saveScreenshot(page: Page, { fontScale }: Variant, filePath: string): Promise<void> {
  await waitForLayout(page);
  const styleTag =
    fontScale === 1
      ? null
      : await page.addStyleTag({ content: await page.evaluate(createFontScaleCss, fontScale) });
  if (styleTag) await waitForLayout(page);
  await waitForMapsAndImages(page);
  await page.screenshot({ path: filePath });
  await styleTag?.evaluate((element: Element) => element.remove());
}

export const test = appTest.extend<{ capture: Capture }, { changedDirectories: Set<string> }>({
  changedDirectories: [
    async ({ browser }, provide) => {
      const directories = new Set<string>();
      await provide(directories);
      const page = await browser.newPage();
      for (const directory of directories) await writeContactSheets(page, directory);
    },
    { scope: 'worker' },
  ],

  capture: ({ app, page, language, viewport, changedDirectories }, provide) =>
    provide(async (name, { isMain = false, prepare } = {}) => {
      for (const variant of selectVariants(isMain)) {
        const filePath = path.join(SCREENSHOT_DIRECTORY, variant.name, `${name}.png`);
        await page.setViewportSize(variant.viewport);
        await app.setPreferences({ language: variant.language, appearance: variant.appearance });
        await prepare?.();
        await saveScreenshot(page, variant, filePath);
        changedDirectories.add(path.dirname(filePath));
      }
      if (viewport) await page.setViewportSize(viewport);
      await app.setPreferences({ language, appearance: 'system' });
    }),
});
