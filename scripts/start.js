// npm start: installs and builds what is missing or stale, then serves.
import { build } from './lib/build.js';
import { install } from './lib/install.js';
import { say, stopWithParent } from './lib/run.js';

install();
await build();

say('Starting the server…');
stopWithParent();
// The server runs in this very process, so signals reach it.
process.argv.splice(2, 0, 'serve');
await import(new URL('../dist/folds.js', import.meta.url).href);
