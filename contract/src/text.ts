import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { limits } from './limits';

/** How long a text is to a person: a family emoji is one character. */
export const countCharacters = (text: string): number => countGraphemes(text.trim());

/** NUL and half a surrogate pair, neither of which PostgreSQL can store. */
const unstorable = /[\0\p{Surrogate}]/u;
const visible = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Control}\p{Mark}\u2800]/u;

function fits(text: string, max: number): boolean {
  const maxBytes = max * limits.bytesPerCharacter;
  return new TextEncoder().encode(text).length <= maxBytes && countCharacters(text) <= max;
}

/** Text as typed, trimmed and in NFC. It may be empty. */
export const text = (max: number) =>
  z
    .string('Enter some text.')
    .trim()
    .normalize('NFC')
    .refine((value) => !unstorable.test(value), 'This holds a character that cannot be saved.')
    .refine((value) => fits(value, max), `Use at most ${max} characters.`)
    .meta({ description: `At most ${max} characters.` });

/** Text that must show something. */
export const requiredText = (max: number, missing: string) =>
  text(max).refine((value) => visible.test(value), missing);

/** Required text on one line: a pasted line break becomes a space. */
export const name = (max: number, missing: string) =>
  requiredText(max, missing).overwrite((value) => value.replace(/[\t-\r\u2028\u2029]+/g, ' '));
