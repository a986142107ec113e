// npm run build [-- --quick] [-- --server-only]
import { parseArgs } from 'node:util';

import { build } from './lib/build.js';

const { values } = parseArgs({
  options: { quick: { type: 'boolean' }, 'server-only': { type: 'boolean' } },
});
await build({ quick: values.quick, serverOnly: values['server-only'] });
