import type { ItemCard, Trip } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenScroll } from '@/components/ScreenScroll';
import { useMyFolds } from '@/features/folds/hooks/useMyFolds';
import { FoldItems } from '@/features/items/components/FoldItems';
import { AskSheet } from '@/features/loans/components/AskSheet';
import { showToast } from '@/stores/toasts';

import { useTripItem } from '../hooks/useTripItem';
import { whyNotAsk } from '../wording';

interface AskForTripProps {
  trip: Trip;
  header: ReactElement;
  onAdded: () => void;
}

/** Picks a Fold, then an item, and asks for it with the trip's dates. The request joins the trip. */
export function AskForTrip({ trip, header, onAdded }: AskForTripProps) {
  const navigation = useNavigation();
  const myFolds = useMyFolds();
  const { put } = useTripItem(trip);
  const [pickedFoldId, setPickedFoldId] = useState<string>();
  // The item stays while its sheet slides away.
  const [asking, setAsking] = useState<{ item: ItemCard; open: boolean }>();

  const pick = useCallback((item: ItemCard) => {
    if (item.actions.includes('ask')) setAsking({ item, open: true });
    else showToast({ message: whyNotAsk(item) });
  }, []);

  const folds = myFolds.data ?? [];
  const fold = folds.find(({ id }) => id === pickedFoldId) ?? folds[0];
  if (!fold) {
    return (
      <ScreenScroll>
        {header}
        <QueryView query={myFolds}>
          {() => (
            <EmptyState
              icon="people-outline"
              title="No Folds yet"
              message="You borrow from the people in your Folds.">
              <Button label="Join a Fold" onPress={() => navigation.navigate('Join')} />
            </EmptyState>
          )}
        </QueryView>
      </ScreenScroll>
    );
  }

  return (
    <>
      <FoldItems
        foldId={fold.id}
        onPick={pick}
        header={
          <>
            {header}
            <Chips
              label="From which Fold?"
              options={folds.map(({ id, name }) => ({ value: id, label: name }))}
              value={fold.id}
              onChange={setPickedFoldId}
            />
          </>
        }
        empty={
          <EmptyState
            icon="cube-outline"
            tone="neutral"
            title="Nothing to borrow here yet"
            message="Try another Fold, or look again once its members have added things."
          />
        }
      />
      {asking && (
        <AskSheet
          {...asking}
          foldId={fold.id}
          dates={{ fromDate: trip.startDate, untilDate: trip.endDate }}
          onClose={() => setAsking({ ...asking, open: false })}
          onAsked={(loan) => put(loan.id, false, onAdded)}
        />
      )}
    </>
  );
}
