import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { confirmDiscard } from '@/stores/dialogs';

let sheetsWithInput = 0;

/** A sheet closes when another screen opens, so whatever opens one from outside asks first. */
export const sheetHoldsInput = (): boolean => sheetsWithInput > 0;

/** Keeps a sheet's unsaved input from what its backdrop cannot stop: a toast, or a browser's Back. */
export function useInputGuard(unsaved: boolean): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!unsaved) return;
    sheetsWithInput++;
    const stop = navigation?.addListener('beforeRemove', async (event) => {
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(event.data.action);
    });
    return () => {
      sheetsWithInput--;
      stop?.();
    };
  }, [unsaved, navigation]);
}
