import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';

import type { SystemAccess } from './database/database';
import { loggable } from './errors';
import type { Services } from './services';

export interface JobContext extends Services {
  system: SystemAccess;
}

/**
 * Timed work. A job keeps its progress in the rows that it works on and claims them with a lock,
 * so it survives restarts and any number of servers can run it at once.
 */
export interface Job {
  name: string;
  /** A cron pattern, in the server's zone. */
  schedule: string;
  run(context: JobContext): Promise<unknown>;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '17 * * * *';

/** Runs a job once. A failure is logged, and the next run takes up what this one left. */
export const runJob = (job: Job, context: JobContext, log: FastifyBaseLogger) =>
  job.run(context).catch((error: unknown) => {
    log.error({ job: job.name, error: loggable(error) }, 'A job failed');
  });

/** Starts the jobs, and returns a function that stops them and waits for those under way. */
export function startJobs(jobs: Job[], context: JobContext, log: FastifyBaseLogger) {
  const running = new Map<Job, Promise<unknown>>();
  const timers = jobs.map(
    (job) =>
      new Cron(job.schedule, { protect: true }, async () => {
        await running.set(job, runJob(job, context, log)).get(job);
      })
  );
  return async () => {
    timers.forEach((timer) => timer.stop());
    await Promise.all(running.values());
  };
}
