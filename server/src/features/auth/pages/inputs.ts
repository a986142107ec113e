import { limits } from '@folds/contract';

export interface Input {
  name: string;
  label: string;
  type: 'text' | 'password';
  autocomplete: 'username' | 'current-password' | 'new-password' | 'off';
  value?: string;
  hint?: string;
  minLength?: number;
  readonly?: boolean;
}

export const usernameInput = (value?: string): Input => ({
  name: 'username',
  label: 'Username',
  type: 'text',
  autocomplete: 'username',
  value,
});

export const passwordInput = (label: string): Input => ({
  name: 'password',
  label,
  type: 'password',
  autocomplete: 'current-password',
});

export const newPasswordInput = (name: string, label: string): Input => ({
  name,
  label,
  type: 'password',
  autocomplete: 'new-password',
  hint: `At least ${limits.shortestPassword} characters.`,
  minLength: limits.shortestPassword,
});

export const inviteInput = (value?: string): Input => ({
  name: 'invite',
  label: 'Invite code',
  type: 'text',
  autocomplete: 'off',
  hint: 'This server takes new people by invitation.',
  value,
});
