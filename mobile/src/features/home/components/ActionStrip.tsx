import type { NeededAction } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { gutter } from '@/theme/tokens';

import { describeAction, placeOf } from '../neededActions';

function ActionCard({ action, className }: { action: NeededAction; className?: string }) {
  const navigation = useNavigation();
  const { pill, sentence } = describeAction(action);
  const { screen, id } = placeOf(action);
  return (
    <Card padded={false} className={className} onPress={() => navigation.navigate(screen, { id })}>
      <View className="grow flex-row items-center gap-3 p-3">
        <Photo path={action.photoPath} size="thumb" className="h-20 w-20 rounded-control" />
        <View className="flex-1 gap-1">
          <Pill {...pill} />
          <Text variant="strong" numberOfLines={1}>
            {action.itemName}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {sentence}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="edge" />
      </View>
    </Card>
  );
}

/** All that waits for me. Several cards scroll sideways, with the next one peeping in. */
export function ActionStrip({ actions }: { actions: NeededAction[] }) {
  // Never so wide that nothing shows of the next card.
  const cardWidth = Math.min(304, useWindowDimensions().width - 3 * gutter);
  const [first, second] = actions;
  if (!first) return null;
  return (
    <Section title={second ? `Action needed (${actions.length})` : 'Action needed'}>
      {second ? (
        <FlatList
          horizontal
          data={actions}
          keyExtractor={(action) => action.kind + placeOf(action).id}
          renderItem={({ item }) => (
            <View style={{ width: cardWidth }}>
              <ActionCard action={item} className="grow" />
            </View>
          )}
          // The strip runs to the screen's edges, and leaves room for the cards' shadows.
          style={{ margin: -gutter, flexGrow: 0 }}
          contentContainerStyle={{ padding: gutter, gap: 12 }}
        />
      ) : (
        <ActionCard action={first} />
      )}
    </Section>
  );
}
