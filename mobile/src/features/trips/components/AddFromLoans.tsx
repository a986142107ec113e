import type { LoanSummary, Trip } from '@folds/contract';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import type { PagedQuery } from '@/hooks/usePages';

import { useTripItem } from '../hooks/useTripItem';
import { originOf } from '../wording';

function LoanChoice({ trip, loan }: { trip: Trip; loan: LoanSummary }) {
  const { busy, put } = useTripItem(trip);
  const added = trip.items.some(({ loanId }) => loanId === loan.id);
  return (
    <Card padded={false}>
      <Row
        leading={
          <Photo path={loan.itemPhotoPath} size="thumb" className="h-12 w-12 rounded-control" />
        }
        title={loan.itemName}
        subtitle={originOf(loan)}
        trailing={
          added ? (
            <Pill label="Added" tone="success" icon="checkmark" />
          ) : (
            <Button
              label="Add"
              aria-label={`Add ${loan.itemName}`}
              variant="secondary"
              size="small"
              changes
              loading={busy}
              onPress={() => put(loan.id, false)}
            />
          )
        }
      />
    </Card>
  );
}

interface AddFromLoansProps {
  trip: Trip;
  loans: PagedQuery<LoanSummary>;
  header: ReactElement;
  onAsk: () => void;
}

export function AddFromLoans({ trip, loans, header, onAsk }: AddFromLoansProps) {
  return (
    <PagedList
      query={loans}
      header={header}
      renderRow={(loan) => <LoanChoice trip={trip} loan={loan} />}
      empty={
        <EmptyState
          icon="swap-horizontal-outline"
          title="You’re not borrowing anything"
          message="Ask for something from one of your Folds, and it joins this trip.">
          <Button label="Find something" onPress={onAsk} />
        </EmptyState>
      }
    />
  );
}
