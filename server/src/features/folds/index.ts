import { normalizeIP } from '@fastify/rate-limit';

import { api } from '@folds/contract';

import { sliceToPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { asApiError } from '../../platform/http/error-handler';

import { previewDeparture } from './departure';
import { createFold, deleteFold, getFold, listFolds, updateFold } from './folds';
import { createInvite, getInvite, joinFold, revokeInvite } from './invites';
import { handOver, listMembers, removeMember } from './members';

const isBadCode = (error: unknown) => asApiError(error)?.code.startsWith('invite_') ?? false;

export const folds: Feature = {
  routes({ handle, handleInSteps }, { throttle }) {
    handle(api.listFolds, async (caller, { query }) => sliceToPage(await listFolds(caller), query));
    handle(api.createFold, (caller, { body }) => createFold(caller, body));
    handle(api.getFold, (caller, { params }) => getFold(caller, params.id));
    handle(api.updateFold, (caller, { params, body }) => updateFold(caller, params.id, body));
    handle(api.deleteFold, (caller, { params }) => deleteFold(caller, params.id));

    handle(api.listMembers, async (caller, { params, query }) =>
      sliceToPage(await listMembers(caller, params.id), query)
    );
    handle(api.leaveFold, (caller, { params }) => removeMember(caller, params.id, caller.userId));
    handle(api.removeMember, (caller, { params }) =>
      removeMember(caller, params.id, params.userId)
    );
    handle(api.handOverFold, (caller, { params, body }) =>
      handOver(caller, params.id, body.userId)
    );
    handle(api.previewDeparture, (caller, { params }) =>
      previewDeparture(caller, params.id, params.userId)
    );

    handle(api.getInvite, (caller, { params }) => getInvite(caller, params.id));
    handle(api.createInvite, (caller, { params }) => createInvite(caller, params.id));
    handle(api.revokeInvite, (caller, { params }) => revokeInvite(caller, params.id));
    handleInSteps(api.joinFold, ({ request, change }, { body }) =>
      throttle(
        // A whole street may share one address, so its allowance is the larger.
        {
          [`join:user:${request.signedIn.userId}`]: 10,
          [`join:address:${normalizeIP(request.ip)}`]: 100,
        },
        () => change((caller) => joinFold(caller, body.code)),
        isBadCode
      )
    );
  },
};
