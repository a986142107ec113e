import { z } from 'zod';

import { byId, calendarDate, id, page, pageQuery, person, photoPath, timestamp } from './common';
import { endpoint } from './endpoint';
import { fold } from './folds';
import { limits } from './limits';
import { name, text } from './text';

const itemAction = z.enum([
  'ask',
  'edit',
  'archive',
  'restore',
  'delete',
  'pass-along',
  'end-pass-along',
  'claims',
  'withdraw-claim',
  'choose',
  'confirm-handoff',
]);
export type ItemAction = z.infer<typeof itemAction>;

/** What a Fold's grid shows of an item. */
export const itemCard = z.object({
  id,
  ownerId: id,
  name: z.string(),
  photoPath,
  status: z
    .enum(['available', 'on_loan', 'passing_along', 'archived'])
    .describe('`passing_along` shows only to members of the Fold where it is offered.'),
  availability: z
    .enum(['available', 'reserved', 'on_loan', 'passing_along', 'unavailable', 'archived'])
    .describe('The status as the caller should read it.'),
  dueDate: calendarDate.nullable().describe("The active loan's until-date."),
  actions: z.array(itemAction),
});
export type ItemCard = z.infer<typeof itemCard>;
export type Availability = ItemCard['availability'];

export const item = itemCard.extend({
  careNote: z.string().nullable(),
  owner: person,
  createdAt: timestamp,
  updatedAt: timestamp,
  foldIds: z.array(id).describe("The item's Folds, of those that the caller is in."),
  folds: z.array(fold.pick({ id: true, name: true, kind: true })),
  openLoans: z
    .array(
      z.object({
        id,
        state: z.enum(['requested', 'accepted', 'handed_off', 'returning']),
        borrower: person,
        untilDate: calendarDate,
        seenThrough: z.array(id).describe('The Folds through which the borrower sees the item.'),
      })
    )
    .describe('Pending and active loans to which the caller is a party.'),
  passAlong: z
    .object({
      foldId: id,
      ownerConfirmed: z.boolean().describe('Only the owner and the chosen claimant are told.'),
      claims: z
        .array(z.object({ claimant: person, chosen: z.boolean() }))
        .describe("All of them for the owner, and otherwise only the caller's own."),
    })
    .nullable(),
});
export type Item = z.infer<typeof item>;

export const audience = z
  .array(id, 'Tick at least one Fold.')
  .min(1, 'Tick at least one Fold.')
  .max(limits.foldsPerAccount);

export const itemInput = z.object({
  name: name(limits.itemName, 'Give the item a name.'),
  photoPath,
  careNote: text(limits.careNote).nullish(),
  foldIds: audience,
});

const search = text(limits.search).optional();

export const itemsApi = {
  listFoldItems: endpoint({
    method: 'GET',
    path: '/folds/:id/items',
    summary: "A Fold's items, newest first. The search ignores case and accents",
    params: byId,
    query: pageQuery.extend({
      q: search,
      available: z
        .stringbool()
        .optional()
        .describe('`true` keeps to what is free now, and `false` leaves nothing out.'),
    }),
    response: page(itemCard),
  }),
  shareItems: endpoint({
    method: 'POST',
    path: '/folds/:id/share',
    summary: 'Show some of my items in a Fold',
    params: byId,
    body: z.object({ itemIds: z.array(id).min(1, 'Tick an item.').max(limits.itemsPerAccount) }),
    response: fold,
  }),
  listMyItems: endpoint({
    method: 'GET',
    path: '/items',
    summary: 'My items, newest first. `archived` keeps to one kind or the other',
    query: pageQuery.extend({ q: search, archived: z.stringbool().optional() }),
    response: page(item),
  }),
  createItem: endpoint({
    method: 'POST',
    path: '/items',
    summary: 'List an item in some of my Folds',
    body: itemInput,
    response: item,
    creates: true,
  }),
  getItem: endpoint({
    method: 'GET',
    path: '/items/:id',
    summary: 'An item that I can see',
    params: byId,
    response: item,
  }),
  updateItem: endpoint({
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Change an item or who sees it (owner)',
    params: byId,
    body: itemInput.partial(),
    response: item,
  }),
  deleteItem: endpoint({
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete an item that has no active loan (owner)',
    params: byId,
  }),
  archiveItem: endpoint({
    method: 'POST',
    path: '/items/:id/archive',
    summary: 'Hide an item from everyone else (owner)',
    params: byId,
    response: item,
  }),
  restoreItem: endpoint({
    method: 'POST',
    path: '/items/:id/restore',
    summary: 'Show an archived item in its Folds again (owner)',
    params: byId,
    response: item,
  }),
};
