import type { Db } from '../../platform/database/kysely';
import { HostError } from '../../platform/errors';

import { usernameKey } from './fields';

const accounts = (db: Db) =>
  db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select(['userId', 'username', 'displayName']);

export const listUsers = (db: Db) => accounts(db).orderBy('username').execute();

/** The person whom a host means by a username. */
export const findUser = (db: Db, username: string) =>
  accounts(db)
    .where('username', '=', usernameKey(username))
    .executeTakeFirstOrThrow(
      () => new HostError(`No account has the username "${username}": "folds show" lists them all.`)
    );
