import { z } from 'zod';

import { limits } from './limits';

/** No 0, O, 1 or I, which are easily mistaken for each other. */
export const inviteAlphabet = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** The code rides in the fragment, which browsers never send, so it reaches no server log. */
export const inviteLink = (serverUrl: string, code: string): string =>
  `${serverUrl}/app/join#${code}`;

/** A code in two groups of four, for reading aloud. */
export const formatInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

/** What an admin sends. The name comes first, because it can itself look like a code or a link. */
export const inviteMessage = (foldName: string, serverUrl: string, code: string): string =>
  `Join “${foldName}” on Folds, so that we can lend each other things. ` +
  `Your invite code is ${formatInviteCode(code)}, or open ${inviteLink(serverUrl, code)}`;

const group = `([${inviteAlphabet}]{4})`;
const dash = '[-\u2010-\u2015]';

/** Surest first, since ordinary words such as "SATURDAY" and "tree-farm" have a code's shape. */
const placesInAMessage = [
  new RegExp(`join#${group}${group}`, 'gi'),
  new RegExp(`\\b${group}${dash}${group}\\b`, 'g'),
  new RegExp(`\\b(?=[a-z]*\\d)${group}${group}\\b`, 'gi'),
  new RegExp(`\\b${group}${dash}${group}\\b`, 'gi'),
  new RegExp(`\\b${group}${group}\\b`, 'g'),
];

/** The code in whatever was typed or pasted: any case, spaces, dashes, or a whole message. */
export function readInviteCode(input: string): string {
  const plain = input.normalize('NFKC');
  const bare = plain.replace(/[^a-z\d]/gi, '').toUpperCase();
  if (bare.length <= limits.inviteCodeLength) return bare;
  const found = placesInAMessage.map((place) => [...plain.matchAll(place)].at(-1)).find(Boolean);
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
