import { photoPath } from '@folds/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { failure } from '@/services/errors';
import { useConnection } from '@/stores/connection';
import { showToast } from '@/stores/toasts';

import { uploadPhoto } from '../uploadPhoto';

/** The fields in which the API takes photos. */
interface PhotoFields {
  photoPath?: string;
  avatarPath?: string | null;
  photoPaths?: string[];
}

/**
 * Uploads a form's new photos, then hands on its values with their stored paths in place:
 * `photos.submit(values, (body) => save.mutate({ body }))`. If one fails, a toast says so and
 * nothing is handed on.
 */
export function usePhotoUpload() {
  // Saving again after a failure sends no photo twice, and so repeats exactly the same change.
  const [paths] = useState(() => new Map<string, string>());
  const [progress, setProgress] = useState<number>();

  const { mutate, isPending } = useMutation({
    async mutationFn(drafts: string[]) {
      if (!useConnection.getState().online) throw failure('offline');
      const waiting = drafts.filter((uri) => !paths.has(uri) && !photoPath.safeParse(uri).success);
      for (const [index, uri] of waiting.entries()) {
        const report = (done: number) => setProgress((index + done) / waiting.length);
        report(0);
        paths.set(uri, await uploadPhoto(uri, report));
      }
    },
    onError({ transient, message }) {
      showToast({
        message: transient ? `The photo didn’t upload. ${message}` : message,
        tone: 'danger',
      });
    },
    onSettled: () => setProgress(undefined),
  });

  function submit<Values extends PhotoFields>(values: Values, save: (values: Values) => void) {
    const { photoPath: photo, avatarPath: avatar, photoPaths: photos } = values;
    const stored = (draft: string) => paths.get(draft) ?? draft;
    const drafts = [photo, avatar, ...(photos ?? [])].flatMap((draft) => draft || []);
    mutate(drafts, {
      onSuccess: () =>
        save({
          ...values,
          ...(photo && { photoPath: stored(photo) }),
          ...(avatar && { avatarPath: stored(avatar) }),
          ...(photos && { photoPaths: photos.map(stored) }),
        }),
    });
  }

  /** `progress` runs from 0 to 1 while photos go up. */
  return { submit, isPending, progress };
}
