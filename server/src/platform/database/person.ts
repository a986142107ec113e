import { sql } from 'kysely';

import type { Person } from '@folds/contract';

/** The caller's id, worked out once for the whole statement. */
export const me = sql<string>`(select me())`;

/** The user whose id is in `column`, as far as the row policies let the caller see them. */
export const personIn = (column: string) => sql<Person>`coalesce(
  (select json_build_object(
    'id', seen.id, 'displayName', coalesce(seen.display_name, 'New member'), 'avatarPath', seen.avatar_path)
  from users seen where seen.id = ${sql.ref(column)} and seen.deleted_at is null),
  json_build_object('id', ${sql.ref(column)}, 'displayName', 'Former member', 'avatarPath', null))`;

/** The same, for a column that may be null. */
export const optionalPersonIn = (column: string) =>
  sql<Person | null>`case when ${sql.ref(column)} is not null then ${personIn(column)} end`;
