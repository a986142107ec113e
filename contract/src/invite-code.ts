import { z } from 'zod';

import { limits } from './limits';

/** No 0, O, 1 or I, which are easily mistaken for each other. */
export const inviteAlphabet = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** The code rides in the fragment, which browsers never send, so it reaches no server log. */
export const inviteLink = (serverUrl: string, code: string): string =>
  `${serverUrl}/app/join#${code}`;

/** A code in two groups of four, for reading aloud. */
export const formatInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

const group = `([${inviteAlphabet}]{4})`;
const placesInAMessage = [
  new RegExp(`join#${group}${group}`, 'i'),
  new RegExp(`\\b${group}-${group}\\b`),
  new RegExp(`\\b${group}${group}\\b`),
  new RegExp(`\\b${group}-${group}\\b`, 'i'),
];

/** The code in whatever was typed or pasted: any case, spaces, dashes, or a whole message. */
export function readInviteCode(input: string): string {
  const plain = input.normalize('NFKC');
  const bare = plain.replace(/[^a-z\d]/gi, '').toUpperCase();
  if (bare.length <= limits.inviteCodeLength) return bare;
  const found = placesInAMessage.map((place) => place.exec(plain)).find(Boolean);
  return found ? found.slice(1).join('').toUpperCase() : bare;
}

export const inviteCode = z
  .string('Enter the invite code.')
  .max(2000, 'Enter just the invite code.')
  .overwrite(readInviteCode)
  .refine(
    (code) => code.length === limits.inviteCodeLength,
    `An invite code has ${limits.inviteCodeLength} letters and digits.`
  );
