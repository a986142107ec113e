import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { formatDateRange, today } from '@/services/dates';

import { useTrips } from '../hooks/useTrips';
import { packingOf } from '../wording';

export function TripList({ onPlan }: { onPlan: () => void }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useTrips()}
      renderRow={(trip) => (
        <Card padded={false}>
          <Row
            leading={
              <IconSquare
                icon="briefcase-outline"
                tone={trip.endDate < today() ? 'neutral' : 'brand'}
              />
            }
            title={trip.name}
            subtitle={`${formatDateRange(trip.startDate, trip.endDate)} · ${packingOf(trip)}`}
            onPress={() => navigation.navigate('Trip', { id: trip.id })}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title="No trips yet"
          message="List what you’re borrowing for a trip, and tick it off as you pack. Only you see your trips.">
          <Button label="Plan a trip" changes onPress={onPlan} />
        </EmptyState>
      }
    />
  );
}
