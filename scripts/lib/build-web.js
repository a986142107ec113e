import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { fail, root, run, say } from './run.js';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

/** Without these, Metro keeps all that a library exports: https://docs.expo.dev/guides/tree-shaking */
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

/**
 * Writes the .br and .gz twins that the server sends to browsers that take them.
 * @param {string} folder
 * @param {boolean} quick
 */
async function compress(folder, quick) {
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quick ? 1 : 11 };
  const names = await fs.readdir(folder, { recursive: true });
  const writes = names
    .filter((name) => COMPRESSIBLE.test(name))
    .map(async (name) => {
      const file = path.join(folder, name);
      const content = await fs.readFile(file);
      await fs.writeFile(`${file}.br`, await brotli(content, { params }));
      await fs.writeFile(`${file}.gz`, await gzip(content, { level: quick ? 1 : 9 }));
    });
  await Promise.all(writes);
}

/**
 * @param {boolean} quick Compresses lightly, for a build that only tests will load.
 * @returns {import('./output.js').Output}
 */
export const web = (quick) => ({
  name: 'web',
  inputs: ['contract/src', 'mobile', 'package-lock.json', 'scripts/lib/build-web.js'],
  settings: { quick },
  async make(folder) {
    say('Building the web app. The first time takes a minute or two…');
    const cwd = path.join(root, 'mobile');
    const exported = path.join(cwd, '.expo', 'web-export');
    // Expo exports only to a folder inside its project.
    const command = 'npx expo export --platform web --output-dir .expo/web-export';
    if (!run(command, { cwd, env: TREE_SHAKING, stdio: ['ignore', 'ignore', 'inherit'] })) {
      fail('The web app did not build.');
    }
    await fs.rm(path.join(exported, 'metadata.json'));
    await compress(exported, quick);
    await fs.rename(exported, folder);
  },
});
