import type { Item } from '@folds/contract';

import { listed } from '@/services/words';
import type { Question } from '@/stores/dialogs';

import { requestsFor } from './audience';

function requestsEnd(requests: Item['openLoans'], how: 'cancelled' | 'declined'): string[] {
  const askers = requests.map(({ borrower }) => borrower.displayName);
  if (askers.length === 0) return [];
  const whose = askers.length === 1 ? `${askers[0]}’s request` : `Requests from ${listed(askers)}`;
  return [`${whose} will be ${how}.`];
}

/** What would end if only `foldIds` saw the item, a sentence each. Archiving and deleting leave none. */
export function whatEnds(item: Item, foldIds: string[] = []): string[] {
  const outOfSight = requestsFor(item).filter(
    ({ seenThrough }) => !seenThrough.some((id) => foldIds.includes(id))
  );
  const offerEnds = item.passAlong && !foldIds.includes(item.passAlong.foldId);
  return [
    ...requestsEnd(outOfSight, 'cancelled'),
    ...(offerEnds ? ['Your offer to pass it along will end.'] : []),
  ];
}

/** A change that can be undone is asked about only where it ends something. */
const ifAnythingEnds = (question: Question) => (question.points?.length ? question : undefined);

export const askToUntick = (item: Item, foldIds: string[]) =>
  ifAnythingEnds({
    title: 'Change who sees it?',
    message: `Some people will no longer see ${item.name}.`,
    points: whatEnds(item, foldIds),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });

export const askToArchive = (item: Item) =>
  ifAnythingEnds({
    title: `Archive ${item.name}?`,
    message: 'Nobody else will see it until you restore it.',
    points: whatEnds(item),
    confirmLabel: 'Archive',
  });

export const askToPassAlong = (item: Item) =>
  ifAnythingEnds({
    title: `Pass ${item.name} along?`,
    message: 'Nobody can borrow it while it is on offer.',
    points: requestsEnd(requestsFor(item), 'declined'),
    confirmLabel: 'Pass it along',
  });

export const askToDelete = (item: Item): Question => ({
  title: `Delete ${item.name}?`,
  message: 'This can’t be undone. Its past loans stay in your history.',
  points: whatEnds(item),
  confirmLabel: 'Delete',
  tone: 'danger',
});
