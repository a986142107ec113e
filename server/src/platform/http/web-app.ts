import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { packagePath } from '../package';

/** A file has an extension, and none of the app's screens does. */
const FILE = /\.\w+$/;
/** The export puts a hash of its content in the name of each script, style, font and picture. */
const HASHED = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

const FOREVER = { maxAge: '1y', immutable: true };
const REVALIDATE = { maxAge: 0 };

/** Serves the web build of the app at /app. Every screen's address gets the same page. */
export async function serveWebApp(app: FastifyInstance, root = packagePath('dist', 'web')) {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, dotfiles: 'ignore' });

  function send(reply: FastifyReply, address: string) {
    const file = FILE.test(address) ? address : 'index.html';
    return reply
      .header('vary', 'accept-encoding')
      .sendFile(`/${file}`, root, HASHED.test(file) ? FOREVER : REVALIDATE);
  }

  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app'));
  app.get('/app', hidden, (_request, reply) => send(reply, ''));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) =>
    send(reply, request.params['*'])
  );
}
