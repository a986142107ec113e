import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import { getMe, updateMe } from './profile';

export const account: Feature = {
  routes({ handle }) {
    handle(api.getMe, getMe);
    handle(api.updateMe, (caller, { body }) => updateMe(caller, body));
  },
};
