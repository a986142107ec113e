import { dayFromNow as dayIn, on } from '../../server/test/remote';

import type { Account } from './accounts';

export { dayIn, on };

/** A Fold in which the first person lends a drill to the others. */
export async function drillAmong(owner: Account, ...others: Account[]) {
  const fold = await owner.call('createFold', {
    body: { name: 'Maple Street', kind: 'neighbors' },
  });
  const { code } = await owner.call('createInvite', on(fold));
  for (const other of others) await other.call('joinFold', { body: { code } });
  const photoPath = await owner.uploadPhoto('drill');
  const item = await owner.call('createItem', {
    body: {
      name: 'Drill',
      photoPath,
      careNote: 'Charge it before you return it.',
      foldIds: [fold.id],
    },
  });

  const ask = (borrower: Account) =>
    borrower.call('requestLoan', {
      body: { itemId: item.id, foldId: fold.id, fromDate: dayIn(1), untilDate: dayIn(4) },
    });

  async function lendTo(borrower: Account) {
    const loan = await ask(borrower);
    await owner.call('acceptLoan', on(loan));
    await owner.call('confirmHandoff', on(loan));
    return borrower.call('confirmHandoff', on(loan));
  }
  return { fold, item, ask, lendTo };
}
