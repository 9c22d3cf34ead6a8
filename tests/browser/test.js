import { test as base, expect } from '@playwright/test';

import { playerOn } from './player';

/** Every test also fails on an uncaught error, or on a request beyond the app's own origin. */
export const test = base.extend({
  player: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(route.request().url());
        return route.abort();
      },
    );
    await run(playerOn(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
