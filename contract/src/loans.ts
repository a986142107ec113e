import { z } from 'zod';

import { byId, calendarDate, id, page, pageQuery, person, photoPath, timestamp } from './common';
import { endpoint } from './endpoint';
import { limits } from './limits';
import { text } from './text';

export const loanState = z.enum([
  'requested',
  'accepted',
  'declined',
  'cancelled',
  'handed_off',
  'returning',
  'returned',
]);
export type LoanState = z.infer<typeof loanState>;

/** Each is the last part of its route, so `incidents` means that one can be opened. */
export const loanAction = z.enum([
  'accept',
  'decline',
  'cancel',
  'confirm-handoff',
  'start-return',
  'confirm-return',
  'ask-extension',
  'accept-extension',
  'decline-extension',
  'ask-back',
  'close',
  'incidents',
]);
export type LoanAction = z.infer<typeof loanAction>;

export const loanEventKind = z.enum([
  'requested',
  'accepted',
  'declined',
  'cancelled',
  // The next two cancel a request with no actor: its dates passed, or the item left the asker's sight.
  'expired',
  'out_of_sight',
  // The first party to confirm makes `handoff_confirmed`, and the second `handed_off`.
  'handoff_confirmed',
  'handed_off',
  'returning',
  'returned',
  'extension_asked',
  'extension_accepted',
  'extension_declined',
  'asked_back',
  'closed_back',
  'closed_lost',
  'closed_by_host',
]);
export type LoanEventKind = z.infer<typeof loanEventKind>;

const loanEvent = z.object({
  id,
  loanId: id,
  kind: loanEventKind,
  actorId: id.nullable().describe('Null when the server or its host acted.'),
  note: z.string().nullable(),
  untilDate: calendarDate.nullable().describe('The date that an extension is about.'),
  at: timestamp,
});
export type LoanEvent = z.infer<typeof loanEvent>;

export const loanSummary = z.object({
  id,
  itemId: id.nullable().describe('Null once the item is deleted.'),
  ownerId: id,
  borrowerId: id,
  foldId: id,
  fromDate: calendarDate,
  untilDate: calendarDate,
  message: z.string().nullable(),
  state: loanState,
  updatedAt: timestamp,
  itemName: z.string(),
  itemPhotoPath: photoPath.nullable(),
  careNote: z.string().nullable(),
  foldName: z.string().nullable(),
  owner: person,
  borrower: person,
  role: z.enum(['owner', 'borrower']).describe("The caller's."),
  overdue: z.boolean(),
  lost: z.boolean().describe('Its owner closed it as lost.'),
  ownerConfirmed: z.boolean().describe('Of the handoff.'),
  borrowerConfirmed: z.boolean(),
  extensionDate: calendarDate.nullable().describe('A later until-date that awaits an answer.'),
  wantedBack: z.boolean().describe('The owner has asked for it back, and is still waiting.'),
  incident: z
    .object({
      id,
      type: z.enum(['lost', 'damaged']),
      state: z.enum(['open', 'agreed', 'closed']),
      memberLeft: z.boolean(),
    })
    .nullable()
    .describe('The latest one.'),
  actions: z.array(loanAction),
  acceptBlocked: z.string().nullable().describe('Why the owner cannot accept this request yet.'),
  canCloseAsLost: z.boolean(),
});
export type LoanSummary = z.infer<typeof loanSummary>;
export type LoanRole = LoanSummary['role'];

export const loan = loanSummary.extend({
  events: z.array(loanEvent),
  canSeeItem: z
    .boolean()
    .describe('False once it is deleted, or no longer shared with the caller.'),
  canAskAgain: z.boolean().describe('The loan is over, and its borrower may ask for the item.'),
});
export type Loan = z.infer<typeof loan>;

export const loanTab = z.enum(['lending', 'borrowing', 'history']);
export type LoanTab = z.infer<typeof loanTab>;

export const loanInput = z
  .object({
    itemId: id,
    foldId: id,
    fromDate: calendarDate,
    untilDate: calendarDate,
    message: text(limits.loanMessage).nullish(),
  })
  .refine(({ fromDate, untilDate }) => untilDate >= fromDate, {
    path: ['untilDate'],
    error: 'The return date cannot be before the first day.',
  });

export const stepInput = z.object({ note: text(limits.loanMessage).nullish() });
const extensionInput = stepInput.extend({ untilDate: calendarDate });
const closeInput = stepInput.extend({ outcome: z.enum(['back', 'lost']) });

const step = <Body extends z.ZodType>(action: LoanAction, summary: string, body: Body) =>
  endpoint({
    method: 'POST',
    path: `/loans/:id/${action}`,
    summary,
    params: byId,
    body,
    response: loan,
  });

export const loansApi = {
  requestLoan: endpoint({
    method: 'POST',
    path: '/loans',
    summary: 'Ask to borrow an item',
    body: loanInput,
    response: loan,
    creates: true,
  }),
  listLoans: endpoint({
    method: 'GET',
    path: '/loans',
    summary: 'My open loans, overdue first, or my history. Without a tab, both roles are listed',
    query: pageQuery.extend({ tab: loanTab.optional() }),
    response: page(loanSummary),
  }),
  listItemLoans: endpoint({
    method: 'GET',
    path: '/items/:id/loans',
    summary: "An item's loans, newest first (owner)",
    params: byId,
    query: pageQuery,
    response: page(loanSummary),
  }),
  getLoan: endpoint({
    method: 'GET',
    path: '/loans/:id',
    summary: 'One of my loans, with its timeline',
    params: byId,
    response: loan,
  }),
  acceptLoan: step('accept', 'Accept a request (owner)', stepInput),
  declineLoan: step('decline', 'Decline a request (owner)', stepInput),
  cancelLoan: step('cancel', 'Cancel my request, or an accepted loan in either role', stepInput),
  confirmHandoff: step('confirm-handoff', 'Confirm the handoff. Both parties must', stepInput),
  startReturn: step('start-return', 'Say that it is on its way back (borrower)', stepInput),
  confirmReturn: step('confirm-return', 'Confirm that it is back (owner)', stepInput),
  askExtension: step('ask-extension', 'Ask to keep it longer (borrower)', extensionInput),
  acceptExtension: step('accept-extension', 'Agree to the later date (owner)', stepInput),
  declineExtension: step('decline-extension', 'Keep the agreed date (owner)', stepInput),
  askBack: step('ask-back', 'Ask for the item back, once a day (owner)', stepInput),
  closeLoan: step('close', 'Close the loan as back or as lost (owner)', closeInput),
};
