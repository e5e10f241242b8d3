import { mergeTests } from '@playwright/test';

import { AccountScreens } from './AccountScreens';
import { test as captureTest } from './screenshotTest';
import { expect, test as appTest } from './test';

export { expect };

export const test = appTest.extend<{ account: AccountScreens }>({
  account: ({ page, t, dev }, provide) => provide(new AccountScreens(page, t, dev)),
});

export const screenshotTest = mergeTests(test, captureTest);
