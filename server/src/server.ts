import { mkdir } from 'node:fs/promises';

import { dailyBackup } from './backup/daily';
import { features } from './features';
import { serveSignIn } from './features/auth';
import { sweepPhotos } from './features/media/sweep';
import { systemClock } from './platform/clock';
import type { Clock } from './platform/clock';
import type { Config } from './platform/config';
import { openDatabase } from './platform/database/database';
import { openFiles } from './platform/files/open-files';
import { housekeeping } from './platform/housekeeping';
import { createApp } from './platform/http/app';
import { serveHealth } from './platform/http/health';
import { createRouter } from './platform/http/router';
import { serveWebApp } from './platform/http/web-app';
import { runJob } from './platform/scheduler';
import type { JobContext } from './platform/scheduler';
import type { Services } from './platform/services';
import { createThrottle } from './platform/throttle';

/** Puts the whole server together. Listening and starting the jobs are left to the caller. */
export async function createServer(config: Config, clock: Clock = systemClock) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const files = await openFiles(config);
  const { gateway, system, close } = await openDatabase(config, clock);
  const services: Services = {
    config,
    clock,
    files,
    throttle: createThrottle(system.db, clock),
    sweepPhotos: () => runJob(sweepPhotos, context, app.log),
  };
  const context: JobContext = { ...services, system };

  const app = await createApp(config);
  app.addHook('onClose', close);
  serveHealth(app, system.db);
  await serveWebApp(app);
  const router = createRouter(app, gateway, await serveSignIn(app, context));
  for (const feature of features) await feature.routes(router, services);

  const jobs = [...housekeeping, dailyBackup, ...features.flatMap((feature) => feature.jobs ?? [])];
  return { app, jobs, context };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
