import { limits, readInviteCode } from '@folds/contract';

const { inviteCodeLength } = limits;

/** What the code field holds after an edit, or undefined if text with no code was pasted. */
export function codeAfterEdit(before: string, after: string): string | undefined {
  const added = readInviteCode(after.startsWith(before) ? after.slice(before.length) : after);
  // A whole code replaces whatever was there.
  if (added.length === inviteCodeLength) return added;
  if (added.length > inviteCodeLength) return undefined;
  return readInviteCode(after).slice(0, inviteCodeLength);
}
