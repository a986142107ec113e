import { useState } from 'react';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { useLoans } from '@/features/loans/hooks/useLoans';
import { AddFromLoans } from '@/features/trips/components/AddFromLoans';
import { AskForTrip } from '@/features/trips/components/AskForTrip';
import { useTrip } from '@/features/trips/hooks/useTrip';
import type { ScreenProps } from '@/services/routes';

const sources = [
  { value: 'loans', label: 'My loans' },
  { value: 'ask', label: 'Ask for something' },
] as const;

export function TripAddScreen({ route, navigation }: ScreenProps<'TripAdd'>) {
  const query = useTrip(route.params.id);
  const loans = useLoans('borrowing');
  const [source, setSource] = useState<(typeof sources)[number]['value']>('loans');
  const done = () => navigation.popTo('Trip', route.params);
  const header = (
    <Segmented label="Add from" options={sources} value={source} onChange={setSource} />
  );

  return (
    <Screen title="Add to trip" scroll={false} footer={<Button label="Done" onPress={done} />}>
      <QueryView query={query} gone="This trip was deleted.">
        {(trip) =>
          source === 'loans' ? (
            <AddFromLoans
              trip={trip}
              loans={loans}
              header={header}
              onAsk={() => setSource('ask')}
            />
          ) : (
            <AskForTrip trip={trip} header={header} onAdded={done} />
          )
        }
      </QueryView>
    </Screen>
  );
}
