import { limits } from '@folds/contract';

import { FormTextField } from '@/components/FormTextField';
import { PhotoField } from '@/features/media/components/PhotoField';

import type { ProfileForm } from '../hooks/useProfileForm';

export function ProfileFields({ profile }: { profile: ProfileForm }) {
  const { control } = profile.form;
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="What the people in your Folds call you."
        maxCharacters={limits.displayName}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PhotoField
        control={control}
        name="avatarPath"
        label="Photo (optional)"
        round
        optional
        progress={profile.progress}
      />
    </>
  );
}
