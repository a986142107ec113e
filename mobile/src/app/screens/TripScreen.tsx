import { Screen } from '@/components/Screen';

export function TripScreen() {
  return <Screen title="Trip" />;
}
