import type { ItemCard } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';

import { availabilityLooks, dueBack } from '../availability';

import { AvailabilityPill } from './AvailabilityPill';

interface ItemTileProps {
  item: ItemCard;
  mine: boolean;
  onPick?: (item: ItemCard) => void;
}

/** Memoised, so that typing a search does not redraw every photo. */
export const ItemTile = memo(function ItemTile({ item, mine, onPick }: ItemTileProps) {
  const navigation = useNavigation();
  const due = dueBack(item);
  const spoken = [item.name, due, availabilityLooks[item.availability].label, mine && 'Yours'];

  return (
    <Card
      padded={false}
      // Reversed, so that the words stand in the order in which they are spoken.
      className="grow flex-col-reverse"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => (onPick ? onPick(item) : navigation.navigate('Item', { id: item.id }))}>
      <View className="grow gap-0.5 px-3 pb-3 pt-2.5">
        <Text variant="strong" numberOfLines={2}>
          {item.name}
        </Text>
        {due && <Text variant="caption">{due}</Text>}
      </View>
      <View>
        <Photo path={item.photoPath} size="thumb" className="aspect-square w-full" />
        <View className="absolute bottom-2 left-2 right-2 flex-row">
          {/* The rim sets the pill off from a photo of its own colour. */}
          <View className="shrink rounded-[14px] bg-card p-0.5">
            <AvailabilityPill item={item} />
          </View>
        </View>
        {mine && (
          <View className="absolute right-2 top-2 rounded-xl bg-scrim/60 px-2.5 py-1">
            {/* A fixed size, or large text would run into the pill below. */}
            <Text
              variant="tag"
              color="onPrimary"
              allowFontScaling={false}
              className="web:text-[12px] web:leading-[16px]">
              Yours
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
});
