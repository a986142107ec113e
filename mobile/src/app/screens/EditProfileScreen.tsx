import { EditProfile } from '@/features/account/components/EditProfile';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/services/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { data: me } = useMe();
  return me ? <EditProfile me={me} onSaved={() => navigation.goBack()} /> : null;
}
