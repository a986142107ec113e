import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { signOut } from '@/services/session';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Button label="Sign out" variant="secondary" onPress={signOut} />
    </Screen>
  );
}
