// npm run screenshots: writes every screen to screenshots/, and remakes the README's picture.
import { requireBrowser } from './lib/browser.js';
import { build } from './lib/build.js';
import { install } from './lib/install.js';
import { fail, run, say } from './lib/run.js';

install();
await build();
await requireBrowser();

say('Touring the app…');
if (!run('npx playwright test --config e2e/tour/screenshots.config.ts')) fail('The tour failed.');
say('\nSee screenshots/ and docs/screens.png.');
