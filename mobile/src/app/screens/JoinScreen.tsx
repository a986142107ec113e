import { Screen } from '@/components/Screen';

export function JoinScreen() {
  return <Screen title="Join a Fold" />;
}
