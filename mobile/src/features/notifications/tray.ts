import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Subject } from './subject';

/** What a device notification carries, for when it is tapped. */
export interface TrayEntry {
  sessionId: string;
  alertId: string;
  subject: Subject | null;
}

/** The phone's own notifications. They are raised locally: no push token is ever asked for. */
export interface Tray {
  show(message: string, entry: TrayEntry): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop. */
  onTap(listener: (entry: TrayEntry) => void): () => void;
  clear(): Promise<void>;
  isBlocked(): Promise<boolean>;
  /** Shows the system's permission prompt, if it may still be shown. */
  offer(): Promise<void>;
  /** The prompt, or the phone's settings once the prompt has been refused for good. */
  unblock(): Promise<void>;
}

const channelId = 'alerts';

/** Android shows neither a notification nor its permission prompt until a channel exists. */
async function makeChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Loans and Folds',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const tray: Tray = {
  async show(message, entry) {
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: entry.alertId,
      // As text, because iOS takes only property-list values here, and null is not one.
      content: { body: message, sound: true, data: { entry: JSON.stringify(entry) } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const entry = response.notification.request.content.data?.entry;
      if (typeof entry === 'string') listener(JSON.parse(entry) as TrayEntry);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),

  isBlocked: async () => !(await Notifications.getPermissionsAsync()).granted,

  async offer() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return;
    await makeChannel();
    await Notifications.requestPermissionsAsync();
  },

  async unblock() {
    const { canAskAgain } = await Notifications.getPermissionsAsync();
    await (canAskAgain ? tray.offer() : Linking.openSettings());
  },
};
