import { z } from 'zod';

import { byId, id, person, photoPath, timestamp } from './common';
import { endpoint } from './endpoint';
import { limits } from './limits';
import { requiredText } from './text';

export const incidentType = z.enum(['lost', 'damaged'], 'Say whether it is lost or damaged.');
export type IncidentType = z.infer<typeof incidentType>;

export const resolution = z.enum(
  ['repair', 'replace', 'compensate', 'forgive', 'other'],
  'Propose a resolution.'
);
export type Resolution = z.infer<typeof resolution>;

export const incident = z.object({
  id,
  loanId: id,
  openedBy: id,
  type: incidentType,
  description: z.string(),
  photoPaths: z.array(photoPath),
  state: z.enum(['open', 'agreed', 'closed']),
  proposal: resolution,
  proposedBy: id,
  proposalVersion: z.int(),
  ownerAccepted: z.boolean(),
  borrowerAccepted: z.boolean(),
  closesAt: timestamp.nullable().describe('When an agreed incident closes by itself.'),
  memberLeft: z.boolean().describe('A party deleted their account before it was resolved.'),
  createdAt: timestamp,
  itemName: z.string(),
  owner: person,
  borrower: person,
  role: z.enum(['owner', 'borrower']).describe("The caller's."),
  comments: z.array(
    z.object({ id, incidentId: id, authorId: id, author: person, body: z.string(), at: timestamp })
  ),
  actions: z.array(z.enum(['comments', 'propose', 'accept', 'close'])),
});
export type Incident = z.infer<typeof incident>;

export const incidentInput = z.object({
  type: incidentType,
  description: requiredText(limits.incidentText, 'Say what happened.'),
  photoPaths: z
    .array(photoPath)
    .max(limits.incidentPhotos, `Add at most ${limits.incidentPhotos} photos.`)
    .default([]),
  proposal: resolution,
});

export const commentInput = z.object({
  body: requiredText(limits.incidentText, 'Write a comment.'),
});

export const incidentsApi = {
  openIncident: endpoint({
    method: 'POST',
    path: '/loans/:id/incidents',
    summary: 'Report that the item is lost or damaged',
    params: byId,
    body: incidentInput,
    response: incident,
    creates: true,
  }),
  getIncident: endpoint({
    method: 'GET',
    path: '/incidents/:id',
    summary: 'An incident on one of my loans',
    params: byId,
    response: incident,
  }),
  commentOnIncident: endpoint({
    method: 'POST',
    path: '/incidents/:id/comments',
    summary: 'Add a comment',
    params: byId,
    body: commentInput,
    response: incident,
    creates: true,
  }),
  proposeResolution: endpoint({
    method: 'POST',
    path: '/incidents/:id/propose',
    summary: 'Propose a resolution, which resets both accepts',
    params: byId,
    body: z.object({ proposal: resolution }),
    response: incident,
  }),
  acceptResolution: endpoint({
    method: 'POST',
    path: '/incidents/:id/accept',
    summary: 'Accept the proposal that I saw',
    params: byId,
    body: z.object({ proposalVersion: z.int32() }),
    response: incident,
  }),
  closeIncident: endpoint({
    method: 'POST',
    path: '/incidents/:id/close',
    summary: 'Close an agreed incident now',
    params: byId,
    response: incident,
  }),
};
