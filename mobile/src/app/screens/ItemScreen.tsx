import { Screen } from '@/components/Screen';

export function ItemScreen() {
  return <Screen title="Item" />;
}
