import type { Departure, Fold, Member } from '@folds/contract';

import { countOf } from '@/services/words';
import type { Question } from '@/stores/dialogs';

const codeStops = 'The current invite code stops working.';

/** A sentence that opens with a count, or nothing where the count is zero. */
const counted = (count: number, one: string, many: string): string[] =>
  count > 0 ? [`${countOf(count, one, many)}.`] : [];

const myItems = ({ sharedItems, strandedItems }: Departure) => [
  ...counted(
    sharedItems,
    'item of yours stops being shared here',
    'items of yours stop being shared here'
  ),
  ...counted(
    strandedItems,
    'item is in no other Fold, so only you will see it',
    'items are in no other Fold, so only you will see them'
  ),
];

const loans = ({ cancelledRequests, activeLoans }: Departure, whose = 'to or from you') => [
  ...counted(cancelledRequests, `request ${whose} is cancelled`, `requests ${whose} are cancelled`),
  ...counted(activeLoans, `loan ${whose} carries on`, `loans ${whose} carry on`),
];

export function askToLeave(fold: Fold, departure: Departure): Question {
  const { successor } = departure;
  const isLast = fold.role === 'admin' && !successor;
  return {
    title: `Leave ${fold.name}?`,
    message: isLast
      ? 'You are the last member, so leaving deletes this Fold. That can’t be undone.'
      : 'You’ll stop seeing its items and members, and will need an invite to come back.',
    points: [
      ...myItems(departure),
      ...loans(departure),
      ...(successor ? [`${successor.displayName} becomes the admin.`] : []),
    ],
    confirmLabel: isLast ? 'Leave and delete' : 'Leave Fold',
    tone: 'danger',
  };
}

export const askToDelete = (fold: Fold, departure: Departure): Question => ({
  title: `Delete ${fold.name}?`,
  message: 'That can’t be undone. Everyone keeps their own items, and loans under way carry on.',
  points: [
    ...counted(
      fold.memberCount - 1,
      'other member loses this Fold, and is told',
      'other members lose this Fold, and are told'
    ),
    ...counted(fold.itemCount, 'item stops being shared here', 'items stop being shared here'),
    ...counted(
      departure.strandedItems,
      'item of yours is in no other Fold, so only you will see it',
      'items of yours are in no other Fold, so only you will see them'
    ),
    ...loans(departure),
  ],
  confirmLabel: 'Delete Fold',
  tone: 'danger',
});

export const askToRemove = ({ displayName }: Member, departure: Departure): Question => ({
  title: `Remove ${displayName}?`,
  message: 'They are told, and stop seeing this Fold’s items and members.',
  points: [
    ...counted(
      departure.sharedItems,
      'item of theirs stops being shared here',
      'items of theirs stop being shared here'
    ),
    ...loans(departure, 'between you'),
    codeStops,
  ],
  confirmLabel: 'Remove',
  tone: 'danger',
});

export const askToHandOver = ({ displayName }: Member): Question => ({
  title: `Make ${displayName} the admin?`,
  message: 'A Fold has one admin, so you become an ordinary member.',
  points: ['Only they can then invite, remove, rename and delete.', codeStops],
  confirmLabel: 'Make admin',
});

export const askToReplaceCode: Question = {
  title: 'Replace this code?',
  message: 'It stops working, and so does its link. Everyone who has joined stays.',
  confirmLabel: 'Replace code',
};

export const askToRevokeCode: Question = {
  title: 'Revoke this code?',
  message: 'Nobody can join until you make a new one. Everyone who has joined stays.',
  confirmLabel: 'Revoke code',
  tone: 'danger',
};
