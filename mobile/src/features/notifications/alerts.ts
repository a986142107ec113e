import type { Alert } from '@folds/contract';
import { AppState } from 'react-native';

import { queryClient } from '@/services/cache';
import { onSignOut } from '@/services/session';
import { currentSession } from '@/stores/session';
import { showToast } from '@/stores/toasts';

import { isInFront, openAlert, openSubject } from './opening';
import { pushChannel } from './pushChannel';
import { subjectOf } from './subject';
import { tray } from './tray';

/** There is room for one toast, so it tells the latest news and counts whatever else is new. */
function ringInApp(alerts: Alert[]) {
  const latest = alerts.at(-1);
  if (!latest) return;
  const subject = subjectOf(latest);
  const others = alerts.slice(0, -1).filter((alert) => subjectOf(alert)?.id !== subject?.id).length;
  showToast({
    tone: 'brand',
    message: others ? `${latest.message} And ${others} more in your inbox.` : latest.message,
    onPress: () => (others ? openSubject(null) : openAlert(latest.id, subject)),
    isSeen: () => isInFront(null) || (!others && isInFront(subject)),
  });
}

async function ringInTray(alerts: Alert[]) {
  const sessionId = currentSession()?.id;
  if (!sessionId) return;
  for (const alert of alerts) {
    await tray.show(alert.message, { sessionId, alertId: alert.id, subject: subjectOf(alert) });
    if (currentSession()?.id !== sessionId) return tray.clear();
  }
}

pushChannel.onReceive((alerts) => {
  void queryClient.invalidateQueries();
  const ringing = alerts.filter(({ silent }) => !silent);
  return AppState.currentState === 'background' ? ringInTray(ringing) : ringInApp(ringing);
});

onSignOut(() => {
  pushChannel.unregister();
  return tray.clear();
});

/** A sign-in's id is random and made on this device, so it serves as the device's token. */
export async function listenForAlerts(): Promise<void> {
  const session = currentSession();
  if (session) await pushChannel.register(session.id);
}
