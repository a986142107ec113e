import type { LoanTab } from '@folds/contract';

import { PagedList } from '@/components/PagedList';
import { Segmented } from '@/components/Segmented';

import { useLoans } from '../hooks/useLoans';

import { LoanRow } from './LoanRow';
import { NoLoans } from './NoLoans';

const tabs = [
  { value: 'lending', label: 'Lending' },
  { value: 'borrowing', label: 'Borrowing' },
  { value: 'history', label: 'History' },
] as const;

interface MyLoansProps {
  tab?: LoanTab;
  onTab: (tab: LoanTab) => void;
}

export function MyLoans({ tab: picked, onTab }: MyLoansProps) {
  const lending = useLoans('lending');
  const borrowing = useLoans('borrowing');
  // Someone who only borrows should not be met by an empty list.
  const onlyBorrows = lending.data?.length === 0 && Boolean(borrowing.data?.length);
  const tab = picked ?? (onlyBorrows ? 'borrowing' : 'lending');

  return (
    <PagedList
      query={useLoans(tab)}
      header={<Segmented label="Loans" options={tabs} value={tab} onChange={onTab} />}
      renderRow={(loan) => <LoanRow loan={loan} />}
      empty={<NoLoans tab={tab} />}
    />
  );
}
