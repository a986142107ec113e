import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import { MINUTE } from '../clock';
import type { Config } from '../config';
import { notFound } from '../errors';
import { version } from '../package';

import { handleError } from './error-handler';
import { guardHeaders } from './headers';
import { serialise } from './json-text';
import { limitRate } from './rate-limit';

/** The HTTP server with all that its routes share, and no routes of Folds' own yet. */
export async function createApp(config: Config) {
  const app = Fastify({
    // Requests are not logged: their addresses and queries are personal.
    logger: { level: 'warn' },
    trustProxy: config.trustProxy ?? false,
    bodyLimit: 256 * 1024,
    // A whole request, with time for a photo over a poor link. Its headers get Node's one minute.
    requestTimeout: 5 * MINUTE,
    // Drops a connection on which nothing moves, such as one whose client has stopped reading.
    connectionTimeout: 2 * MINUTE,
    frameworkErrors: handleError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => serialise);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(notFound(), request, reply));

  // Many clients label a request as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done))
  );

  guardHeaders(app);
  await limitRate(app, config.rateLimit);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Folds', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  return app;
}
