const { existsSync } = require('node:fs');
const path = require('node:path');

const onPath = (name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name));

/** The Chromium to drive: `CHROMIUM_PATH`, one on the PATH, or Playwright's own. Undefined if there is none. */
function findChromium() {
  const { chromium } = require('@playwright/test');
  const installed = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath);
  return [process.env.CHROMIUM_PATH ?? '', ...installed, chromium.executablePath()].find(existsSync);
}

const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic'] });

module.exports = { findChromium, launchOptions };
