/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from that pattern. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { test as baseTest, expect } from '@playwright/test';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { Language } from '@/core/http/generated/types.gen';
import { catalogs } from '@/core/i18n/catalogs';
import { getPeriod } from '@/features/earnings/domain/period';

import { DevApi } from '../../dev/app/api/devApi';
import type { DriverOptions } from '../../dev/app/api/generated/dev/types.gen';
import { OperatorApi } from '../../dev/app/api/operatorApi';
import { PassengerApi } from '../../dev/app/api/passengerApi';
import { AccountScreens } from './AccountScreens';
import { EarningsScreens } from './EarningsScreens';
import { startDevServer } from './serverProcesses';
import { TestApp } from './TestApp';
import { TestDriver } from './TestDriver';
import { TestPhone } from './TestPhone';
import { TestRouting } from './TestRouting';
import { TripScreen } from './TripScreen';

export { expect };

export interface TestOptions {
  /** The phone's language. */
  language: Language;
  hasSystemBars: boolean;
  isPanelHidden: boolean;
  /** A test that needs markers or map gestures sets this to false. */
  isMapBlank: boolean;
}

interface TestFixtures {
  /** Delays a test that could run across Colombo's midnight, when today's figures reset. */
  midnightGuard: void;
  app: TestApp;
  phone: TestPhone;
  account: AccountScreens;
  earnings: EarningsScreens;
  tripScreen: TripScreen;
  /** A new approved tuk driver, offline. */
  driver: TestDriver;
  createDriver: (options?: DriverOptions) => Promise<TestDriver>;
  passenger: PassengerApi;
  operator: OperatorApi;
  dev: DevApi;
  /** Stops and starts the routing engine. It runs again after the test. */
  routing: TestRouting;
  i18n: I18n;
  /** Translates with the app's catalogs, in the app's current language. */
  t: TFunction;
}

interface WorkerFixtures {
  /** The worker's own dev server, so that parallel tests never receive each other's requests. */
  apiUrl: string;
  workerRouting: TestRouting;
}

export const test = baseTest.extend<TestOptions & TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  hasSystemBars: [false, { option: true }],
  isPanelHidden: [true, { option: true }],
  isMapBlank: [true, { option: true }],

  midnightGuard: [
    async ({}, provide, { timeout }) => {
      const remainingMs = getPeriod('today', Date.now()).endTime - Date.now();
      if (remainingMs < timeout) await sleep(remainingMs);
      await provide();
    },
    { auto: true, timeout: 0 },
  ],

  workerRouting: [
    async ({}, provide) => {
      const routing = new TestRouting();
      await routing.startEngine();
      await provide(routing);
      await routing.stopEngine();
    },
    { scope: 'worker' },
  ],
  routing: async ({ workerRouting }, provide, testInfo) => {
    testInfo.skip(!workerRouting.url, 'Valhalla has no binary for this machine.');
    await provide(workerRouting);
    await workerRouting.startEngine();
  },

  apiUrl: [
    async ({ workerRouting }, provide) => {
      const server = await startDevServer(workerRouting.url);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({}, provide) => provide(process.env.E2E_APP_URL),
  locale: ({ language }, provide) => provide(`${language}-LK`),

  page: async ({ page }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
    await provide(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  i18n: async ({ language }, provide) => {
    const i18n = createInstance({
      resources: catalogs,
      lng: language,
      interpolation: { escapeValue: false },
    });
    await i18n.init();
    await provide(i18n);
  },
  t: ({ i18n }, provide) => provide(i18n.t),

  app: (
    { page, i18n, apiUrl, workerRouting, hasSystemBars, isPanelHidden, isMapBlank },
    provide,
  ) => {
    const options = {
      apiUrl,
      valhallaUrl: workerRouting.url,
      hasSystemBars,
      isPanelHidden,
      isMapBlank,
    };
    return provide(new TestApp(page, i18n, options));
  },
  phone: ({ page }, provide) => provide(new TestPhone(page)),
  account: ({ page, t, dev }, provide) => provide(new AccountScreens(page, t, dev)),
  earnings: ({ page, t }, provide) => provide(new EarningsScreens(page, t)),
  tripScreen: ({ page, t }, provide) => provide(new TripScreen(page, t)),

  // A request that stayed open would be offered to the drivers of the worker's next test.
  dev: async ({ apiUrl }, provide) => {
    const dev = new DevApi(apiUrl);
    await provide(dev);
    await dev.expireOpenRequests();
  },
  passenger: ({ apiUrl }, provide) => provide(new PassengerApi(apiUrl, randomUUID)),

  // Settings and closures apply to the whole server, which the worker's next test also uses.
  operator: async ({ apiUrl }, provide) => {
    const operator = new OperatorApi(apiUrl);
    const { data: originalSettings } = await operator.getSettings();
    await provide(operator);
    await operator.updateSettings({
      body: { minimumAppVersion: '', appUpdateUrl: '', ...originalSettings },
    });
    await operator.reopenRoads();
  },

  createDriver: ({ apiUrl, dev }, provide) =>
    provide(async (options = {}) => {
      const { data } = await dev.createDriver({ body: options });
      return new TestDriver(apiUrl, data.driver, data.token);
    }),
  driver: async ({ createDriver }, provide) => provide(await createDriver()),
});
