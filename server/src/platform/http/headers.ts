import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Made once here, where Fastify's plugin would make it again for every request.
const secure = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** Gives every answer the security headers, and keeps it out of caches unless its route says so. */
export function guardHeaders(app: FastifyInstance) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    secure(request.raw, reply.raw, () => done());
  });
}
