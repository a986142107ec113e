import { Screen } from '@/components/Screen';

export function ItemsScreen() {
  return <Screen title="Items" />;
}
