import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from '../paths';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const PHONES_PER_SHEET = 8;

const SHEET_STYLE = `
  body { margin: 0; font: 600 18px Roboto, Helvetica, sans-serif; color: #333f55; }
  main { display: inline-grid; grid-template-columns: repeat(4, auto); padding: 10px; background: #dde2ec; }
  h1, footer { grid-column: 1 / -1; margin: 4px 10px; font: inherit; }
  footer { font-size: 12px; font-weight: 400; }
  figure { margin: 10px; text-align: center; }
  img { display: block; margin-bottom: 8px; border-radius: 22px; box-shadow: 0 2px 10px #151d2e33; }`;

async function renderFigure(imagePath: string): Promise<string> {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  return `<figure><img src="${source}">${path.basename(imagePath, '.png')}</figure>`;
}

async function deleteSheets(prefix: string): Promise<void> {
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  for (const fileName of await readdir(SHEET_DIRECTORY)) {
    if (fileName.startsWith(prefix)) await rm(path.join(SHEET_DIRECTORY, fileName));
  }
}

/** Rebuilds the sheets of the screenshots in `directory`, which ends in `<variant>/<area>`. */
export async function writeContactSheets(page: Page, directory: string): Promise<void> {
  const [variant, area] = directory.split(path.sep).slice(-2);
  const prefix = `${area}.${variant}.`;
  const fileNames = (await readdir(directory)).sort();
  const figures = await Promise.all(
    fileNames.map((name) => renderFigure(path.join(directory, name))),
  );

  await deleteSheets(prefix);
  for (let sheetNumber = 1; figures.length > 0; sheetNumber++) {
    await page.setContent(`<style>${SHEET_STYLE}</style><main>
      <h1>${area} · ${variant} · ${sheetNumber}</h1>
      ${figures.splice(0, PHONES_PER_SHEET).join('')}
      <footer>Real roads © OpenStreetMap contributors</footer></main>`);
    await page
      .locator('main')
      .screenshot({ path: path.join(SHEET_DIRECTORY, `${prefix}${sheetNumber}.png`) });
  }
}
