import { dayFromNow as dayIn, on } from '../../server/test/remote';

import type { Account } from './accounts';

export { dayIn, on };

export async function foldOf(admin: Account, name: string, ...members: Account[]) {
  const fold = await admin.call('createFold', { body: { name, kind: 'neighbors' } });
  const { code } = await admin.call('createInvite', on(fold));
  for (const member of members) await member.call('joinFold', { body: { code } });
  return { ...fold, code };
}

export async function itemIn(owner: Account, name: string, ...folds: { id: string }[]) {
  const photoPath = await owner.uploadPhoto(name);
  const foldIds = folds.map(({ id }) => id);
  return owner.call('createItem', { body: { name, photoPath, foldIds } });
}

/** A Fold in which the first person lends a drill to the others. */
export async function drillAmong(owner: Account, ...others: Account[]) {
  const fold = await foldOf(owner, 'Maple Street', ...others);
  const photoPath = await owner.uploadPhoto('drill');
  const careNote = 'Charge it before you return it.';
  const item = await owner.call('createItem', {
    body: { name: 'Drill', photoPath, careNote, foldIds: [fold.id] },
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
