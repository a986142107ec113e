import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { FastifyInstance } from 'fastify';

export const FONT_PATH = '/auth/inter.woff2';

/** The app's typeface. The pages bring their own, since a server may run without the web app. */
export function serveFont(app: FastifyInstance) {
  const file = createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'
  );
  app.get(FONT_PATH, { schema: { hide: true } }, async (_request, reply) =>
    reply
      .type('font/woff2')
      .header('cache-control', 'public, max-age=2592000')
      .send(await readFile(file))
  );
}
