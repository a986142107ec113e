import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { limits, name } from '@folds/contract';

/** A username as it is stored and compared. Passing through capitals also joins ß with SS. */
export const usernameKey = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFKC');

export const username = name(limits.username, 'Enter your username.').overwrite(usernameKey);

/** Keyboards differ in how they spell an accent, so every password is brought to one form. */
const password = (missing: string) =>
  z
    .string(missing)
    .min(1, missing)
    .normalize('NFKC')
    .refine(
      (typed) => countGraphemes(typed) <= limits.password,
      `A password has at most ${limits.password} characters.`
    );

export const currentPassword = password('Enter your password.');

export const newPassword = password('Choose a password.').refine(
  (typed) => countGraphemes(typed) >= limits.shortestPassword,
  `Use at least ${limits.shortestPassword} characters.`
);
