import { useState } from 'react';

import { Screen } from '@/components/Screen';
import { TripList } from '@/features/trips/components/TripList';
import { TripSheet } from '@/features/trips/components/TripSheet';
import type { ScreenProps } from '@/services/routes';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>) {
  const [planning, setPlanning] = useState(false);
  const plan = () => setPlanning(true);
  return (
    <Screen title="Trips" scroll={false} add={{ label: 'New trip', changes: true, onPress: plan }}>
      <TripList onPlan={plan} />
      <TripSheet
        open={planning}
        onClose={() => setPlanning(false)}
        onSaved={({ id }) => navigation.navigate('Trip', { id })}
      />
    </Screen>
  );
}
