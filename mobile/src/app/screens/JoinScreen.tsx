import type { Fold } from '@folds/contract';

import { JoinFold } from '@/features/folds/components/JoinFold';
import { useHasItems } from '@/features/folds/hooks/useHasItems';
import { useMyFolds } from '@/features/folds/hooks/useMyFolds';
import type { ScreenProps } from '@/services/routes';
import { showSuccess } from '@/stores/toasts';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const { data: myFolds } = useMyFolds();
  const { findOut } = useHasItems();

  async function enter({ id, name }: Fold) {
    const isNew = !myFolds?.some((fold) => fold.id === id);
    const offerToShare = isNew && (await findOut());
    const message = isNew ? `Welcome to ${name}.` : `You’re already in ${name}.`;
    showSuccess(message);
    navigation.replace('Fold', { id });
    if (offerToShare) navigation.navigate('ShareItems', { foldId: id });
  }

  return (
    <JoinFold
      linkedCode={route.params?.code}
      onJoined={enter}
      onSeeFolds={myFolds?.length ? () => navigation.popTo('Tabs', { screen: 'Home' }) : undefined}
    />
  );
}
