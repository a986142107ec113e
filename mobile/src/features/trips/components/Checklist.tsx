import type { Trip } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { formatDateRange } from '@/services/dates';

import { packingOf } from '../wording';

import { ChecklistRow } from './ChecklistRow';

export function Checklist({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const dates = formatDateRange(trip.startDate, trip.endDate);
  const addItem = (
    <Button
      label="Add item"
      icon="add"
      variant={trip.itemCount > 0 ? 'secondary' : 'primary'}
      changes
      onPress={() => navigation.navigate('TripAdd', { id: trip.id })}
    />
  );

  if (trip.itemCount === 0) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title={packingOf(trip)}
        message={`Add what you’re borrowing for ${dates}, or ask for something new.`}>
        {addItem}
      </EmptyState>
    );
  }

  return (
    <>
      <Card className="gap-2">
        <Text variant="detail">{dates}</Text>
        <Text variant="title" level={2}>
          {packingOf(trip)}
        </Text>
        <ProgressBar label="Packed" value={trip.packedCount} max={trip.itemCount} />
      </Card>
      <RowGroup>
        {trip.items.map((entry) => (
          <ChecklistRow key={entry.loanId} trip={trip} entry={entry} />
        ))}
      </RowGroup>
      {addItem}
    </>
  );
}
