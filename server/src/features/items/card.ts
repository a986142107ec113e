import { sql } from 'kysely';

import { itemCard } from '@folds/contract';

/** The contract's item card, from `item_cards` or `fold_cards` under the name `card`. */
export const cardColumns = itemCard.keyof().options.map((field) => `card.${field}` as const);

/**
 * The same card as JSON. Only its name holds what a person typed, and leaving the rest unescaped
 * takes about half the time of `to_json` on the whole.
 */
export const cardJson = sql<string>`concat(
  '{"id":"', card.id, '","ownerId":"', card.owner_id, '","name":', to_json(card.name),
  ',"photoPath":"', card.photo_path, '","status":"', card.status,
  '","availability":"', card.availability, '","dueDate":', coalesce(to_json(card.due_date), 'null'),
  ',"actions":', to_json(card.actions), '}')`;
