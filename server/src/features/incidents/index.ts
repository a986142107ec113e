import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import { getIncident } from './detail';
import { closeAgreedIncidents } from './jobs';
import { openIncident } from './open';
import { accept, close, comment, propose } from './steps';

export const incidents: Feature = {
  routes({ handle }) {
    handle(api.openIncident, (caller, { params, body }) => openIncident(caller, params.id, body));
    handle(api.getIncident, (caller, { params }) => getIncident(caller, params.id));
    handle(api.commentOnIncident, (caller, { params, body }) =>
      comment(caller, params.id, body.body)
    );
    handle(api.proposeResolution, (caller, { params, body }) =>
      propose(caller, params.id, body.proposal)
    );
    handle(api.acceptResolution, (caller, { params, body }) =>
      accept(caller, params.id, body.proposalVersion)
    );
    handle(api.closeIncident, (caller, { params }) => close(caller, params.id));
  },
  jobs: [closeAgreedIncidents],
};
