import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Expo would otherwise look up versions and report usage over the network. */
export const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Progress goes to stderr, since `npm pack` keeps stdout for the name of its tarball.
 * @param {string} message
 */
export const say = (message) => console.error(message);

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  say(message);
  process.exit(1);
}

/**
 * Runs a command line from the project's root, and says whether it succeeded.
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(command, { env, ...options } = {}) {
  const { status } = spawnSync(command, {
    cwd: root,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...quietExpo, ...env },
    ...options,
  });
  return status === 0;
}

/** npm passes SIGTERM only to the shell that it started us in, and some shells just die of it. */
export function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid), 200).unref();
}
