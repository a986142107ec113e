import type { Item } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { useMe } from '@/hooks/useMe';

import { AskButton } from './AskButton';

/** For someone else's item: the way to my open loan of it, and to ask for it. */
export function AskToBorrow({ item }: { item: Item }) {
  const navigation = useNavigation();
  const myId = useMe().data?.id;
  const mine = item.openLoans.filter(({ borrower }) => borrower.id === myId);
  return (
    <>
      {mine.map(({ id, state }) => (
        <Button
          key={id}
          label={state === 'requested' ? 'See your request' : 'See your loan'}
          size="large"
          onPress={() => navigation.navigate('Loan', { id })}
        />
      ))}
      <AskButton
        item={item}
        label={mine.length > 0 ? 'Ask for other dates' : 'Ask to borrow'}
        variant={mine.length > 0 ? 'secondary' : 'primary'}
      />
    </>
  );
}
