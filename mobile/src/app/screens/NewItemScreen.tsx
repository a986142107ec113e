import { Screen } from '@/components/Screen';

export function NewItemScreen() {
  return <Screen title="Add an item" />;
}
