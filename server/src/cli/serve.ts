import { isIPv6 } from 'node:net';
import type { AddressInfo } from 'node:net';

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

/** Serves until SIGINT or SIGTERM, then lets requests and jobs finish and closes the database. */
export async function serve(config: Config) {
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

  console.log(`Data folder: ${config.dataDir}`);
  console.log(`Folds is ready at ${localUrl(config.host, port)}/app`);
  if (config.publicUrl) console.log(`People reach it at ${config.publicUrl}/app`);

  await stopped;
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await Promise.all([stopJobs(), stopAnswering()]);
  await app.close();
}
