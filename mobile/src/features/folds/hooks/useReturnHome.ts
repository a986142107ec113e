import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { dropFromHome } from '../lostFolds';

/** The way out of a Fold that is no longer mine. It closes every screen above Home. */
export function useReturnHome(foldId: string): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    dropFromHome(foldId);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }, [foldId, navigation]);
}
