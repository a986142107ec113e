import { Settings } from '@/features/account/components/Settings';
import { useMe } from '@/hooks/useMe';

export function SettingsScreen() {
  const { data: me } = useMe();
  return me ? <Settings me={me} /> : null;
}
