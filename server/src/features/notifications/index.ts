import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import {
  acknowledgeAlerts,
  dropStaleDeliveries,
  pollAlerts,
  registerDevice,
  unregisterDevice,
} from './devices';
import { listNotifications, markRead } from './inbox';
import { getPrefs, putPrefs } from './prefs';

export const notifications: Feature = {
  routes({ handle }) {
    handle(api.listNotifications, (caller, { query }) => listNotifications(caller, query));
    handle(api.readNotifications, (caller, { body }) => markRead(caller, body));
    handle(api.getNotificationPrefs, getPrefs);
    handle(api.putNotificationPrefs, (caller, { body }) => putPrefs(caller, body));
    handle(api.registerDevice, (caller, { body }) => registerDevice(caller, body));
    handle(api.unregisterDevice, (caller, { params }) => unregisterDevice(caller, params.id));
    handle(api.pollAlerts, (caller, { params }) => pollAlerts(caller, params.id));
    handle(api.acknowledgeAlerts, (caller, { params, body }) =>
      acknowledgeAlerts(caller, params.id, body.ids)
    );
  },
  jobs: [dropStaleDeliveries],
};
