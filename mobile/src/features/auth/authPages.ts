import { signIn } from '@folds/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

export const returnUrl = (): string => signIn.phoneReturnUrl;

/** The phone app has already checked the server's address. */
export const isSecure = (): boolean => true;

/** Shows one of the server's own pages. Resolves to the link that it returned with, if any. */
export async function openAuthPage(url: string): Promise<string | undefined> {
  // The server keeps no sign-in cookie to share, and this spares people a system prompt on iOS.
  const result = await openAuthSessionAsync(url, returnUrl(), { preferEphemeralSession: true });
  return result.type === 'success' ? result.url : undefined;
}

/** Clears the server's pages out of the way. A phone's browser sheet has closed by itself. */
export const leaveAuthPages = async (): Promise<void> => {};
