import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { tray } from '../tray';

/** Whether the phone keeps our notifications off. It is read again on return from its settings. */
export function useTrayBlocked() {
  const [blocked, setBlocked] = useState(false);
  useEffect(() => {
    const read = () => void tray.isBlocked().then(setBlocked);
    read();
    const subscription = AppState.addEventListener('change', read);
    return () => subscription.remove();
  }, []);
  return { blocked, unblock: () => tray.unblock().then(tray.isBlocked).then(setBlocked) };
}
