import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

/** A path inside the installed package, the same from the sources as from the bundle. */
export const packagePath = (...parts: string[]): string =>
  path.join(path.dirname(require.resolve('folds/package.json')), ...parts);

export const { version } = require('folds/package.json') as { version: string };
