import { useState } from 'react';

import { Button } from '@/components/Button';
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

  const edit = trip && (
    <IconButton
      icon="create-outline"
      label="Edit trip"
      color="onPrimary"
      changes
      onPress={() => setEditing(true)}
    />
  );

  return (
    <Screen title={trip?.name ?? 'Trip'} actions={edit} onRefresh={query.refetch}>
      <QueryView query={query} gone="This trip was deleted.">
        {(loaded) => (
          <>
            <Checklist trip={loaded} />
            <Button
              label="Delete trip"
              variant="quietDanger"
              className="mt-auto"
              changes
              onPress={() => deleteTrip(loaded)}
            />
          </>
        )}
      </QueryView>
      {trip && <TripSheet trip={trip} open={editing} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
