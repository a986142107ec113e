import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';

import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';
import type { Authenticate } from '../../platform/http/router';
import { EVERY_HOUR } from '../../platform/scheduler';
import type { Job, JobContext } from '../../platform/scheduler';

import { createAccessTokens } from './access-tokens';
import { createOAuth } from './oauth';
import { servePages } from './pages';
import { loadKeys } from './secrets';
import { createSessions, signOut } from './sessions';
import { serveRevocation, serveTokens } from './token-route';

export { findUser, listUsers } from './lookup';
export { createResetLink } from './passwords';

/** Serves the routes that need no sign-in, and returns the check that guards all the others. */
export async function serveSignIn(
  app: FastifyInstance,
  context: JobContext
): Promise<Authenticate> {
  const keys = await loadKeys(context.system.db);
  const accessTokens = createAccessTokens(keys.access, context.clock);
  const sessions = createSessions(context, keys.refresh);
  const oauth = createOAuth(context, sessions, accessTokens);

  // A scope of their own keeps forms and cookies away from the rest of the API.
  await app.register(async (forms) => {
    forms.removeAllContentTypeParsers();
    await forms.register(formbody);
    serveTokens(forms, oauth);
    serveRevocation(forms, sessions);
    await servePages(forms, context, oauth, keys.csrf);
  });
  return accessTokens.authenticate;
}

const forgetLapsedSignIns: Job = {
  name: 'forget lapsed sign-ins',
  schedule: EVERY_HOUR,
  async run({ system: { db }, clock }) {
    for (const table of ['signInCodes', 'passwordResets', 'sessions'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', clock.now().toISOString()).execute();
    }
  },
};

export const auth: Feature = {
  routes({ handle }) {
    handle(api.signOut, signOut);
  },
  jobs: [forgetLapsedSignIns],
};
