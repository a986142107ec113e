import type { FastifyInstance } from 'fastify';

import { ApiError } from '../../platform/errors';
import type { Authenticate } from '../../platform/http/router';
import type { JobContext } from '../../platform/scheduler';

export async function serveSignIn(
  app: FastifyInstance,
  context: JobContext
): Promise<Authenticate> {
  return () => Promise.reject(new ApiError('signed_out', 'Please sign in.', { app, context }));
}
