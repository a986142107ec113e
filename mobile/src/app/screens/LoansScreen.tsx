import { loanTab } from '@folds/contract';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { MyLoans } from '@/features/loans/components/MyLoans';
import type { TabProps } from '@/services/routes';

export function LoansScreen({ navigation, route }: TabProps<'Loans'>) {
  return (
    <Screen
      title="My loans"
      scroll={false}
      actions={
        <IconButton
          icon="briefcase-outline"
          label="Trips"
          color="onPrimary"
          onPress={() => navigation.navigate('Trips')}
        />
      }>
      <MyLoans
        tab={loanTab.safeParse(route.params?.tab).data}
        onTab={(tab) => navigation.setParams({ tab })}
      />
    </Screen>
  );
}
