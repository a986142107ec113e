import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { onTestFinished, vi } from 'vitest';

import { packagePath } from '../src/platform/package';

/** The `folds` command as a process of its own, which ends with the test. */
function spawnFolds(settings: object, ...words: string[]) {
  const args = ['--import', 'tsx', packagePath('server/src/cli/main.ts'), ...words];
  const child = spawn(process.execPath, args, { env: { PORT: '0', ...settings } });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

export async function runFolds(settings: object, ...words: string[]) {
  const child = spawnFolds(settings, ...words);
  const [output, message, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { output, message, code };
}

/** `folds serve`, once it has said that it is ready. */
export async function startFolds(settings: object) {
  const child = spawnFolds(settings, 'serve');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const ready = () => {
    if (child.exitCode !== null) throw new Error(output);
    return /Folds is ready at (http:\/\/127\.0\.0\.1:\d+)\/app/.exec(output);
  };
  const [, origin] = await vi.waitUntil(ready, { timeout: 90_000 });
  return { child, origin, output };
}
