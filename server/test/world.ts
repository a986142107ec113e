import { randomUUID } from 'node:crypto';

import { afterAll, inject } from 'vitest';

import { readConfig } from '../src/platform/config';
import { createServer } from '../src/server';

import { createClient } from './client';
import { signUp } from './sign-in';
import { makeStorage } from './storage';

/** Time passes as usual, and tests can also jump it. */
function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (time: string) => void (offset = Date.parse(time) - Date.now()),
  };
}

/** A real server on its own database. Call it at the top of a test file. */
export async function startWorld(environment: Record<string, string> = {}) {
  const storage = await makeStorage(inject('template'));
  const config = readConfig({ ...storage.settings, ...environment });
  const clock = movableClock();

  const world = {
    config,
    clock,
    server: await createServer(config, clock),

    /** Passes the row policies: for looking behind the API, never for setting a scene. */
    get db() {
      return world.server.context.system.db;
    },

    async restart() {
      await world.server.app.close();
      world.server = await createServer(config, clock);
    },

    /** Runs the timed jobs whose names match, as if each were due. */
    async runJobs(names: RegExp) {
      const { jobs, context } = world.server;
      for (const job of jobs.filter(({ name }) => names.test(name))) await job.run(context);
    },

    /** Someone who has made an account on the real pages. They stay signed in as time jumps. */
    async person(displayName = 'Ada', timeZone = 'UTC') {
      const username = `user-${randomUUID().slice(0, 8)}`;
      const client = createClient(await signUp(world, username));
      const { id } = await client.call('updateMe', { body: { displayName, timeZone } });
      return { id, username, displayName, ...client };
    },
  };

  afterAll(async () => {
    await world.server.app.close();
    await storage.remove();
  });
  return world;
}

export type World = Awaited<ReturnType<typeof startWorld>>;
export type TestPerson = Awaited<ReturnType<World['person']>>;
