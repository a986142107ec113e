import { z } from 'zod';

import { readInviteCode, signIn } from '@folds/contract';

import type { JobContext } from '../../../platform/scheduler';
import { checkPassword, createAccount, needsInvite } from '../accounts';
import { currentPassword, newPassword, username } from '../fields';
import type { OAuth } from '../oauth';

import { html } from './html';
import { inviteInput, newPasswordInput, passwordInput, usernameInput } from './inputs';
import type { Form } from './render';
import type { ReturnAddress } from './return-address';
import { readFields } from './serve-page';
import type { Page } from './serve-page';

const authorization = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(signIn.clientId),
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,1024}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').optional(),
  screen: z.string().optional().describe('`create` opens on "Create account".'),
});
type Authorization = z.infer<typeof authorization>;

const signInFields = z.object({ username, password: currentPassword });
const createFields = z.object({
  username,
  password: newPassword,
  invite: z.string().overwrite(readInviteCode).optional(),
});

/** The same request on the other screen, with the username carried over. */
function otherScreen({ screen, ...link }: Authorization, typed?: string) {
  const query = new URLSearchParams(link);
  if (screen !== 'create') query.set('screen', 'create');
  if (typed) query.set('username', typed);
  return `${signIn.authorizePath}?${query}`;
}

const signInForm = (link: Authorization, typed?: string): Form => ({
  title: 'Sign in',
  text: 'Welcome back to Folds.',
  inputs: [usernameInput(typed), passwordInput('Password')],
  button: 'Sign in',
  footer: html`<p>New to Folds? <a href="${otherScreen(link, typed)}">Create account</a></p>
    <p class="hint">Forgot your password? Whoever runs this server can send you a reset link.</p>`,
});

const createForm = (
  link: Authorization,
  invited: boolean,
  typed?: string,
  code?: string
): Form => ({
  title: 'Create account',
  text: 'No email address is needed.',
  inputs: [
    { ...usernameInput(typed), hint: 'Only for signing in. Other members never see it.' },
    newPasswordInput('password', 'Password'),
    ...(invited ? [inviteInput(code)] : []),
  ],
  button: 'Create account',
  footer: html`<p>Already have an account? <a href="${otherScreen(link, typed)}">Sign in</a></p>`,
});

export const authorizePage = (
  context: JobContext,
  oauth: OAuth,
  redirectUri: ReturnAddress
): Page<Authorization> => ({
  path: signIn.authorizePath,
  summary: 'Sign in or create an account, and return to the app with a one-time code',
  link: authorization.extend({ redirect_uri: redirectUri }),
  fields: createFields,

  form: async (link, typed) =>
    link.screen === 'create'
      ? createForm(link, await needsInvite(context), typed.username, typed.invite)
      : signInForm(link, typed.username),

  async submit(link, request) {
    const address = request.ip;
    const proof =
      link.screen === 'create'
        ? await createAccount(context, { ...readFields(createFields, request), address })
        : await checkPassword(context, { ...readFields(signInFields, request), address });
    return oauth.authorize(link, proof);
  },
});
