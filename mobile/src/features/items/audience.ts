import type { Fold, Item } from '@folds/contract';

import { countOf, listed } from '@/services/words';

/** The one sentence that says who will see an item that is in these Folds. */
export function whoWillSee(folds: Pick<Fold, 'name' | 'memberCount'>[]): string {
  const [fold] = folds;
  if (!fold) return 'Tick one or more. Nobody else will see this.';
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
