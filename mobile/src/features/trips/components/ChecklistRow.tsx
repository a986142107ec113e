import type { Trip } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CheckboxRow } from '@/components/CheckboxRow';
import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/Photo';
import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';
import { Sheet } from '@/components/Sheet';

import { useTripItem } from '../hooks/useTripItem';
import { originOf } from '../wording';

interface ChecklistRowProps {
  trip: Trip;
  entry: Trip['items'][number];
}

export function ChecklistRow({ trip, entry: { loan, packed } }: ChecklistRowProps) {
  const navigation = useNavigation();
  const { pendingPacked, put, remove } = useTripItem(trip);
  const [menuOpen, setMenuOpen] = useState(false);

  return (
    <>
      <CheckboxRow
        leading={
          <Photo path={loan.itemPhotoPath} size="thumb" className="h-12 w-12 rounded-control" />
        }
        title={loan.itemName}
        subtitle={originOf(loan)}
        checked={pendingPacked ?? packed}
        changes
        onChange={(checked) => put(loan.id, checked)}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label={`More for ${loan.itemName}`}
            onPress={() => setMenuOpen(true)}
          />
        }
      />
      <Sheet title={loan.itemName} open={menuOpen} onClose={() => setMenuOpen(false)}>
        <RowGroup>
          <SettingRow
            icon="swap-horizontal-outline"
            title="See the loan"
            onPress={() => navigation.navigate('Loan', { id: loan.id })}
          />
          <SettingRow
            icon="remove-circle-outline"
            title="Take off this trip"
            subtitle="The loan carries on."
            destructive
            mark={null}
            changes
            onPress={() => {
              setMenuOpen(false);
              remove(loan.id);
            }}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
