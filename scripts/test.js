// npm test: sets itself up, then runs every suite, even after one has failed.
import { requireBrowser } from './lib/browser.js';
import { build } from './lib/build.js';
import { install } from './lib/install.js';
import { fail, run, say } from './lib/run.js';

install();
await build();

/** @type {string[]} */
const failed = [];

/**
 * @param {string} name
 * @param {string} command
 */
function suite(name, command) {
  say(`\nTesting ${name}…`);
  if (!run(command)) failed.push(name);
}

suite('the contract and the server', 'npx vitest run');
suite('the app as iOS and Android', 'npm test --workspace mobile -- --maxWorkers=2');
await requireBrowser();
suite('the app in a browser', 'npx playwright test');

if (failed.length > 0) fail(`\nTests failed for ${failed.join('; ')}.`);
say('\nAll tests passed.');
