import { z } from 'zod';

import { endpoint } from './endpoint';

/** Every field is a number or comes from a closed list, so no user text can ride along. */
const report = z.object({
  kind: z.enum(['crash', 'timing']),
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/),
  durationMs: z.int32().nonnegative().optional(),
});

export const diagnosticsApi = {
  sendReport: endpoint({
    method: 'POST',
    path: '/diagnostics',
    summary: 'Report a crash or a timing',
    body: report,
  }),
};
