import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FoldSettings } from '@/features/folds/components/FoldSettings';
import { useFold } from '@/features/folds/hooks/useFold';
import type { ScreenProps } from '@/services/routes';

export function FoldSettingsScreen({ route }: ScreenProps<'FoldSettings'>) {
  const query = useFold(route.params.id);
  return (
    <Screen title="Fold settings">
      <QueryView query={query}>{(fold) => <FoldSettings fold={fold} />}</QueryView>
    </Screen>
  );
}
