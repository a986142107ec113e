import type { Item } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { countOf } from '@/services/words';

import { isPrivate, requestsFor, seenBy } from '../audience';
import { availabilityLooks, whoHasIt } from '../availability';

export function MyItemRow({ item, onMenu }: { item: Item; onMenu: () => void }) {
  const navigation = useNavigation();
  const { label, tone } = availabilityLooks[item.availability];
  const requests = requestsFor(item).length;

  return (
    <Card padded={false} className="flex-row items-center pr-1">
      <Tappable
        onPress={() => navigation.navigate('Item', { id: item.id })}
        className="flex-1 flex-row items-center gap-3 rounded-card p-3 pr-0 web:-outline-offset-2">
        <Photo path={item.photoPath} size="thumb" className="h-20 w-20 rounded-control" />
        <View className="flex-1 gap-1">
          <Text variant="strong" numberOfLines={2}>
            {item.name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon
              name={isPrivate(item) ? 'lock-closed-outline' : 'eye-outline'}
              size={15}
              color="muted"
            />
            <Text variant="detail" numberOfLines={2} className="shrink">
              {seenBy(item)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5 pt-0.5">
            <Pill label={whoHasIt(item) ?? label} tone={tone} />
            {requests > 0 && <Pill label={countOf(requests, 'request')} tone="brand" />}
          </View>
        </View>
      </Tappable>
      <IconButton icon="ellipsis-horizontal" label={`Options for ${item.name}`} onPress={onMenu} />
    </Card>
  );
}
