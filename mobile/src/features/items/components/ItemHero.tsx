import type { ItemCard } from '@folds/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

import { dueBack } from '../availability';

import { AvailabilityPill } from './AvailabilityPill';

/** The top of the Item screen. It needs only what the grid already has, and so never waits. */
export function ItemHero({ item, holder }: { item: ItemCard; holder?: string }) {
  const [enlarged, setEnlarged] = useState(false);
  const whereabouts =
    item.availability === 'unavailable'
      ? 'It can’t be borrowed for now'
      : [holder, dueBack(item)].filter(Boolean).join(' · ');

  return (
    <View className="gap-3">
      <Tappable
        aria-label="See the whole photo"
        onPress={() => setEnlarged(true)}
        className="rounded-card">
        <Photo
          path={item.photoPath}
          size="full"
          thumbFirst
          className="aspect-[4/3] w-full rounded-card"
        />
        <View className="absolute bottom-2 right-2 rounded-full bg-scrim/60 p-2">
          <Icon name="expand-outline" size={16} color="onPrimary" />
        </View>
      </Tappable>
      <View className="gap-2">
        <Text variant="display" level={2}>
          {item.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <AvailabilityPill item={item} />
          {whereabouts ? (
            <Text variant="detail" className="shrink">
              {whereabouts}
            </Text>
          ) : null}
        </View>
      </View>
      <Sheet title={item.name} open={enlarged} onClose={() => setEnlarged(false)}>
        <Photo
          path={item.photoPath}
          size="full"
          fit="contain"
          label={`Photo of ${item.name}`}
          className="aspect-[3/4] w-full rounded-card"
        />
      </Sheet>
    </View>
  );
}
