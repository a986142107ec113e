import { View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { useHome } from '@/features/home/hooks/useHome';
import { useMe } from '@/hooks/useMe';
import { signOut } from '@/services/session';

/** Between signing in and learning who did, which decides the first screen. */
export function ProfileLoading() {
  const me = useMe();
  // Home nearly always comes next, so it is read alongside.
  useHome();
  return (
    <View role="main" className="flex-1 justify-center px-4">
      <View>
        <QueryView query={me}>{() => null}</QueryView>
      </View>
      {me.isError && <Button label="Sign out" variant="quiet" onPress={signOut} />}
    </View>
  );
}
