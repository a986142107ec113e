import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FoldSheet } from '@/features/folds/components/FoldSheet';
import { LostFoldNotice } from '@/features/folds/components/LostFoldNotice';
import { Overview } from '@/features/home/components/Overview';
import { useHome } from '@/features/home/hooks/useHome';
import { Bell } from '@/features/notifications/components/Bell';
import { useMe } from '@/hooks/useMe';
import type { TabProps } from '@/services/routes';

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const { data: me } = useMe();
  const home = useHome();
  const [creating, setCreating] = useState(false);

  return (
    <Screen
      title={`Hello, ${me?.displayName}`}
      actions={<Bell unread={home.data?.counts.unread ?? 0} />}
      onRefresh={home.refetch}>
      <LostFoldNotice />
      <QueryView query={home}>
        {(data) => <Overview home={data} onCreate={() => setCreating(true)} />}
      </QueryView>
      <FoldSheet
        open={creating}
        onClose={() => setCreating(false)}
        onSaved={({ id }) => navigation.navigate('Fold', { id })}
      />
    </Screen>
  );
}
