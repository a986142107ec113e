import fs from 'node:fs';
import path from 'node:path';

import { fail, run, say } from './run.js';

/** The shell is Chromium without its windows and tabs, which take much of a test's time. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** The browser that FOLDS_CHROMIUM names, or else the first on PATH. */
export const systemBrowser = () =>
  process.env.FOLDS_CHROMIUM ||
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(fs.existsSync);

/** Makes sure that the browser tests have a browser, installing Playwright's if there is no other. */
export async function requireBrowser() {
  const chosen = systemBrowser();
  if (chosen && !fs.existsSync(chosen)) fail(`FOLDS_CHROMIUM names ${chosen}, which is not there.`);
  if (chosen) return;

  const { chromium } = await import('@playwright/test');
  if (fs.existsSync(chromium.executablePath())) return;
  say('Installing Chromium for the browser tests…');
  if (run('npx playwright install chromium')) return;
  fail(
    'The browser tests need Chromium, and it could not be downloaded. Install it (on Debian, ' +
      '"sudo apt-get install chromium"), or set FOLDS_CHROMIUM to the path of Chrome or Chromium.'
  );
}
