import type { ItemCard } from '@folds/contract';

import { Pill } from '@/components/Pill';

import { availabilityLooks } from '../availability';

export function AvailabilityPill({ item }: { item: Pick<ItemCard, 'availability'> }) {
  return <Pill {...availabilityLooks[item.availability]} />;
}
