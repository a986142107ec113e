import type { LoanSummary } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/Notice';

import { noticeFor } from '../wording';

/** The warning on a loan whose incident is unresolved, and afterwards the way back to it. */
export function LoanIncident({ loan: { incident } }: { loan: LoanSummary }) {
  const navigation = useNavigation();
  if (!incident) return null;
  return (
    <Notice
      {...noticeFor(incident)}
      title={`Reported ${incident.type}`}
      action={{
        label: 'See the incident',
        onPress: () => navigation.navigate('Incident', { id: incident.id }),
      }}
    />
  );
}
