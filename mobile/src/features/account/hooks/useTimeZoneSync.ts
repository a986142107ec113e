import { api, type Me } from '@folds/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { call } from '@/services/api';
import { keyOf, queryClient } from '@/services/cache';
import { deviceTimeZone } from '@/services/dates';
import { useOnline } from '@/stores/connection';

const meKey = keyOf(api.getMe);

async function reportTimeZone(): Promise<void> {
  const timeZone = deviceTimeZone();
  if (queryClient.getQueryData<Me>(meKey)?.timeZone === timeZone) return;
  await call(api.updateMe, { body: { timeZone } });
  await queryClient.invalidateQueries({ queryKey: meKey });
}

/**
 * Tells the server this device's zone, which decides "today" and the hour of reminders. It does so
 * on coming to the front, never in answer to a change, or two devices would take turns for ever.
 */
export function useTimeZoneSync(userId: string | undefined): void {
  const online = useOnline();
  useEffect(() => {
    if (!userId || !online) return;
    // A failure waits for the next time, and is nothing that the person could act on.
    const report = () => void reportTimeZone().catch(() => {});
    report();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') report();
    });
    return () => subscription.remove();
  }, [userId, online]);
}
