import { Screen } from '@/components/Screen';

export function LoansScreen() {
  return <Screen title="Loans" />;
}
