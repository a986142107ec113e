import type { Item } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

type OpenLoan = Item['openLoans'][number];

const doing: Record<OpenLoan['state'], string> = {
  requested: 'Asks to borrow it',
  accepted: 'Is to collect it',
  handed_off: 'Has it now',
  returning: 'Is bringing it back',
};

const isRequest = ({ state }: OpenLoan) => Number(state === 'requested');

/** For the owner: who has the item, then who is waiting for it. Each row opens its loan. */
export function OpenLoans({ item }: { item: Item }) {
  const navigation = useNavigation();
  if (item.openLoans.length === 0) return null;
  return (
    <RowGroup>
      {[...item.openLoans]
        .sort((a, b) => isRequest(a) - isRequest(b))
        .map(({ id, state, borrower: { displayName, avatarPath } }) => (
          <Row
            key={id}
            title={displayName}
            subtitle={doing[state]}
            leading={<Avatar name={displayName} path={avatarPath} />}
            onPress={() => navigation.navigate('Loan', { id })}
          />
        ))}
    </RowGroup>
  );
}
