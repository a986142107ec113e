import { z } from 'zod';

import { byId, id, page, pageQuery, person, timestamp } from './common';
import { endpoint } from './endpoint';
import { limits } from './limits';
import { loanEventKind } from './loans';

const notificationKind = z.enum([
  ...loanEventKind.options.map((kind) => `loan_${kind}` as const),
  'loan_due_tomorrow',
  'loan_overdue',
  'fold_joined',
  'fold_removed',
  'fold_admin',
  'fold_deleted',
  'incident_opened',
  'incident_commented',
  'incident_proposed',
  'incident_accepted',
  'incident_agreed',
  'incident_closed',
  'pass_claimed',
  'pass_claim_withdrawn',
  'pass_chosen',
  'pass_handed_off',
  'pass_received',
  'pass_ended',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

export const notification = z.object({
  id,
  kind: notificationKind,
  message: z.string().describe('One sentence, fit to show.'),
  actor: person.nullable(),
  loanId: id.nullable(),
  incidentId: id.nullable(),
  foldId: id.nullable(),
  itemId: id.nullable(),
  at: timestamp,
  readAt: timestamp.nullable(),
});
export type Notification = z.infer<typeof notification>;

/** A notification on its way to one device. */
const alert = notification.extend({
  silent: z
    .boolean()
    .describe('Its toggle is off, or it is already read or acted on: refresh, but do not ring.'),
});
export type Alert = z.infer<typeof alert>;

export const notificationPrefs = z.object({
  requests: z.boolean(),
  returns: z.boolean(),
  incidents: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefs>;

const ids = z.array(id).max(limits.maxPageSize);

export const notificationsApi = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'My inbox, newest first',
    query: pageQuery,
    response: page(notification),
  }),
  readNotifications: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary:
      "Mark notifications read: these `ids`, those about a loan, an incident or an item's offer, or else all",
    body: z.object({ ids, loanId: id, incidentId: id, itemId: id }).partial(),
    response: z.object({ unread: z.int() }),
  }),
  getNotificationPrefs: endpoint({
    method: 'GET',
    path: '/me/notification-prefs',
    summary: 'Which alerts ring',
    response: notificationPrefs,
  }),
  putNotificationPrefs: endpoint({
    method: 'PUT',
    path: '/me/notification-prefs',
    summary: 'Choose which alerts ring. The inbox always gets them all',
    body: notificationPrefs,
    response: notificationPrefs,
  }),
  registerDevice: endpoint({
    method: 'POST',
    path: '/me/devices',
    summary: "Register this sign-in's device for alerts. Repeating it keeps the id",
    body: z.object({
      token: z.string().regex(/^[!-~]{1,512}$/, 'Use 1 to 512 printable characters.'),
      platform: z.enum(['ios', 'android', 'web']),
    }),
    response: byId,
    creates: true,
  }),
  unregisterDevice: endpoint({
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'Stop alerts to a device',
    params: byId,
  }),
  pollAlerts: endpoint({
    method: 'GET',
    path: '/me/devices/:id/alerts',
    summary: 'The alerts that a device has not acknowledged, oldest first',
    params: byId,
    response: z.object({ alerts: z.array(alert) }),
  }),
  acknowledgeAlerts: endpoint({
    method: 'POST',
    path: '/me/devices/:id/alerts/acknowledge',
    summary:
      'Take alerts off the queue. Ring only for the `ids` that come back, so each rings once',
    params: byId,
    body: z.object({ ids }),
    response: z.object({ ids }),
  }),
};
