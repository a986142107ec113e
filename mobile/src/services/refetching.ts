import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnection } from '@/stores/connection';
import { showToast } from '@/stores/toasts';

import { queryClient } from './cache';
import { checkConnection } from './connection';
import type { ApiError } from './errors';

/** Refetches when the app comes to the front or back online, and says when a read times out. */
export function keepReadsFresh(): void {
  onlineManager.setEventListener((setOnline) =>
    useConnection.subscribe(({ online }) => setOnline(online))
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active') checkConnection();
    });
    return () => subscription.remove();
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const { code, message } = event.action.error as ApiError;
    if (code === 'timeout') showToast({ message, tone: 'danger' });
  });
}
