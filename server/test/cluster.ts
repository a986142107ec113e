import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

/** Debian keeps these programs off the PATH, and `pg_config` knows where. */
export const postgresProgram = (name: string) =>
  path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);

const isRoot = process.getuid?.() === 0;

/** PostgreSQL refuses to run as root. */
function runAsOwner(name: string, ...args: string[]) {
  const program = postgresProgram(name);
  if (isRoot) execFileSync('runuser', ['-u', 'postgres', '--', program, ...args], { cwd: '/' });
  else execFileSync(program, args);
}

type Settings = Record<string, string | number>;

function create(folder: string, given: Settings) {
  fs.mkdirSync(folder, { recursive: true });
  if (isRoot) execFileSync('chown', ['postgres', folder]);
  runAsOwner('initdb', folder, '-U', 'folds', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8');
  const settings = { listen_addresses: '127.0.0.1', unix_socket_directories: '', ...given };
  const lines = Object.entries(settings).map(([name, value]) => `${name} = '${value}'\n`);
  fs.appendFileSync(path.join(folder, 'postgresql.conf'), lines.join(''));
}

/** A PostgreSQL of our own in `folder`, made and started unless it already is. */
export async function startCluster(folder: string, settings: Settings = {}) {
  const pidFile = path.join(folder, 'postmaster.pid');
  if (!fs.existsSync(folder)) create(folder, settings);
  const isRunning = fs.existsSync(pidFile);
  const port = isRunning ? fs.readFileSync(pidFile, 'utf8').split('\n')[3] : await getPort();

  const log = path.join(folder, 'log');
  const start = () => runAsOwner('pg_ctl', 'start', '-D', folder, '-l', log, '-o', `-p ${port}`);
  if (!isRunning) start();
  return {
    url: `postgres://folds@127.0.0.1:${port}/postgres`,
    start,
    stop: (mode = 'immediate') => runAsOwner('pg_ctl', 'stop', '-D', folder, '-m', mode),
  };
}
