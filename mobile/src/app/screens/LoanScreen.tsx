import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { LoanIncident } from '@/features/incidents/components/LoanIncident';
import { OpenIncidentRow } from '@/features/incidents/components/OpenIncidentRow';
import { LoanDetail } from '@/features/loans/components/LoanDetail';
import { useLoan } from '@/features/loans/hooks/useLoan';
import type { ScreenProps } from '@/services/routes';

export function LoanScreen({ route }: ScreenProps<'Loan'>) {
  const query = useLoan(route.params.id);
  return (
    <Screen title={query.data?.itemName ?? 'Loan'} onRefresh={query.refetch}>
      <QueryView query={query} gone="Only its owner and its borrower can see a loan.">
        {(loan) => (
          <LoanDetail
            loan={loan}
            warning={<LoanIncident loan={loan} />}
            more={<OpenIncidentRow loan={loan} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
