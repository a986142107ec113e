import type { Me } from '@folds/contract';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { signOut } from '@/services/session';

import { useProfileForm } from '../hooks/useProfileForm';

import { ProfileFields } from './ProfileFields';

export function ProfileSetup({ me }: { me: Me }) {
  const profile = useProfileForm(me);
  return (
    <Screen
      title="Set up your profile"
      back={false}
      footer={
        <Button label="Continue" changes loading={profile.saving} onPress={() => profile.save()} />
      }>
      <Text color="muted">
        Only people who share a Fold or a loan with you will see your name and photo.
      </Text>
      <ProfileFields profile={profile} />
      <Button label="Sign out" variant="quiet" className="mt-auto" onPress={signOut} />
    </Screen>
  );
}
