import { sql } from 'kysely';

import { itemCard } from '@folds/contract';

const fields = itemCard.keyof().options;

/** The contract's item card, from `item_cards` under the name `card`. */
export const cardColumns = fields.map((field) => `card.${field}` as const);

/** The same columns under the API's names, for JSON that the database writes. */
export const cardRecord = sql.join(
  fields.map((field) => sql`${sql.ref(`card.${field}`)} as "${sql.raw(field)}"`)
);
