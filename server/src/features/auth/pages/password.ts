import { z } from 'zod';

import { signIn } from '@folds/contract';

import type { JobContext } from '../../../platform/scheduler';
import { checkPassword } from '../accounts';
import { currentPassword, newPassword, username } from '../fields';
import { findReset, RESET_PATH, setPassword } from '../passwords';

import { html } from './html';
import { newPasswordInput, passwordInput, usernameInput } from './inputs';
import type { ReturnAddress } from './return-address';
import { readFields } from './serve-page';
import type { Page } from './serve-page';

const changeFields = z.object({ username, password: currentPassword, new_password: newPassword });

export const changePasswordPage = (
  context: JobContext,
  redirectUri: ReturnAddress
): Page<{ redirect_uri: string; keep?: string }> => ({
  path: signIn.changePasswordPath,
  summary: 'Change a password, which signs out the other devices',
  link: z.object({
    redirect_uri: redirectUri,
    keep: z
      .hash('sha256')
      .toLowerCase()
      .optional()
      .describe('The SHA-256, in hex, of the `session_id` to keep.'),
  }),
  fields: changeFields,

  form: async (link, typed) => ({
    title: 'Change password',
    text: link.keep
      ? 'Your other devices will be signed out.'
      : 'You will be signed out on every device.',
    inputs: [
      usernameInput(typed.username),
      passwordInput('Current password'),
      newPasswordInput('new_password', 'New password'),
    ],
    button: 'Change password',
  }),

  async submit(link, request) {
    const fields = readFields(changeFields, request);
    const proof = await checkPassword(context, { ...fields, address: request.ip });
    await setPassword(context, proof, fields.new_password, link.keep);
    return link.redirect_uri;
  },
});

const resetFields = z.object({ password: newPassword });

export const resetPasswordPage = (context: JobContext): Page<{ token: string }> => ({
  path: RESET_PATH,
  summary: "Choose a new password with the host's one-time link",
  link: z.object({ token: z.string() }),
  fields: resetFields,

  form: async ({ token }) => ({
    title: 'Reset password',
    text: 'You will be signed out on every device.',
    inputs: [
      // Shown as a field so that a password manager knows whose password this is.
      { ...usernameInput((await findReset(context, token)).username), readonly: true },
      newPasswordInput('password', 'New password'),
    ],
    button: 'Save password',
  }),

  async submit({ token }, request) {
    const proof = await findReset(context, token);
    await setPassword(context, proof, readFields(resetFields, request).password);
    return {
      title: 'Password saved',
      text: 'Open Folds and sign in with your new password.',
      footer: html`<p><a href="/app">Open Folds in this browser</a></p>`,
    };
  },
});
