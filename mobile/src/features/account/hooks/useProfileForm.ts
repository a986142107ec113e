import { api, profileInput, type Me } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { usePhotoUpload } from '@/features/media/hooks/usePhotoUpload';
import { photoDraft } from '@/features/media/picking';
import { useChange } from '@/hooks/useChange';

const profileForm = profileInput
  .pick({ displayName: true })
  .extend({ avatarPath: photoDraft.nullable() });

export function useProfileForm({ displayName, avatarPath }: Me) {
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: { displayName: displayName ?? '', avatarPath },
  });
  const photos = usePhotoUpload();
  const update = useChange(api.updateMe, { updates: api.getMe, form });

  return {
    form,
    progress: photos.progress,
    saving: photos.isPending || update.isPending,
    save: (onSuccess?: () => void) =>
      form.handleSubmit((values) =>
        photos.submit(values, (body) => update.mutate({ body }, { onSuccess }))
      )(),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
