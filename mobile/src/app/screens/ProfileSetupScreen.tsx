import { ProfileSetup } from '@/features/account/components/ProfileSetup';
import { useMe } from '@/hooks/useMe';

export function ProfileSetupScreen() {
  const { data: me } = useMe();
  return me ? <ProfileSetup me={me} /> : null;
}
