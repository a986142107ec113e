// npm run dev: the server restarts and the app reloads as their sources change.
// For a phone's development build, run it with HOST=0.0.0.0 and sign in to http://THIS_MACHINE:8787.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createDevProxy } from './lib/dev-proxy.js';
import { install } from './lib/install.js';
import { fail, quietExpo, root, say, stopWithParent } from './lib/run.js';

const host = process.env.HOST || '127.0.0.1';
const port = process.env.PORT || '8787';
const metro = Number(process.env.RCT_METRO_PORT || 8081);

/**
 * Runs a package's command for as long as this script runs, and no longer.
 * @param {string} folder
 * @param {string} command
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} env
 * @param {'ignore' | 'inherit'} stdout
 */
function start(folder, command, args, env, stdout) {
  const cwd = path.join(root, folder);
  const script = createRequire(path.join(cwd, 'package.json')).resolve(command);
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
  child.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => child.kill());
}

install();
const { default: getPort } = await import('get-port');
const api = await getPort();
try {
  await once(createDevProxy({ api, metro }).listen(Number(port), host), 'listening');
} catch {
  fail(`Could not listen on ${host}:${port}: set PORT to a free port.`);
}

const origin = `http://127.0.0.1:${port}`;
const settings = {
  HOST: 'localhost',
  PORT: String(api),
  FOLDS_PUBLIC_URL: origin,
  // Unfinished migrations must never touch the data that `npm start` serves.
  FOLDS_DATA_DIR: process.env.FOLDS_DATA_DIR || path.join(root, '.data'),
};
const watch = ['watch', '--clear-screen=false', '--include=server/migrations/*'];
start('.', 'tsx/cli', [...watch, 'server/src/cli/main.ts', 'serve'], settings, 'ignore');
const app = { ...quietExpo, FOLDS_BUILD: 'development' };
const reach = host === '127.0.0.1' ? '--localhost' : '--lan';
start('mobile', 'expo/bin/cli', ['start', reach, `--port=${metro}`], app, 'inherit');

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
stopWithParent();
say(`Data folder: ${settings.FOLDS_DATA_DIR}\nOpen ${origin}/app`);
