import type { Loan } from '@folds/contract';

import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';
import { formatDate } from '@/services/dates';

import { partnerIn } from '../status';

export function LoanFacts({ loan }: { loan: Loan }) {
  const { displayName, avatarPath } = partnerIn(loan);
  const role = loan.role === 'owner' ? 'Borrower' : 'Owner';
  return (
    <RowGroup>
      {loan.careNote ? (
        <SettingRow icon="heart-outline" title="Care note" subtitle={loan.careNote} />
      ) : null}
      <SettingRow icon="calendar-outline" title="From" value={formatDate(loan.fromDate)} />
      <SettingRow
        icon="flag-outline"
        tone={loan.overdue ? 'danger' : 'brand'}
        title="Until"
        value={formatDate(loan.untilDate)}
      />
      <Row
        leading={<Avatar name={displayName} path={avatarPath} size={36} />}
        title={displayName}
        subtitle={loan.foldName ? `${role} · ${loan.foldName}` : role}
      />
    </RowGroup>
  );
}
