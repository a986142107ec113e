import { Screen } from '@/components/Screen';

export function LoanScreen() {
  return <Screen title="Loan" />;
}
