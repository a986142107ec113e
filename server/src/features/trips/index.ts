import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import { putTripItem, removeTripItem } from './checklist';
import { getTrip, listTrips } from './detail';
import { createTrip, deleteTrip, updateTrip } from './trips';

export const trips: Feature = {
  routes({ handle }) {
    handle(api.listTrips, (caller, { query }) => listTrips(caller, query));
    handle(api.createTrip, (caller, { body }) => createTrip(caller, body));
    handle(api.getTrip, (caller, { params }) => getTrip(caller, params.id));
    handle(api.updateTrip, (caller, { params, body }) => updateTrip(caller, params.id, body));
    handle(api.deleteTrip, (caller, { params }) => deleteTrip(caller, params.id));
    handle(api.putTripItem, (caller, { params, body }) =>
      putTripItem(caller, params.id, params.loanId, body.packed)
    );
    handle(api.removeTripItem, (caller, { params }) =>
      removeTripItem(caller, params.id, params.loanId)
    );
  },
};
