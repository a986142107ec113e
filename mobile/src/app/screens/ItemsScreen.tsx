import { Screen } from '@/components/Screen';
import { MyItems } from '@/features/items/components/MyItems';
import type { TabProps } from '@/services/routes';

export function ItemsScreen({ navigation }: TabProps<'Items'>) {
  return (
    <Screen
      title="My items"
      scroll={false}
      add={{ label: 'Add an item', changes: true, onPress: () => navigation.navigate('NewItem') }}>
      <MyItems />
    </Screen>
  );
}
