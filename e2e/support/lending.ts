import type { Account } from './accounts';

export const on = ({ id }: { id: string }) => ({ params: { id } });

/** The UTC date that is `days` from today. */
export const dayIn = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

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
