import { z } from 'zod';

import { endpoint } from './endpoint';

export const screenName = z.enum([
  'SignIn',
  'ProfileSetup',
  'Home',
  'Inbox',
  'Settings',
  'EditProfile',
  'DeleteAccount',
  'Privacy',
  'Join',
  'Fold',
  'FoldSettings',
  'Invite',
  'ShareItems',
  'Items',
  'Item',
  'NewItem',
  'EditItem',
  'Loans',
  'Loan',
  'NewIncident',
  'Incident',
  'Trips',
  'Trip',
  'TripAdd',
]);

export const errorType = z.enum([
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'other',
]);

const source = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/),
  screen: screenName.optional(),
});

const crash = source.extend({ kind: z.literal('crash'), errorType: errorType.optional() });

const timing = source.extend({
  kind: z.literal('timing'),
  timed: z.enum(['start_up', 'call']).optional(),
  durationMs: z.int32().nonnegative(),
});

/** Every field is a number or comes from a closed list, so no text and no id can ride along. */
export const diagnosticsApiFor = <Name extends string>(endpointNames: Name[]) => ({
  sendReport: endpoint({
    method: 'POST',
    path: '/diagnostics',
    summary: 'Report a crash or a timing. It is stored without its sender, for 30 days',
    body: z.discriminatedUnion('kind', [
      crash,
      timing.extend({ endpoint: z.enum(endpointNames).optional() }),
    ]),
  }),
});
