import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { warnBeforeUnload } from '@/services/links';
import { confirmDiscard } from '@/stores/dialogs';

/**
 * Asks before a screen with unsaved changes is left. After saving, navigate inside the function
 * that this returns, and nothing is asked: `leave(() => navigation.goBack())`.
 */
export function useLeaveGuard(changed: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data: { action } }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(action);
  });
  useEffect(() => (changed ? warnBeforeUnload() : undefined), [changed]);

  return (navigate) => {
    saved.current = true;
    navigate();
    saved.current = false;
  };
}
