import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { LoanDetail } from '@/features/loans/components/LoanDetail';
import { useLoan } from '@/features/loans/hooks/useLoan';
import type { ScreenProps } from '@/services/routes';

export function LoanScreen({ route }: ScreenProps<'Loan'>) {
  const query = useLoan(route.params.id);
  return (
    <Screen title={query.data?.itemName ?? 'Loan'} onRefresh={query.refetch}>
      <QueryView query={query} gone="Only its owner and its borrower can see a loan.">
        {(loan) => <LoanDetail loan={loan} />}
      </QueryView>
    </Screen>
  );
}
