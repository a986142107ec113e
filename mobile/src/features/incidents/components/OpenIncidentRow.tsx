import type { LoanSummary } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';

export function OpenIncidentRow({ loan }: { loan: LoanSummary }) {
  const navigation = useNavigation();
  if (!loan.actions.includes('incidents')) return null;
  return (
    <RowGroup>
      <SettingRow
        icon="warning-outline"
        tone="warning"
        title="Open incident"
        subtitle="Lost or damaged? Sort it out together."
        changes
        onPress={() => navigation.navigate('NewIncident', { loanId: loan.id })}
      />
    </RowGroup>
  );
}
