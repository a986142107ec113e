import { Screen } from '@/components/Screen';

export function FoldScreen() {
  return <Screen title="Fold" />;
}
