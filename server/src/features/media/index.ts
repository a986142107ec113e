import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import { acceptUploads } from './receive';
import { sweepPhotos } from './sweep';
import { sendPhoto, uploadPhoto } from './transfer';
import { createWaitingRoom } from './waiting-room';

export const media: Feature = {
  async routes({ app, handleInSteps }, { files }) {
    // In a scope of its own, so that no other route takes multipart bodies or pays for their hooks.
    await app.register(async (scope) => {
      await acceptUploads(scope);
      const room = createWaitingRoom();
      handleInSteps(api.uploadPhoto, (steps) => uploadPhoto(steps, files, room), scope);
    });
    handleInSteps(api.getPhoto, (steps, { params, query }) =>
      sendPhoto(steps, files, params.id, query.size)
    );
  },
  jobs: [sweepPhotos],
};
