import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { requireChromium } from '../dev/scripts/prerequisites';
import { RUN_DIRECTORY } from './support/paths';
import type { TestOptions } from './support/test';

/** Each worker's server may open 12 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 4;
const CORES_PER_WORKER = 1.5;

export default defineConfig<TestOptions>({
  globalSetup: './support/globalSetup.ts',
  outputDir: path.join(RUN_DIRECTORY, 'results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  retries: 0,
  workers: Math.min(MAX_WORKER_COUNT, Math.ceil(availableParallelism() / CORES_PER_WORKER)),
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Colombo',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromium(),
      args: [
        // Software WebGL draws the map on a machine without a GPU.
        '--disable-gpu',
        '--enable-unsafe-swiftshader',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
        // Text then has the fractional widths and grey edges that it has on a phone.
        '--font-render-hinting=none',
        '--disable-lcd-text',
      ],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**', fullyParallel: true, timeout: 90_000 },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 240_000,
      // Drawing the map in software takes about two cores.
      workers: '50%',
      use: { hasSystemBars: true, isMapBlank: false },
    },
  ],
});
