import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import pg from 'pg';

import { packagePath } from '../../src/platform/package';
import { startCluster } from '../cluster';
import { startListening } from '../listening';

const binary = packagePath('dist', 'folds.js');
const scratch = fs.mkdtempSync(path.join(tmpdir(), 'folds-faults-'));
fs.chmodSync(scratch, 0o711);

const cleanUps = [() => fs.rmSync(scratch, { recursive: true, force: true, maxRetries: 5 })];
process.on('exit', () => cleanUps.reverse().forEach((cleanUp) => cleanUp()));
process.on('SIGINT', () => process.exit(1));

export const newFolder = () => fs.mkdtempSync(path.join(scratch, 'data-'));

/** Runs a host command, and throws if it fails. */
export const folds = (env, ...words) =>
  execFileSync(process.execPath, [binary, ...words], { env, stdio: 'pipe' });

/** The built server on loopback, with these settings and no others. */
export async function startServer(given = {}) {
  const settings = { FOLDS_DATA_DIR: newFolder(), PORT: String(await getPort()), ...given };
  const env = { ...settings, FOLDS_RATE_LIMIT: '100000000' };
  let running;
  cleanUps.push(() => running?.child.kill('SIGKILL'));

  const server = {
    settings,
    origin: `http://127.0.0.1:${settings.PORT}`,
    log: '',
    async start() {
      server.log = '';
      running = await startListening([binary, 'serve'], env, (line) => (server.log += `${line}\n`));
    },
    async stop(signal = 'SIGTERM') {
      const { exitCode, signalCode } = running.child;
      if ((exitCode ?? signalCode) !== null) throw new Error(`The server crashed: ${server.log}`);
      await running.stop(signal);
    },
  };
  await server.start();
  return server;
}

/** A PostgreSQL of our own, with an ordinary account that owns one empty database. */
export async function startPostgres() {
  const folder = newFolder();
  fs.chmodSync(folder, 0o711);
  const cluster = await startCluster(path.join(folder, 'postgres'));
  cleanUps.push(cluster.stop);

  const admin = new pg.Client(cluster.url);
  await admin.connect();
  await admin.query('create role host login createrole');
  await admin.query('create database host owner host');
  await admin.end();
  const url = Object.assign(new URL(cluster.url), { username: 'host', pathname: 'host' }).href;
  return { ...cluster, url };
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
