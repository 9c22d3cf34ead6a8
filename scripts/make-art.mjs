// Renders the app icon and the splash mark from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from './browser.js';

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

await page.setContent(`<body style="margin:0">${mark}`);
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await page.setContent(`<body style="margin:0;background:#0F766E;overflow:hidden"><div style="scale:1.4">${mark}</div>`);
await page.screenshot({ path: 'assets/icon.png' });
await browser.close();
