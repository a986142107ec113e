import { Screen } from '@/components/Screen';

export function FoldSettingsScreen() {
  return <Screen title="Fold settings" />;
}
