import type { Page } from '@playwright/test';

/** Keeps an unanswered request pending, so that its loading state lasts through every variant. */
export async function disableRequestTimeout(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true });
  });
}

/** Adds `offsetMs` to the `serverTime` of each later GET /me, which sets the app's clock. */
export async function offsetServerTime(page: Page, offsetMs: number): Promise<void> {
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    const serverTime = new Date(Date.now() + offsetMs).toISOString();
    await route.fulfill({ response, json: { ...(await response.json()), serverTime } });
  });
}
