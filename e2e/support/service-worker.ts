import type { Page } from '@playwright/test';

/** Waits until the service worker has stored the app and answers the page's requests. */
export async function untilInstalled(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
