import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { limits } from '@folds/contract';

import { crowd, foldOf, itemIn, on, onMember } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import type { TestPerson } from '../../../test/world';
import { HOUR } from '../../platform/clock';

const world = await startWorld();
const people = await crowd(world, 4);
/** They only fill seats, so that the four who act can meet the cap. */
const extras = await crowd(world, limits.foldMembers - 2);

const itemOf = new Map<TestPerson, { id: string }>();
for (const person of people) {
  const own = await foldOf(person);
  itemOf.set(person, await itemIn(person, [own]));
  await person.call('deleteFold', on(own));
}

/** A Fold as it ought to stand. Members are longest-standing first, and a deleted Fold has none. */
interface Model {
  id: string;
  admin: TestPerson;
  members: TestPerson[];
  sharing: Set<TestPerson>;
  code: string;
  codeIsLive: boolean;
}

async function found(admin: TestPerson, others: TestPerson[] = []): Promise<Model> {
  const { id } = await foldOf(admin, others);
  const { code } = (await admin.call('getInvite', on({ id })))!;
  return { id, admin, members: [admin, ...others], sharing: new Set(), code, codeIsLive: true };
}

function seeOut(fold: Model, person: TestPerson) {
  fold.members = fold.members.filter((member) => member !== person);
  fold.sharing.delete(person);
  if (person === fold.admin) Object.assign(fold, { admin: fold.members[0], codeIsLive: false });
}

type Step = (fold: Model, actor: TestPerson, target: TestPerson) => Promise<void>;

/** Makes a call, checks that it was allowed just when it should be, and says whether it was. */
async function tries(actor: TestPerson, name, request, allowed: boolean) {
  const { status, body } = await actor.attempt(name, request);
  expect(status < 400, `${name} answered ${status}`).toBe(allowed);
  expect(status).toBeLessThan(500);
  return allowed && (body ?? true);
}

const steps = {
  async join(fold, actor) {
    const isIn = fold.members.includes(actor);
    const allowed = fold.codeIsLive && (isIn || fold.members.length < limits.foldMembers);
    const joined = await tries(actor, 'joinFold', { body: { code: fold.code } }, allowed);
    if (joined && !isIn) fold.members.push(actor);
  },
  async invite(fold, actor) {
    const invite = await tries(actor, 'createInvite', on(fold), actor === fold.admin);
    if (invite) Object.assign(fold, { code: invite.code, codeIsLive: true });
  },
  async share(fold, actor) {
    const request = { ...on(fold), body: { itemIds: [itemOf.get(actor)!.id] } };
    if (await tries(actor, 'shareItems', request, fold.members.includes(actor)))
      fold.sharing.add(actor);
  },
  async leave(fold, actor) {
    if (await tries(actor, 'leaveFold', on(fold), fold.members.includes(actor)))
      seeOut(fold, actor);
  },
  async remove(fold, actor, target) {
    const allowed = fold.members.includes(target) && [fold.admin, target].includes(actor);
    if (!(await tries(actor, 'removeMember', onMember(fold, target), allowed))) return;
    if (target !== actor) fold.codeIsLive = false;
    seeOut(fold, target);
  },
  async handOver(fold, actor, target) {
    const request = { ...on(fold), body: { userId: target.id } };
    const allowed = actor === fold.admin && fold.members.includes(target);
    if ((await tries(actor, 'handOverFold', request, allowed)) && target !== actor) {
      Object.assign(fold, { admin: target, codeIsLive: false });
    }
  },
  async delete(fold, actor) {
    if (!(await tries(actor, 'deleteFold', on(fold), actor === fold.admin))) return;
    for (const member of fold.members) seeOut(fold, member);
  },
} satisfies Record<string, Step>;

async function expectStored({ id, admin, members, sharing }: Model) {
  const { db } = world;
  const [folds, memberships, shared, seen] = await Promise.all([
    db.selectFrom('folds').select('adminId').where('id', '=', id).execute(),
    db.selectFrom('memberships').select('userId').where('foldId', '=', id).orderBy('seq').execute(),
    db.selectFrom('itemVisibility').select('ownerId').where('foldId', '=', id).execute(),
    db
      .selectFrom('items')
      .select('ownerId')
      .where(sql<boolean>`${id} = any (fold_ids)`)
      .execute(),
  ]);
  const memberIds = memberships.map(({ userId }) => userId);
  expect(memberIds).toEqual(members.map((member) => member.id));
  expect(memberIds.length).toBeLessThanOrEqual(limits.foldMembers);
  expect(folds).toEqual(admin ? [{ adminId: admin.id }] : []);
  if (admin) expect(memberIds).toContain(admin.id);

  const sharerIds = [...sharing].map((person) => person.id).sort();
  for (const rows of [shared, seen])
    expect(rows.map((row) => row.ownerId).sort()).toEqual(sharerIds);
  expect(memberIds).toEqual(expect.arrayContaining(sharerIds));
}

const often = ['join', 'join', 'join', 'join', 'invite', 'invite', 'share', 'share'] as const;
const seat = fc.nat(people.length - 1);
const move = fc.record({
  step: fc.constantFrom(...often, 'create', 'leave', 'remove', 'remove', 'handOver', 'delete'),
  fold: fc.nat(),
  actor: seat,
  target: seat,
  // Chance alone would seldom pick the admin, and most steps would be refused.
  asAdmin: fc.boolean(),
});

test.each([
  { start: 'a new Fold', others: [], numRuns: 12 },
  { start: 'a nearly full Fold', others: extras, numRuns: 3 },
])(
  'from $start, any moves keep one admin, the cap, and sharing to members',
  async ({ others, numRuns }) => {
    const holds = fc.asyncProperty(
      fc.array(move, { minLength: 30, maxLength: 40 }),
      async (moves) => {
        const folds = [await found(people[0], others)];
        try {
          for (const { step, asAdmin, ...picked } of moves) {
            const fold = folds[picked.fold % folds.length];
            const isAdminsTurn = asAdmin && step !== 'join' && people.includes(fold.admin);
            const actor = isAdminsTurn ? fold.admin : people[picked.actor];
            if (step === 'create') folds.push(await found(actor));
            else await steps[step](fold, actor, people[picked.target]);
            await expectStored(step === 'create' ? folds.at(-1)! : fold);
          }
          for (const fold of folds) await expectStored(fold);
        } finally {
          for (const fold of folds) await fold.admin?.attempt('deleteFold', on(fold));
          // Wrong codes are forgiven, so that one run cannot throttle the next.
          world.clock.advance(HOUR);
        }
      }
    );
    await fc.assert(holds, { seed: 20270106, numRuns });
  }
);
