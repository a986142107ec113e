import type { FoldKind } from '@folds/contract';

import { DAY } from '../src/platform/clock';

import { uploadPhoto } from './photos';
import { on } from './remote';
import type { TestPerson, World } from './world';

export { on };

export const onMember = (fold: { id: string }, person: { id: string }) => ({
  params: { id: fold.id, userId: person.id },
});

export const crowd = (world: World, size: number) =>
  Promise.all(Array.from({ length: size }, (_, n) => world.person(`Person ${n + 1}`)));

/** A Fold's members as "Ada admin", longest-standing first. */
export async function rolesIn(viewer: TestPerson, fold: { id: string }) {
  const { data } = await viewer.call('listMembers', on(fold));
  return data.map(({ displayName, role }) => `${displayName} ${role}`);
}

/** The UTC date that is `days` from the world's today. */
export const dayIn = (world: World, days: number) =>
  new Date(world.clock.now().getTime() + days * DAY).toISOString().slice(0, 10);

export async function admit(admin: TestPerson, fold: { id: string }, ...people: TestPerson[]) {
  const { code } = await admin.call('createInvite', on(fold));
  for (const person of people) await person.call('joinFold', { body: { code } });
}

export async function foldOf(
  admin: TestPerson,
  members: TestPerson[] = [],
  { name = 'Maple Street', kind = 'neighbors' as FoldKind } = {}
) {
  const fold = await admin.call('createFold', { body: { name, kind } });
  await admit(admin, fold, ...members);
  return fold;
}

export async function itemIn(owner: TestPerson, folds: { id: string }[], name = 'Drill') {
  const photoPath = await uploadPhoto(owner);
  return owner.call('createItem', {
    body: { name, photoPath, foldIds: folds.map(({ id }) => id) },
  });
}

/** Ada owns a drill in a Fold that Ben is in too. */
export async function street(world: World) {
  const owner = await world.person('Ada');
  const borrower = await world.person('Ben');
  const fold = await foldOf(owner, [borrower]);
  const item = await itemIn(owner, [fold]);
  return { world, owner, borrower, fold, item };
}

type Street = Awaited<ReturnType<typeof street>>;

const path = ['requested', 'accepted', 'handed_off', 'returning', 'returned'] as const;

/** A loan walked along its usual path as far as `state`, as its borrower then sees it. */
export async function loanAt(
  state: (typeof path)[number],
  { world, owner, borrower, fold, item }: Street,
  { fromDate = dayIn(world, 0), untilDate = dayIn(world, 3) } = {}
) {
  const body = { itemId: item.id, foldId: fold.id, fromDate, untilDate };
  const loan = await borrower.call('requestLoan', { body });
  const reaches = (step: typeof state) => path.indexOf(state) >= path.indexOf(step);
  if (reaches('accepted')) await owner.call('acceptLoan', on(loan));
  if (reaches('handed_off')) {
    await owner.call('confirmHandoff', on(loan));
    await borrower.call('confirmHandoff', on(loan));
  }
  if (reaches('returning')) await borrower.call('startReturn', on(loan));
  if (reaches('returned')) await owner.call('confirmReturn', on(loan));
  return borrower.call('getLoan', on(loan));
}

/** The kinds in someone's inbox, oldest first. */
export async function alertKinds(person: TestPerson) {
  const { data } = await person.call('listNotifications', { query: { limit: 100 } });
  return data.map(({ kind }) => kind).reverse();
}
