import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startListening } from '../../server/test/listening';

/** The built server on a throwaway folder. FOLDS_BUILD_DIR names a build other than `dist`. */
export async function startServer(repository: string, settings: Record<string, string> = {}) {
  const binary = path.resolve(repository, process.env.FOLDS_BUILD_DIR ?? 'dist', 'folds.js');
  const dataDir = await mkdtemp(path.join(tmpdir(), 'folds-e2e-'));
  const serveOn = (port: string) =>
    startListening([binary, 'serve'], { ...settings, PORT: port, FOLDS_DATA_DIR: dataDir });

  const first = await serveOn('0');
  let running: typeof first | undefined = first;

  const server = {
    url: first.origin,
    dataDir,
    async stop() {
      await running?.stop();
      running = undefined;
    },
    /** Starts it again, if it is stopped, with the same data and address. */
    async start() {
      running ??= await serveOn(new URL(first.origin).port);
    },
    async restart() {
      await server.stop();
      await server.start();
    },
    async discard() {
      await server.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  return server;
}

export type Server = Awaited<ReturnType<typeof startServer>>;
