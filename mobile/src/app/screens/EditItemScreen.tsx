import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useMyFolds } from '@/features/folds/hooks/useMyFolds';
import { ItemForm } from '@/features/items/components/ItemForm';
import { useItem } from '@/features/items/hooks/useItem';
import type { ScreenProps } from '@/services/routes';

const title = 'Edit item';

export function EditItemScreen({ route }: ScreenProps<'EditItem'>) {
  const item = useItem(route.params.id);
  const myFolds = useMyFolds();
  if (item.data?.actions.includes('edit')) {
    return <ItemForm title={title} myFolds={myFolds} item={item.data} />;
  }

  return (
    <Screen title={title}>
      <QueryView query={item}>
        {({ name, owner }) => (
          <EmptyState
            icon="lock-closed-outline"
            tone="neutral"
            title="Not yours to edit"
            message={`Only ${owner.displayName} can change ${name}.`}
          />
        )}
      </QueryView>
    </Screen>
  );
}
