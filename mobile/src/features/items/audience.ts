import type { Fold, Item } from '@folds/contract';

import { countOf, listed } from '@/services/words';

/** The one sentence that says who will see an item that is in these Folds. */
export function whoWillSee(folds: Pick<Fold, 'name' | 'memberCount'>[]): string {
  const [fold] = folds;
  if (!fold) return 'Nobody else will see this until you tick a Fold.';
  if (folds.length > 1) {
    return `Only the people in ${listed(folds.map(({ name }) => name))} will see this.`;
  }
  const others = fold.memberCount - 1;
  return others === 0
    ? `Only you will see this, until someone joins ${fold.name}.`
    : `Only you and ${countOf(others, 'other person', 'other people')} in ${fold.name} will see this.`;
}

export const isPrivate = ({ status, folds }: Item) => status === 'archived' || folds.length === 0;

/** Who sees the owner's item now, in a few words. */
export const seenBy = (item: Item): string =>
  isPrivate(item) ? 'Only you' : listed(item.folds.map(({ name }) => name));

export const requestsFor = ({ openLoans }: Item) =>
  openLoans.filter(({ state }) => state === 'requested');

/** What would end if only `foldIds` saw the item, a sentence each. Archiving and deleting leave none. */
export function whatEnds(item: Item, foldIds: string[] = []): string[] {
  const askers = requestsFor(item)
    .filter(({ seenThrough }) => !seenThrough.some((id) => foldIds.includes(id)))
    .map(({ borrower }) => borrower.displayName);
  const offerEnds = item.passAlong && !foldIds.includes(item.passAlong.foldId);
  return [
    askers.length === 1 && `${askers[0]}’s request will be cancelled.`,
    askers.length > 1 && `Requests from ${listed(askers)} will be cancelled.`,
    offerEnds && 'Your offer to pass it along will end.',
  ].filter((sentence) => typeof sentence === 'string');
}
