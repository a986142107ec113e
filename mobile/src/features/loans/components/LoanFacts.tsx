import type { Loan } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';
import { formatDate } from '@/services/dates';

import { partnerIn } from '../status';

export function LoanFacts({ loan }: { loan: Loan }) {
  const navigation = useNavigation();
  const { displayName, avatarPath } = partnerIn(loan);
  const role = loan.role === 'owner' ? 'Borrower' : 'Owner';
  const id = loan.canSeeItem ? loan.itemId : null;
  return (
    <RowGroup>
      {loan.careNote ? (
        <SettingRow icon="heart-outline" title="Care note" subtitle={loan.careNote} />
      ) : null}
      <SettingRow
        icon="calendar-outline"
        tone={loan.overdue ? 'danger' : 'brand'}
        title="Dates"
        subtitle={[...new Set([loan.fromDate, loan.untilDate])].map(formatDate).join(' to ')}
      />
      <Row
        leading={<Avatar name={displayName} path={avatarPath} size={36} />}
        title={displayName}
        subtitle={loan.foldName ? `${role} · ${loan.foldName}` : role}
      />
      {id && (
        <SettingRow
          icon="cube-outline"
          title="See the item"
          onPress={() => navigation.navigate('Item', { id })}
        />
      )}
    </RowGroup>
  );
}
