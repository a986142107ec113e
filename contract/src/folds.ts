import { z } from 'zod';

import { byId, id, page, pageQuery, person, photoPath, timestamp } from './common';
import { endpoint } from './endpoint';
import { inviteCode } from './invite-code';
import { limits } from './limits';
import { name } from './text';

export const foldKind = z.enum(
  ['household', 'neighbors', 'friends', 'family', 'other'],
  'Pick a kind.'
);
export type FoldKind = z.infer<typeof foldKind>;

const role = z.enum(['admin', 'member']);

export const fold = z.object({
  id,
  name: z.string(),
  kind: foldKind,
  adminId: id,
  createdAt: timestamp,
  role: role.describe("The caller's."),
  memberCount: z.int(),
  itemCount: z.int(),
});
export type Fold = z.infer<typeof fold>;

export const foldInput = z.object({
  name: name(limits.foldName, 'Give the Fold a name.'),
  kind: foldKind,
});

export const member = z.object({
  userId: id,
  displayName: z.string(),
  avatarPath: photoPath.nullable(),
  role,
  joinedAt: timestamp,
});
export type Member = z.infer<typeof member>;

export const invite = z.object({ code: z.string(), expiresAt: timestamp });
export type Invite = z.infer<typeof invite>;

/** What a member's going would do. It counts only what the caller may already see. */
export const departure = z.object({
  sharedItems: z.int().describe("The member's items that stop being shared here."),
  strandedItems: z.int().describe('Those of the caller that are left in no Fold.'),
  cancelledRequests: z.int().describe("The caller's pending requests, made or received, that end."),
  activeLoans: z.int().describe("The caller's loans that carry on."),
  successor: person.nullable().describe('Who would become admin.'),
});
export type Departure = z.infer<typeof departure>;

const byMember = z.object({ id, userId: id });

export const foldsApi = {
  listFolds: endpoint({
    method: 'GET',
    path: '/folds',
    summary: 'My Folds, in the order that I joined them',
    query: pageQuery,
    response: page(fold),
  }),
  createFold: endpoint({
    method: 'POST',
    path: '/folds',
    summary: 'Create a Fold and become its admin',
    body: foldInput,
    response: fold,
    creates: true,
  }),
  getFold: endpoint({
    method: 'GET',
    path: '/folds/:id',
    summary: 'One of my Folds',
    params: byId,
    response: fold,
  }),
  updateFold: endpoint({
    method: 'PATCH',
    path: '/folds/:id',
    summary: 'Rename a Fold or change its kind (admin)',
    params: byId,
    body: foldInput.partial(),
    response: fold,
  }),
  deleteFold: endpoint({
    method: 'DELETE',
    path: '/folds/:id',
    summary: 'Delete a Fold (admin). Items and loans survive it',
    params: byId,
  }),
  leaveFold: endpoint({
    method: 'POST',
    path: '/folds/:id/leave',
    summary: 'Leave a Fold. The last member to leave deletes it',
    params: byId,
  }),
  handOverFold: endpoint({
    method: 'POST',
    path: '/folds/:id/admin',
    summary: 'Hand the admin role to another member (admin)',
    params: byId,
    body: z.object({ userId: id }),
    response: fold,
  }),
  listMembers: endpoint({
    method: 'GET',
    path: '/folds/:id/members',
    summary: 'The members, longest-standing first',
    params: byId,
    query: pageQuery,
    response: page(member),
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/folds/:id/members/:userId',
    summary: 'Remove a member (admin)',
    params: byMember,
  }),
  previewDeparture: endpoint({
    method: 'GET',
    path: '/folds/:id/members/:userId/departure',
    summary: "What would follow from a member's leaving or removal",
    params: byMember,
    response: departure,
  }),
  getInvite: endpoint({
    method: 'GET',
    path: '/folds/:id/invite',
    summary: 'The live invite code, or null (admin)',
    params: byId,
    response: invite.nullable(),
  }),
  createInvite: endpoint({
    method: 'POST',
    path: '/folds/:id/invite',
    summary: 'Make an invite code, replacing the live one (admin)',
    params: byId,
    response: invite,
    creates: true,
  }),
  revokeInvite: endpoint({
    method: 'DELETE',
    path: '/folds/:id/invite',
    summary: 'Revoke the live invite code (admin)',
    params: byId,
  }),
  joinFold: endpoint({
    method: 'POST',
    path: '/folds/join',
    summary: 'Join with a code, or with a whole message that holds one',
    body: z.object({ code: inviteCode }),
    response: fold,
  }),
};
