import fs from 'node:fs';
import path from 'node:path';

import { fail, root, say } from './run.js';

/** @type {import('./output.js').Output} */
export const server = {
  name: 'server',
  inputs: ['contract/src', 'server/src', 'package.json', 'scripts/lib/build-server.js'],
  async make(folder) {
    say('Building the server…');
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8'));
    await build({
      absWorkingDir: root,
      entryPoints: ['server/src/cli/main.ts', 'server/src/**/*.worker.js'],
      entryNames: '[name]',
      outdir: folder,
      bundle: true,
      // Keeps each `import()` lazy, the embedded database above all.
      splitting: true,
      external: Object.keys(dependencies),
      platform: 'node',
      format: 'esm',
      target: 'node20.19',
      logLevel: 'error',
    }).catch(() => fail('The server did not build.'));

    const launcher = "#!/usr/bin/env node\nimport './server/main.js';\n";
    fs.writeFileSync(path.join(root, 'dist', 'folds.js'), launcher, { mode: 0o755 });
  },
};
