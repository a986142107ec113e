import { Screen } from '@/components/Screen';

export function EditItemScreen() {
  return <Screen title="Edit item" />;
}
