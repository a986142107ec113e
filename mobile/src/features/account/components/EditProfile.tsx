import type { Me } from '@folds/contract';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { useProfileForm } from '../hooks/useProfileForm';

import { ProfileFields } from './ProfileFields';

export function EditProfile({ me, onSaved }: { me: Me; onSaved: () => void }) {
  const profile = useProfileForm(me);
  const leave = useLeaveGuard(profile.form.formState.isDirty);
  const save = () => profile.save(() => leave(onSaved));
  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" changes loading={profile.saving} onPress={save} />}>
      <ProfileFields profile={profile} />
    </Screen>
  );
}
