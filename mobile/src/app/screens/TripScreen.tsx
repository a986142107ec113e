import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Checklist } from '@/features/trips/components/Checklist';
import { TripSheet } from '@/features/trips/components/TripSheet';
import { useDeleteTrip } from '@/features/trips/hooks/useDeleteTrip';
import { useTrip } from '@/features/trips/hooks/useTrip';
import type { ScreenProps } from '@/services/routes';

export function TripScreen({ route, navigation }: ScreenProps<'Trip'>) {
  const query = useTrip(route.params.id);
  const deleteTrip = useDeleteTrip(() => navigation.popTo('Trips'));
  const [editing, setEditing] = useState(false);
  const trip = query.data;

  const actions = trip && (
    <>
      <IconButton
        icon="create-outline"
        label="Edit trip"
        color="onPrimary"
        changes
        onPress={() => setEditing(true)}
      />
      <IconButton
        icon="trash-outline"
        label="Delete trip"
        color="onPrimary"
        changes
        onPress={() => deleteTrip(trip)}
      />
    </>
  );

  return (
    <Screen title={trip?.name ?? 'Trip'} actions={actions} onRefresh={query.refetch}>
      <QueryView query={query} gone="This trip was deleted.">
        {(loaded) => <Checklist trip={loaded} />}
      </QueryView>
      {trip && <TripSheet trip={trip} open={editing} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
