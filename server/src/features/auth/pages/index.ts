import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import type { FastifyInstance } from 'fastify';

import type { JobContext } from '../../../platform/scheduler';
import type { OAuth } from '../oauth';

import { authorizePage } from './authorize';
import { serveFont } from './font';
import { changePasswordPage, resetPasswordPage } from './password';
import { returnAddress } from './return-address';
import { servePage } from './serve-page';

export async function servePages(
  app: FastifyInstance,
  context: JobContext,
  oauth: OAuth,
  csrfKey: Buffer
) {
  await app.register(cookie, { secret: csrfKey });
  await app.register(csrfProtection, {
    cookieKey: 'folds_csrf',
    // A strict cookie is not sent when the app opens a page, and replacing it would break other tabs.
    cookieOpts: { path: '/auth', httpOnly: true, sameSite: 'lax', secure: 'auto', signed: true },
    logLevel: 'debug',
  });

  serveFont(app);
  const redirectUri = returnAddress(app, context.config);
  servePage(app, authorizePage(context, oauth, redirectUri));
  servePage(app, changePasswordPage(context, redirectUri));
  servePage(app, resetPasswordPage(context));
}
