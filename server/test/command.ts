import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { build } from '../../scripts/lib/build.js';
import { packagePath } from '../src/platform/package';

import { startListening } from './listening';

await build({ serverOnly: true });

/** The built command. No process here lives long enough to gain from optimising the database. */
const folds = ['--liftoff-only', packagePath('dist', 'folds.js')];

/** Runs `folds` to its end. */
export async function runFolds(settings: object, ...words: string[]) {
  const child = spawn(process.execPath, [...folds, ...words], { env: { PORT: '0', ...settings } });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [output, message, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { output, message, code };
}

/** `folds serve`, once it has said that it is ready. It ends with the test. */
export async function startFolds(settings: object) {
  const server = await startListening([...folds, 'serve'], { PORT: '0', ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}
