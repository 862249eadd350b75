import type { Page } from '@playwright/test';

/**
 * Keeps the requests that match `urlGlob` pending, which shows a loading or saving state.
 * Returns `failRequests`, after which they fail with a server error until `page.unrouteAll`.
 */
export async function suspendRequests(
  page: Page,
  urlGlob: string,
): Promise<() => void> {
  let failRequests!: () => void;
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(urlGlob, async route => {
    await failure;
    await route.fulfill({
      status: 503,
      json: { code: 'unavailable', message: 'Simulated outage.' },
    });
  });
  return failRequests;
}
