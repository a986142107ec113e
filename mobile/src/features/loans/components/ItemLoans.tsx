import type { LoanSummary } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { PagedQuery } from '@/hooks/usePages';
import { formatDateRange } from '@/services/dates';

import { statusOf } from '../status';

function BorrowerRow({ loan }: { loan: LoanSummary }) {
  const navigation = useNavigation();
  const { displayName, avatarPath } = loan.borrower;
  return (
    <Row
      title={displayName}
      subtitle={formatDateRange(loan.fromDate, loan.untilDate)}
      leading={<Avatar name={displayName} path={avatarPath} />}
      trailing={<Pill {...statusOf(loan)} />}
      onPress={() => navigation.navigate('Loan', { id: loan.id })}
    />
  );
}

/** An item's loans and requests, newest first, for its owner. */
export function ItemLoans({ query }: { query: PagedQuery<LoanSummary> }) {
  return (
    <Section title="Loan history">
      <QueryView query={query}>
        {(loans) =>
          loans.length === 0 ? (
            <Text color="muted">Nobody has asked to borrow it yet.</Text>
          ) : (
            <RowGroup>
              {loans.map((loan) => (
                <BorrowerRow key={loan.id} loan={loan} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show earlier loans"
          variant="quiet"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
