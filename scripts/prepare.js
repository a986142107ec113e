// npm runs this after `npm install`, before `npm pack` and when it installs from a git address.
import husky from 'husky';

import { build } from './lib/build.js';

husky();
await build();
