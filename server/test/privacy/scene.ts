import { uploadPhoto } from '../photos';
import { admit, dayIn, foldOf, itemIn, loanAt, on, onMember } from '../scenes';
import type { TestPerson, World } from '../world';

/** One Fold with one of everything in it. The member borrows the owner's drill and claims a tent. */
export async function oneOfEverything(world: World) {
  const owner = await world.person('Owner');
  const member = await world.person('Member');
  const admin = await world.person('Admin');
  const removed = await world.person('Removed');
  const stranger = await world.person('Stranger');

  const fold = await foldOf(admin, [owner, member, removed]);
  const item = await itemIn(owner, [fold]);
  const loan = await loanAt('handed_off', { world, owner, borrower: member, fold, item });

  const device = await member.call('registerDevice', { body: { token: 'a', platform: 'ios' } });
  await member.call('putNotificationPrefs', {
    body: { requests: true, returns: false, incidents: true },
    headers: { 'idempotency-key': 'prefs' },
  });
  const photoPaths = [await uploadPhoto(member)];
  const incident = await member.call('openIncident', {
    ...on(loan),
    body: { type: 'damaged', description: 'Bent', proposal: 'repair', photoPaths },
  });
  await owner.call('commentOnIncident', { ...on(incident), body: { body: 'No matter' } });

  const dates = { startDate: dayIn(world, 1), endDate: dayIn(world, 2) };
  const trip = await member.call('createTrip', { body: { name: 'Lake', ...dates } });
  await member.call('putTripItem', { params: { id: trip.id, loanId: loan.id } });

  const tent = await itemIn(owner, [fold], 'Tent');
  await owner.call('startPassAlong', { ...on(tent), body: { foldId: fold.id } });
  await member.call('claimItem', on(tent));

  await admin.call('removeMember', onMember(fold, removed));
  const people = { owner, member, admin, removed, stranger };
  return { people, fold, item, tent, loan, incident, trip, device };
}

/** A stranger to `fold` and someone who was removed from it, each with records of their own. */
export async function twoOutsiders(world: World, admin: TestPerson, fold: { id: string }) {
  const [stranger, removed] = [await world.person('Stranger'), await world.person('Removed')];
  await admit(admin, fold, removed);
  await admin.call('removeMember', onMember(fold, removed));

  async function settle(person: TestPerson, friend: TestPerson) {
    const home = await foldOf(person, [friend]);
    const [offered, borrowed] = [await itemIn(person, [home]), await itemIn(friend, [home])];
    await person.call('startPassAlong', { ...on(offered), body: { foldId: home.id } });
    await friend.call('claimItem', on(offered));
    const lending = { world, owner: friend, borrower: person, fold: home, item: borrowed };
    const dates = { startDate: dayIn(world, 1), endDate: dayIn(world, 2) };
    const own = {
      fold: home.id,
      person: friend.id,
      item: offered.id,
      photo: offered.photoPath,
      loan: (await loanAt('returned', lending)).id,
      trip: (await person.call('createTrip', { body: { name: 'Hills', ...dates } })).id,
      alert: (await person.call('listNotifications')).data[0].id,
      device: (await person.call('registerDevice', { body: { token: 'a', platform: 'ios' } })).id,
    };
    return { person, own };
  }
  return [await settle(stranger, removed), await settle(removed, stranger)];
}
