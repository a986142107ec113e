import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { MINUTE } from '../clock';
import { ApiError } from '../errors';

/** Counts each address's requests in memory, ahead of all other work, unknown routes included. */
export async function limitRate(app: FastifyInstance, perMinute: number) {
  await app.register(rateLimit, {
    global: false,
    keyGenerator({ ip }) {
      // A connection that has already been reset has no address, and nobody to answer.
      if (!ip) throw new ApiError('invalid_input', 'This request could not be read.');
      return normalizeIP(ip);
    },
    max: perMinute,
    timeWindow: MINUTE,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () =>
      new ApiError('too_often', 'Too many requests. Wait a minute, then try again.'),
  });
  app.addHook('onRequest', app.rateLimit());
}
