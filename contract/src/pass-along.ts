import { z } from 'zod';

import { byId, id, page, pageQuery, person, timestamp } from './common';
import { endpoint } from './endpoint';
import { audience, item } from './items';

const claim = z.object({
  itemId: id,
  foldId: id,
  claimantId: id,
  claimant: person,
  chosen: z.boolean(),
  at: timestamp,
});
export type Claim = z.infer<typeof claim>;

export const passAlongApi = {
  startPassAlong: endpoint({
    method: 'POST',
    path: '/items/:id/pass-along',
    summary: 'Offer an item for keeps in one of its Folds (owner). Pending requests are declined',
    params: byId,
    body: z.object({ foldId: id }),
    response: item,
  }),
  endPassAlong: endpoint({
    method: 'DELETE',
    path: '/items/:id/pass-along',
    summary: 'Withdraw the offer (owner)',
    params: byId,
  }),
  listClaims: endpoint({
    method: 'GET',
    path: '/items/:id/claims',
    summary: "Every claim for the owner, and otherwise only the caller's own",
    params: byId,
    query: pageQuery,
    response: page(claim),
  }),
  claimItem: endpoint({
    method: 'POST',
    path: '/items/:id/claims',
    summary: 'Say "I\'d like it"',
    params: byId,
    response: claim,
    creates: true,
  }),
  withdrawClaim: endpoint({
    method: 'DELETE',
    path: '/items/:id/claims',
    summary: 'Withdraw my claim',
    params: byId,
  }),
  chooseClaimant: endpoint({
    method: 'POST',
    path: '/items/:id/pass-along/choose',
    summary: 'Choose who gets it (owner)',
    params: byId,
    body: z.object({ claimantId: id }),
    response: item,
  }),
  confirmPassAlong: endpoint({
    method: 'POST',
    path: '/items/:id/pass-along/confirm-handoff',
    summary: 'The owner confirms, then the chosen claimant with `foldIds`, which moves ownership',
    params: byId,
    body: z.object({ foldIds: audience.optional() }),
    response: item,
  }),
};
