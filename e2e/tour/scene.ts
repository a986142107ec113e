import { limits } from '@folds/contract';

import type { Account, Person } from '../support';
import { dayIn, on } from '../support/lending';

/** Words that fill a field to its limit. */
const filled = (length: number, words: string) =>
  `${words} `.repeat(length).slice(0, length).replace(/ $/, 's');

/** One word that fills a field, and gives a line nowhere to break. */
const unbroken = (length: number) =>
  'Wolfeschlegelsteinhausenbergerdorff'.repeat(2).slice(0, length);

const longItem = (words: string) => filled(limits.itemName, words);
const message = filled(limits.loanMessage, 'We are putting up shelves in the back bedroom.');

// These zones are 26 hours apart, so a loan that is due today in the first is overdue in the second.
const west = 'Etc/GMT+12';
const east = 'Etc/GMT-14';
const todayIn = (timeZone: string) => new Date().toLocaleDateString('en-CA', { timeZone });

interface Cast {
  newPerson(name: string, options?: { timezoneId: string }): Promise<Person>;
  newAccount(name: string): Promise<Account>;
}

/** A newcomer who has nothing, and a regular who has one of everything under the longest names. */
export async function setScene({ newPerson, newAccount }: Cast) {
  const [newcomer, me, friend, cousin, leaver] = await Promise.all([
    newPerson('Noor'),
    newPerson(filled(limits.displayName, 'Maximiliana Featherstonehaugh-Montgomery'), {
      timezoneId: east,
    }),
    newAccount(unbroken(limits.displayName)),
    newAccount(filled(limits.displayName, 'Bartholomew Oluwaseun de la Cruz-Whitlock')),
    newAccount('Lee'),
  ]);

  async function found(admin: Account, name: string, members: Account[]) {
    const fold = await admin.call('createFold', { body: { name, kind: 'neighbors' } });
    const { code } = await admin.call('createInvite', on(fold));
    for (const member of members) await member.call('joinFold', { body: { code } });
    return fold;
  }
  const streetName = filled(limits.foldName, 'Upper Maple Street and Orchard Crescent');
  const street = await found(me, streetName, [friend, cousin, leaver]);
  const bareFold = await found(friend, unbroken(limits.foldName), [me]);
  const newFold = await me.call('createFold', { body: { name: 'Us', kind: 'household' } });

  async function list(owner: Account, name: string) {
    const photoPath = await owner.uploadPhoto(name);
    const careNote = filled(limits.careNote, 'Wipe it down and let it dry before you pack it.');
    const body = { name, photoPath, careNote, foldIds: [street.id] };
    return owner.call('createItem', { body });
  }

  const ask = (
    borrower: Account,
    item: { id: string },
    fromDate = dayIn(1),
    untilDate = dayIn(4)
  ) =>
    borrower.call('requestLoan', {
      body: { itemId: item.id, foldId: street.id, fromDate, untilDate, message },
    });

  async function lend(owner: Account, borrower: Account, name: string, day?: string) {
    const loan = await ask(borrower, await list(owner, name), day, day);
    await owner.call('acceptLoan', { ...on(loan), body: { note: message } });
    for (const party of [owner, borrower]) await party.call('confirmHandoff', on(loan));
    return loan;
  }

  async function offer(owner: Account, name: string, claimants: Account[]) {
    const item = await list(owner, name);
    await owner.call('startPassAlong', { ...on(item), body: { foldId: street.id } });
    for (const claimant of claimants) await claimant.call('claimItem', on(item));
    const claimantId = claimants[0]!.id;
    await owner.call('chooseClaimant', { ...on(item), body: { claimantId } });
    return item;
  }

  async function report(reporter: Account, loan: { id: string }) {
    const description = filled(limits.incidentText, 'It slid off the roof rack at the corner.');
    const photoPaths = [await reporter.uploadPhoto('dent'), await reporter.uploadPhoto('crack')];
    const body = { type: 'damaged', description, photoPaths, proposal: 'compensate' } as const;
    const incident = await reporter.call('openIncident', { ...on(loan), body });
    await reporter.call('commentOnIncident', { ...on(incident), body: { body: message } });
    return incident;
  }

  await me.call('updateMe', { body: { timeZone: west } });
  const overdue = await lend(friend, me, longItem('Tall aluminium ladder'), todayIn(west));
  await me.call('updateMe', { body: { timeZone: east } });

  const myItem = await list(me, unbroken(limits.itemName));
  const theirItem = await list(friend, longItem('Four-person tunnel tent with a porch'));
  const requested = await ask(friend, myItem);
  const accepted = await ask(me, await list(cousin, unbroken(limits.itemName)));
  await cousin.call('acceptLoan', on(accepted));
  const lent = await lend(me, friend, longItem('Cordless hammer drill with two batteries'));
  const incident = await report(friend, lent);

  const returned = await lend(me, leaver, 'Saw');
  const abandonedIncident = await report(leaver, returned);
  await leaver.call('startReturn', on(returned));
  await me.call('confirmReturn', on(returned));
  await leaver.call('deleteMe');

  const myOffer = await offer(me, longItem('Balance bike for a small child'), [friend, cousin]);
  const theirOffer = await offer(friend, longItem('Travel cot and its mattress'), [me]);
  await friend.call('confirmPassAlong', on(theirOffer));

  const plan = (name: string) =>
    me.call('createTrip', { body: { name, startDate: dayIn(2), endDate: dayIn(400) } });
  const trip = await plan(filled(limits.tripName, 'A fortnight of camping in the Hebrides'));
  const bareTrip = await plan(unbroken(limits.tripName));
  await me.call('putTripItem', {
    params: { id: trip.id, loanId: overdue.id },
    body: { packed: true },
  });
  await me.call('putTripItem', { params: { id: trip.id, loanId: accepted.id } });
  await ask(me, await list(cousin, 'Stove'));

  return {
    ...{ newcomer, me, street, bareFold, newFold, myItem, theirItem, myOffer, theirOffer },
    ...{ requested, accepted, lent, overdue, returned, incident, abandonedIncident },
    ...{ trip, bareTrip },
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
