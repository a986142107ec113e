import type { LoanTab } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Segmented } from '@/components/Segmented';
import { SettingRow } from '@/components/SettingRow';

import { useLoans } from '../hooks/useLoans';

import { LoanRow } from './LoanRow';
import { NoLoans } from './NoLoans';

const tabs = [
  { value: 'lending', label: 'Lending' },
  { value: 'borrowing', label: 'Borrowing' },
  { value: 'history', label: 'History' },
] as const;

function TripsLink() {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <SettingRow
        icon="briefcase-outline"
        title="Pack for a trip"
        onPress={() => navigation.navigate('Trips')}
      />
    </Card>
  );
}

interface MyLoansProps {
  tab?: LoanTab;
  onTab: (tab: LoanTab) => void;
}

export function MyLoans({ tab: picked, onTab }: MyLoansProps) {
  const lending = useLoans('lending');
  const borrowing = useLoans('borrowing');
  const borrows = Boolean(borrowing.data?.length);
  // Someone who only borrows should not be met by an empty list, nor be moved when a loan ends.
  const [opening, setOpening] = useState<LoanTab>();
  if (!opening && lending.data?.length) setOpening('lending');
  else if (!opening && lending.data && borrows) setOpening('borrowing');
  const tab = picked ?? opening ?? 'lending';

  return (
    <PagedList
      query={useLoans(tab)}
      header={
        <View className="gap-3">
          <Segmented label="Loans" options={tabs} value={tab} onChange={onTab} />
          {tab === 'borrowing' && borrows && <TripsLink />}
        </View>
      }
      renderRow={(loan) => <LoanRow loan={loan} />}
      empty={<NoLoans tab={tab} />}
    />
  );
}
