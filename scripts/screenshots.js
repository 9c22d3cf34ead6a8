// Retakes the README's pictures from the web build, with invented players.
import { chromium } from '@playwright/test';

import { launchOptions } from './browser';
import { playerOn } from '../tests/browser/player';
import { tour } from '../tests/browser/tour';
import { serve } from '../tests/support/serve';

const PICTURES = { light: ['home', 'form', 'board'], dark: ['stats'] };

async function main() {
  const server = await serve('dist');
  const browser = await chromium.launch(launchOptions());
  for (const [colorScheme, names] of Object.entries(PICTURES)) {
    const page = await browser.newPage({
      baseURL: server.url,
      colorScheme,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
    });
    await tour(playerOn(page), async (name) => {
      if (!names.includes(name)) return;
      await page.waitForTimeout(400);
      await page.screenshot({ path: `docs/screens/${name}.png` });
    });
  }
  await browser.close();
  server.close();
}

main();
