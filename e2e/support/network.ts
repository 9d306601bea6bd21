import type { Page } from '@playwright/test';

/**
 * An init script. Chromium's offline mode can lapse while a page reloads, for long enough that a
 * queued write gets out, so writes also fail for as long as `setOffline` has left its mark.
 */
export function holdWritesOffline() {
  const { fetch } = window;
  window.fetch = (address, options) =>
    (options?.method ?? 'GET') !== 'GET' && localStorage.getItem('test-offline')
      ? Promise.reject(new TypeError('Failed to fetch'))
      : fetch(address, options);
}

/** For all the tabs of the page's device. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.evaluate((mark) => localStorage.setItem('test-offline', mark), isOffline ? 'yes' : '');
  await page.context().setOffline(isOffline);
}
