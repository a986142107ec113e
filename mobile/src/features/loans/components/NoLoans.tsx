import type { LoanTab } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

export function NoLoans({ tab }: { tab: LoanTab }) {
  const navigation = useNavigation();
  const goTo = (screen: 'Home' | 'Items') => () => navigation.navigate('Tabs', { screen });
  return {
    lending: (
      <EmptyState
        icon="hand-left-outline"
        title="Nothing lent out"
        message="When someone asks for one of your things, it shows up here.">
        <Button label="See my items" variant="secondary" onPress={goTo('Items')} />
      </EmptyState>
    ),
    borrowing: (
      <EmptyState
        icon="basket-outline"
        title="Nothing borrowed"
        message="Open a Fold, pick what you need and ask to borrow it.">
        <Button label="See my Folds" variant="secondary" onPress={goTo('Home')} />
      </EmptyState>
    ),
    history: (
      <EmptyState
        icon="time-outline"
        title="No past loans"
        message="Finished loans are kept here, so it is easy to ask again."
      />
    ),
  }[tab];
}
