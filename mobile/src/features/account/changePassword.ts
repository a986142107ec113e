import { signIn } from '@folds/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { openAuthPage, returnUrl } from '@/features/auth/authPages';
import { secret } from '@/services/secrets';
import { serverUrl } from '@/stores/server';
import { currentSession } from '@/stores/session';
import { showSuccess } from '@/stores/toasts';

/** Stored, because a browser loads the app afresh on its way back from the server's page. */
const unannounced = secret<true>('folds.password-changed');

/** Opens the server's own page, so that the app never holds a password. */
export async function changePassword(username: string): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const query = new URLSearchParams({
    redirect_uri: returnUrl(),
    // The id itself can end the sign-in, so it stays out of the browser's history.
    keep: await digestStringAsync(CryptoDigestAlgorithm.SHA256, session.id),
    username,
  });
  const link = await openAuthPage(`${serverUrl()}${signIn.changePasswordPath}?${query}`);
  if (link) await notePasswordChange(link);
  await announcePasswordChange();
}

/** A sign-in returns with a code, and a change of password with the bare address. */
export async function notePasswordChange(link: string): Promise<void> {
  if (link === returnUrl()) await unannounced.write(true);
}

export async function announcePasswordChange(): Promise<void> {
  if (!(await unannounced.read())) return;
  await unannounced.erase();
  showSuccess('Password changed. Your other devices are signed out.');
}
