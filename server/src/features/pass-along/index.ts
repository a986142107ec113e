import { api } from '@folds/contract';

import { sliceToPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';

import { claimItem, listClaims, withdrawClaim } from './claims';
import { chooseClaimant, confirmHandoff } from './handoff';
import { endOffer, startOffer } from './offer';

export const passAlong: Feature = {
  routes({ handle }) {
    handle(api.startPassAlong, (caller, { params, body }) =>
      startOffer(caller, params.id, body.foldId)
    );
    handle(api.endPassAlong, (caller, { params }) => endOffer(caller, params.id));
    handle(api.listClaims, async (caller, { params, query }) =>
      sliceToPage(await listClaims(caller, params.id), query)
    );
    handle(api.claimItem, (caller, { params }) => claimItem(caller, params.id));
    handle(api.withdrawClaim, (caller, { params }) => withdrawClaim(caller, params.id));
    handle(api.chooseClaimant, (caller, { params, body }) =>
      chooseClaimant(caller, params.id, body.claimantId)
    );
    handle(api.confirmPassAlong, (caller, { params, body }) =>
      confirmHandoff(caller, params.id, body.foldIds)
    );
  },
};
