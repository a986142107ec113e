import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import { deleteAccount } from './deletion';
import { getMe, updateMe } from './profile';

export const account: Feature = {
  routes({ handle, handleInSteps }, { sweepPhotos }) {
    handle(api.getMe, getMe);
    handle(api.updateMe, (caller, { body }) => updateMe(caller, body));
    handleInSteps(api.deleteMe, async ({ change }) => {
      await change(deleteAccount);
      await sweepPhotos();
    });
  },
};
