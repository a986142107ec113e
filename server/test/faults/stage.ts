import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { packagePath } from '../../src/platform/package';

const binary = packagePath('dist', 'folds.js');
const scratch = fs.mkdtempSync(path.join(tmpdir(), 'folds-faults-'));
fs.chmodSync(scratch, 0o711);

const cleanUps = [() => fs.rmSync(scratch, { recursive: true, force: true, maxRetries: 5 })];
process.on('exit', () => cleanUps.reverse().forEach((cleanUp) => cleanUp()));
process.on('SIGINT', () => process.exit(1));

export const newFolder = () => fs.mkdtempSync(path.join(scratch, 'data-'));

async function freePort() {
  const holder = net.createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address();
  holder.close();
  return String(port);
}

/** Runs a host command, and throws if it fails. */
export const folds = (env, ...words) =>
  execFileSync(process.execPath, [binary, ...words], { env, stdio: 'pipe' });

/** The built server on loopback, with these settings and no others. */
export async function startServer(given = {}) {
  const settings = { FOLDS_DATA_DIR: newFolder(), PORT: await freePort(), ...given };
  const env = { ...settings, FOLDS_RATE_LIMIT: '100000000' };
  let child;
  cleanUps.push(() => child.kill('SIGKILL'));

  const server = {
    settings,
    origin: `http://127.0.0.1:${settings.PORT}`,
    log: '',
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async start() {
      server.log = '';
      child = spawn(process.execPath, [binary, 'serve'], { env });
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => (server.log += chunk));
      }
      while (!server.log.includes('Folds is ready')) {
        if (!server.isRunning()) throw new Error(`The server did not start: ${server.log}`);
        await sleep(20);
      }
    },
    async stop(signal = 'SIGTERM') {
      if (!server.isRunning()) throw new Error(`The server crashed: ${server.log}`);
      child.kill(signal);
      await once(child, 'exit');
    },
  };
  await server.start();
  return server;
}

/** A PostgreSQL of our own, with an ordinary account that owns one empty database. */
export async function startPostgres() {
  const bin = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const [data, port] = [newFolder(), await freePort()];
  execFileSync('chown', ['postgres', data]);
  const run = (program, ...args) =>
    execFileSync('runuser', ['-u', 'postgres', '--', path.join(bin, program), ...args], {
      cwd: '/',
      stdio: 'ignore',
    });
  const options = `-p ${port} -k ${data} -c listen_addresses=127.0.0.1`;
  const control = (...args) =>
    run('pg_ctl', ...args, '-D', data, '-l', `${data}/log`, '-o', options);

  run('initdb', '-D', data, '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  control('start');
  cleanUps.push(() => control('stop', '-m', 'immediate'));
  const setUp = ['create role folds login createrole', 'create database folds owner folds'];
  run('psql', '-h', data, '-p', port, ...setUp.flatMap((statement) => ['-c', statement]));
  return { url: `postgres://folds@127.0.0.1:${port}/folds`, control };
}

/** A small disk in memory, which can be filled to its last byte and freed again. */
export function smallDisk() {
  const folder = newFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', folder]);
  cleanUps.push(() => execFileSync('umount', ['--lazy', folder]));
  const ballast = path.join(folder, 'ballast');
  return {
    folder,
    fill() {
      try {
        for (;;) fs.appendFileSync(ballast, Buffer.alloc(1024 * 1024));
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    free: () => fs.rmSync(ballast),
  };
}
