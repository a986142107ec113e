import { Screen } from '@/components/Screen';

export function TripAddScreen() {
  return <Screen title="Add to trip" />;
}
