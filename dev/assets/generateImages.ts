// Writes mobile/assets/{icons,markers}. Paths are relative to the repository root.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, type Browser } from '@playwright/test';

import { requireChromium } from '../scripts/prerequisites';

/** Renders each SVG of the directory at its declared size times `scale`. */
async function renderDirectory(browser: Browser, directory: string, scale: number): Promise<void> {
  const sourceDirectory = path.resolve('dev/assets/svg', directory);
  const scaleSuffix = scale === 1 ? '' : `@${scale}x`;
  const page = await browser.newPage({
    deviceScaleFactor: scale,
    viewport: { width: 1024, height: 1024 },
  });
  for (const fileName of readdirSync(sourceDirectory)) {
    await page.goto(pathToFileURL(path.join(sourceDirectory, fileName)).href);
    await page.locator('svg').screenshot({
      path: `mobile/assets/${directory}/${path.parse(fileName).name}${scaleSuffix}.png`,
      omitBackground: true,
    });
  }
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: requireChromium() });
  await renderDirectory(browser, 'icons', 1);
  for (const scale of [1, 2, 3]) await renderDirectory(browser, 'markers', scale);
  await browser.close();
}

void generateImages();
