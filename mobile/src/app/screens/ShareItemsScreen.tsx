import { ShareChecklist } from '@/features/items/components/ShareChecklist';
import type { ScreenProps } from '@/services/routes';

export function ShareItemsScreen({ route, navigation }: ScreenProps<'ShareItems'>) {
  const { foldId } = route.params;
  return (
    <ShareChecklist
      key={foldId}
      foldId={foldId}
      onDone={() => navigation.popTo('Fold', { id: foldId })}
      onAdd={() => navigation.replace('NewItem', { foldId })}
    />
  );
}
