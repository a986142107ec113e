import type { Home, LoanTab } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { CountTile } from '@/components/CountTile';
import { TileRow } from '@/components/TileRow';

export function LoanCounts({ lentOut, borrowed, waiting, waitingToLend }: Home['counts']) {
  const navigation = useNavigation();
  const open = (tab: LoanTab) => () =>
    navigation.navigate('Tabs', { screen: 'Loans', params: { tab } });
  return (
    <TileRow>
      <CountTile count={lentOut} label="Lent out" onPress={open('lending')} />
      <CountTile count={borrowed} label="Borrowed" tone="success" onPress={open('borrowing')} />
      <CountTile
        count={waiting}
        label="Waiting"
        tone="warning"
        onPress={open(waitingToLend > 0 ? 'lending' : 'borrowing')}
      />
    </TileRow>
  );
}
