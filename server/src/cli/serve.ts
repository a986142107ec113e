import { isIPv6 } from 'node:net';
import type { AddressInfo } from 'node:net';

import { isLoopback } from '../platform/config';
import type { Config } from '../platform/config';
import { startJobs } from '../platform/scheduler';
import { createServer } from '../server';

import { explainListening, explainOpening } from './explain';
import { runCommand } from './host-commands';
import { answerHost } from './host-socket';

/** How long requests under way get to finish once the server has been told to stop. */
const GRACE_MS = 8_000;

function localUrl(host: string, port: number) {
  if (host === '0.0.0.0' || host === '::') return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** The listeners stay, because npm repeats the Ctrl-C that the terminal has already sent. */
const stopSignal = () =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

export function announce({ dataDir, host, publicUrl }: Config, origin: string) {
  console.log(`Data folder: ${dataDir}`);
  if (!publicUrl && !isLoopback(host)) {
    console.log('Other devices can sign in only at an HTTPS address: set FOLDS_PUBLIC_URL to it.');
  }
  console.log(`Folds is ready at ${origin}/app`);
  if (publicUrl) console.log(`People reach it at ${publicUrl}/app`);
}

/** Serves until SIGINT or SIGTERM, then lets requests and jobs finish and closes the database. */
export async function serve(
  config: Config,
  onReady: (config: Config, origin: string) => void | Promise<void> = announce
) {
  const { app, jobs, context } = await createServer(config).catch((error: unknown) => {
    throw explainOpening(error, config);
  });
  const stopped = stopSignal();
  await app.listen({ host: config.host, port: config.port }).catch(async (error: unknown) => {
    await app.close();
    throw explainListening(error, config);
  });
  const { port } = app.server.address() as AddressInfo;
  const stopAnswering = await answerHost(config.dataDir, (words) =>
    runCommand({ ...context, config: { ...config, port } }, words)
  ).catch(async (error: unknown) => {
    await app.close();
    throw explainOpening(error, config);
  });
  const stopJobs = startJobs(jobs, context, app.log);

  await onReady(config, localUrl(config.host, port));
  await stopped;
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await Promise.all([stopJobs(), stopAnswering()]);
  await app.close();
}
