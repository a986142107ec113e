import { z } from 'zod';

import { endpoint } from './endpoint';

/** The OAuth 2 code flow, with PKCE. Its routes speak HTML and forms, so they are not endpoints. */
export const signIn = {
  clientId: 'folds',
  authorizePath: '/auth/authorize',
  sessionPath: '/auth/session',
  /** Takes `session_id` and no token, so a device that signed out offline can say so later. */
  revokePath: '/auth/revoke',
  /**
   * Takes `redirect_uri`, and returns there once the password is changed. Every device is then
   * signed out but the one whose `session_id` hashes to `keep`. `username` fills in that field.
   */
  changePasswordPath: '/auth/password',
  phoneReturnUrl: 'folds://auth',
  webReturnPath: '/app/auth',
} as const;

export const tokens = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.number(),
  refresh_token: z.string(),
  session_id: z.string().describe('Names this sign-in. Whoever knows it can end it, and no more.'),
});
export type Tokens = z.infer<typeof tokens>;

export const authApi = {
  signOut: endpoint({
    method: 'DELETE',
    path: signIn.sessionPath,
    summary: 'Sign out, which also unregisters the device',
  }),
};
