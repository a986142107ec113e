import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

async function serve(binary: string, settings: Record<string, string>) {
  // Nothing is inherited, so that a developer's own DATABASE_URL is never written to.
  const child = spawn(process.execPath, [binary, 'serve'], {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = () => (child.kill(), exited);

  for await (const line of createInterface(child.stdout)) {
    const url = /^Folds is ready at (\S+)\/app$/.exec(line)?.[1];
    if (url) {
      setImmediate(() => child.stdout.resume());
      return { url, stop };
    }
  }
  throw new Error(`${binary} did not start. Has \`npm run build\` been run?`);
}

/** The built server on a throwaway folder. FOLDS_BUILD_DIR names a build other than `dist`. */
export async function startServer(repository: string, settings: Record<string, string> = {}) {
  const binary = path.resolve(repository, process.env.FOLDS_BUILD_DIR ?? 'dist', 'folds.js');
  const dataDir = await mkdtemp(path.join(tmpdir(), 'folds-e2e-'));
  const serveOn = (port: string) =>
    serve(binary, { ...settings, PORT: port, FOLDS_DATA_DIR: dataDir });

  const first = await serveOn('0');
  let running: typeof first | undefined = first;

  const server = {
    url: first.url,
    dataDir,
    async stop() {
      await running?.stop();
      running = undefined;
    },
    /** Starts it again, if it is stopped, with the same data and address. */
    async start() {
      running ??= await serveOn(new URL(first.url).port);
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
