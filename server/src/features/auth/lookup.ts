import type { Db } from '../../platform/database/kysely';
import { HostError } from '../../platform/errors';

import { usernameKey } from './fields';

/** The person whom a host means by a username. */
export const findUser = (db: Db, username: string) =>
  db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select(['userId', 'displayName'])
    .where('username', '=', usernameKey(username))
    .executeTakeFirstOrThrow(() => new HostError(`No account has the username "${username}".`));
