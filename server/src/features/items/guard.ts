import { sql } from 'kysely';

import type { ItemAction, ItemCard } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { conflict, forbidden, found, notFound } from '../../platform/errors';

import { cardColumns } from './card';

const neverForOwners: ItemAction[] = ['ask', 'claims', 'withdraw-claim'];
const forEither: ItemAction[] = ['confirm-handoff'];

function whyNot({ availability }: ItemCard, action: ItemAction): string {
  if (action === 'restore') return 'This item is not archived.';
  if (action === 'ask') {
    return availability === 'passing_along' || availability === 'unavailable'
      ? 'This item is not being lent at the moment.'
      : 'You have already asked for this item.';
  }
  return {
    archived: 'This item is archived.',
    reserved: 'This item is promised to someone. Finish or cancel that loan first.',
    on_loan: 'This item is on loan. Finish that loan first.',
    passing_along: 'This offer has moved on. Have another look.',
    unavailable: 'This item is not available at the moment.',
    available:
      action === 'pass-along'
        ? 'Share this item with a Fold first.'
        : 'This item is not being passed along.',
  }[availability];
}

const cardById = statement((db, { id }: { id: Param<string> }) =>
  db.selectFrom('itemCards as card').select(cardColumns).where('id', '=', id)
);

export async function getCard(caller: Caller, id: string): Promise<ItemCard> {
  const [card] = await cardById(caller, { id });
  return found(card);
}

/** Refuses whatever the item's `actions` do not list: 403 for the wrong person, else 409. */
export function requireItemAction({ userId }: Caller, card: ItemCard, action: ItemAction) {
  if (card.actions.includes(action)) return;
  const isOwner = card.ownerId === userId;
  if (!forEither.includes(action) && isOwner === neverForOwners.includes(action)) {
    throw forbidden(isOwner ? 'This item is your own.' : 'Only the item’s owner can do that.');
  }
  throw conflict(whyNot(card, action));
}

export async function lockItem(caller: Caller, id: string): Promise<ItemCard> {
  const { locked } = await caller.db
    .selectNoFrom(sql<boolean>`lock_item(${id})`.as('locked'))
    .executeTakeFirstOrThrow();
  // It may come into sight before the next statement, and would then be changed without its lock.
  if (!locked) throw notFound();
  return getCard(caller, id);
}

export async function lockItemFor(caller: Caller, id: string, action: ItemAction) {
  const card = await lockItem(caller, id);
  requireItemAction(caller, card, action);
  return card;
}
