import { createHash } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { Work } from '../database/gateway';
import { ApiError, conflict } from '../errors';

/**
 * Makes `work` answer a repeated Idempotency-Key with its first answer. The key is stored in the
 * work's own transaction, so a change and its key land together, and a repeat that arrives
 * meanwhile waits for them.
 */
export function once<Result>(request: FastifyRequest, work: Work<Result>): Work<Result> {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return work;
  if (typeof key !== 'string' || !/^[ -~]{1,255}$/.test(key)) {
    throw new ApiError('invalid_input', 'An Idempotency-Key is 1 to 255 printable characters.');
  }
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([key, request.method, request.url, request.body]))
    .digest('base64url');

  return async (caller) => {
    const { db } = caller;
    const isNew = await db
      .insertInto('idempotencyKeys')
      .values({ key, fingerprint })
      .onConflict((existing) => existing.doNothing())
      .returning('key')
      .executeTakeFirst();

    if (isNew) {
      const result = await work(caller);
      const answer = JSON.stringify({ result });
      await db.updateTable('idempotencyKeys').set({ answer }).where('key', '=', key).execute();
      return result;
    }

    const first = await db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'answer'])
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint) {
      throw conflict('This Idempotency-Key was already used for a different request.');
    }
    // An answer is erased when someone whom it mentions deletes their account.
    if (first.answer === null) throw conflict('This has already been done.');
    return (JSON.parse(first.answer) as { result: Result }).result;
  };
}
