import { useEffect } from 'react';

import { currentSession } from '@/stores/session';

import { listenForAlerts } from '../alerts';
import { scheduleBackgroundCheck } from '../backgroundCheck';
import { openAlert } from '../opening';
import { tray } from '../tray';

/** Starts alerts for the signed-in person. Call it where their screens are ready to be opened. */
export function useAlerts(): void {
  useEffect(() => {
    void listenForAlerts();
    void scheduleBackgroundCheck();
    return tray.onTap(({ sessionId, alertId, subject }) => {
      if (sessionId === currentSession()?.id) void openAlert(alertId, subject);
    });
  }, []);
}
