import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { InvitePanel } from '@/features/folds/components/InvitePanel';
import { useFold } from '@/features/folds/hooks/useFold';
import { useInvite } from '@/features/folds/hooks/useInvite';
import type { ScreenProps } from '@/services/routes';

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const query = useFold(route.params.id);
  const controls = useInvite(route.params.id);
  return (
    <Screen title="Invite people">
      <QueryView query={query}>
        {(fold) => <InvitePanel fold={fold} controls={controls} />}
      </QueryView>
    </Screen>
  );
}
