import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { tryLock } from 'fs-native-extensions';

import { pack, unpack } from '../backup/archive';
import type { Entries } from '../backup/archive';
import { codeOf, HostError } from '../platform/errors';

import type { Words } from './host-commands';

/** macOS allows the fewest, and Node silently cuts a longer path short. */
const LONGEST_PATH_BYTES = 103;
const FAILURE = 'failure';

const folderIn = (dataDir: string) => path.join(dataDir, 'host');

/** Calls `use` with an address for the socket, going through a short-lived link if it is long. */
async function withAddress<Result>(dataDir: string, use: (address: string) => Promise<Result>) {
  const socket = path.join(folderIn(dataDir), 'socket');
  // Windows has named pipes instead, to which only their maker and administrators may write.
  if (process.platform === 'win32') return use(`\\\\.\\pipe\\${socket}`);
  if (Buffer.byteLength(socket) <= LONGEST_PATH_BYTES) return use(socket);

  const shortcut = await fs.mkdtemp(path.join(tmpdir(), 'folds-'));
  try {
    await fs.symlink(folderIn(dataDir), path.join(shortcut, 'host'));
    return await use(path.join(shortcut, 'host', 'socket'));
  } finally {
    await fs.rm(shortcut, { recursive: true });
  }
}

/**
 * Answers host commands on a socket in a folder that only its owner can enter, and returns a
 * function that stops. Of several servers with one data folder, the first answers.
 */
export async function answerHost(dataDir: string, run: (words: Words) => Entries) {
  const folder = folderIn(dataDir);
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  await fs.chmod(folder, 0o700);
  const lock = await fs.open(path.join(folder, 'lock'), 'a');
  if (!tryLock(lock.fd)) return () => lock.close();

  async function* answer(request: http.IncomingMessage): Entries {
    try {
      yield* run((await json(request)) as Words);
    } catch (error) {
      yield { name: FAILURE, content: Buffer.from((error as Error).message) };
    }
  }
  const answers = new Set<Promise<unknown>>();
  const server = http.createServer((request, response) => {
    // It fails only when the command has gone, and then there is nobody to tell.
    const answered = pack(answer(request), response).catch(() => {});
    answers.add(answered);
    void answered.then(() => answers.delete(answered));
  });

  // The lock is ours, so any socket here was left by a server that was killed.
  const socket = path.join(folder, 'socket');
  await fs.rm(socket, { force: true });
  await withAddress(dataDir, (address) => once(server.listen(address), 'listening'));
  if (process.platform !== 'win32') await fs.chmod(socket, 0o600);

  return async () => {
    server.close().closeAllConnections();
    await Promise.all(answers);
    await fs.rm(socket, { force: true });
    await lock.close();
  };
}

async function* readAnswer(response: http.IncomingMessage): Entries {
  try {
    for await (const entry of unpack(response)) {
      if (entry.name === FAILURE) throw new HostError(entry.content.toString());
      yield entry;
    }
  } catch (error) {
    throw error instanceof HostError ? error : stoppedEarly();
  }
}

const stoppedEarly = () => new HostError('The server stopped before it had finished: try again.');

/** The answer of the server that runs on this data folder, or undefined if none does. */
export async function askServer(dataDir: string, words: Words): Promise<Entries | undefined> {
  try {
    const [response] = await withAddress(dataDir, (socketPath) => {
      const request = http.request({ socketPath, method: 'POST', agent: false });
      return once(request.end(JSON.stringify(words)), 'response') as Promise<
        [http.IncomingMessage]
      >;
    });
    return readAnswer(response);
  } catch (error) {
    const code = codeOf(error) ?? '';
    if (/^(ENOENT|ENOTDIR|ECONNREFUSED)$/.test(code)) return undefined;
    if (code === 'EACCES') throw notOwner(dataDir);
    throw /^(ECONNRESET|EPIPE)$/.test(code) ? stoppedEarly() : error;
  }
}

export const notOwner = (dataDir: string) =>
  new HostError(`Run this as the account that owns ${dataDir}.`);
