import { z } from 'zod';

import { id, person, photoPath } from './common';
import { endpoint } from './endpoint';
import { fold } from './folds';

/** Something that waits for the caller. */
const neededAction = z.object({
  kind: z.enum([
    'overdue',
    'request',
    'handoff',
    'return',
    'extension',
    'wanted_back',
    'incident',
    'pass_choose',
    'pass_handoff',
    'pass_receive',
  ]),
  role: z.enum(['owner', 'borrower']).describe("The caller's. A claimant reads as a borrower."),
  loanId: id.nullable(),
  incidentId: id.nullable(),
  itemId: id.nullable(),
  itemName: z.string(),
  photoPath: photoPath.nullable(),
  person: person.nullable().describe('The other party, once there is just one.'),
});
export type NeededAction = z.infer<typeof neededAction>;

const home = z.object({
  folds: z.array(fold),
  actionNeeded: z.array(neededAction),
  counts: z.object({
    lentOut: z.int().describe('My items that are out.'),
    borrowed: z.int().describe("Others' items that I have."),
    waiting: z.int().describe('My loans, in either role, that are requested or accepted.'),
    waitingToLend: z.int().describe('Those of them in which I am the owner.'),
    unread: z.int().describe('Unread notifications, counted up to 100.'),
  }),
});
export type Home = z.infer<typeof home>;

export const homeApi = {
  getHome: endpoint({
    method: 'GET',
    path: '/home',
    summary: 'My Folds, what waits for me, and my counts',
    response: home,
  }),
};
