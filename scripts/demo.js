// npm run demo: serves a sample street from a throwaway folder.
import { build } from './lib/build.js';
import { install } from './lib/install.js';
import { say, stopWithParent } from './lib/run.js';

install();
await build();

say('Making the sample street…');
stopWithParent();
const { register } = await import('tsx/esm/api');
register();
await import(new URL('../server/demo/main.ts', import.meta.url).href);
