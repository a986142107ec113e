import { useMyFolds } from '@/features/folds/hooks/useMyFolds';
import { ItemForm } from '@/features/items/components/ItemForm';
import type { ScreenProps } from '@/services/routes';

export function NewItemScreen({ route }: ScreenProps<'NewItem'>) {
  return <ItemForm title="Add an item" myFolds={useMyFolds()} foldId={route.params?.foldId} />;
}
