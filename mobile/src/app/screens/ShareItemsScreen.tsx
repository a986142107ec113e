import { Screen } from '@/components/Screen';

export function ShareItemsScreen() {
  return <Screen title="Share items" />;
}
