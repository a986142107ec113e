import type { UnknownRow } from 'kysely';
import type pg from 'pg';

const names = new Map<string, string>();
const progress = new WeakMap<pg.PoolClient, Map<string, 'sent' | 'prepared'>>();

function nameOf(text: string) {
  if (!names.has(text)) names.set(text, `folds_${names.size}`);
  return names.get(text);
}

/** Left to `pg`, an object that has no JSON would spoil the statement for the whole connection. */
const sendable = (value: unknown) =>
  value && Object.getPrototypeOf(value) === Object.prototype ? JSON.stringify(value) : value;

/** Runs a query under a name, so that each connection plans it once. */
export async function sendPrepared(client: pg.PoolClient, text: string, given: unknown[]) {
  const values = given.map(sendable);
  const send = (name?: string) => client.query<UnknownRow>({ name, text, values });
  const statements = progress.get(client) ?? new Map<string, 'sent' | 'prepared'>();
  if (statements.get(text) === 'prepared') return send(nameOf(text));
  // Whoever is preparing it may turn out to be signed out, and then it never is.
  if (statements.get(text) === 'sent') return send();

  progress.set(client, statements.set(text, 'sent'));
  try {
    const result = await send(nameOf(text));
    statements.set(text, 'prepared');
    return result;
  } catch (error) {
    statements.delete(text);
    throw error;
  }
}
