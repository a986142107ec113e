import { signIn, tokens } from '@folds/contract';

import { currentSession, useSession, type Session } from '@/stores/session';

import { failure } from './errors';
import { http, statusOfFailure } from './http';
import { noteEnded, revokeEnded } from './revocation';
import { secret } from './secrets';
import { restoreServer } from './server';
import { closeCache, openCache } from './storedCache';

const stored = secret<Session>('folds.session');
const cleanups = new Set<() => unknown>();

/** Registers work for whenever a sign-in ends, by choice or not. The tokens are gone by then. */
export function onSignOut(cleanup: () => unknown): () => void {
  cleanups.add(cleanup);
  return () => cleanups.delete(cleanup);
}

export const bearer = ({ accessToken }: Session) => ({ Authorization: `Bearer ${accessToken}` });

export const hasExpired = ({ expiresAt }: Session): boolean => Date.now() > expiresAt - 30_000;

async function requestTokens(grant: Record<string, string>): Promise<Session> {
  const form = new URLSearchParams({ client_id: signIn.clientId, ...grant });
  const answer = tokens.parse((await http.post(signIn.sessionPath, form.toString())).data);
  return {
    id: answer.session_id,
    accessToken: answer.access_token,
    refreshToken: answer.refresh_token,
    expiresAt: Date.now() + answer.expires_in * 1000,
  };
}

const rotate = ({ refreshToken }: Session) =>
  requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });

/** Makes `session` the current one. If the sign-in differs, nothing of the last one is left. */
async function adopt(session: Session | null): Promise<void> {
  const previous = currentSession();
  if (previous?.id !== session?.id) {
    if (previous) {
      useSession.setState({ session: null });
      await Promise.allSettled([closeCache, ...cleanups].map(async (cleanup) => cleanup()));
    }
    if (session) await openCache(session.id);
  }
  useSession.setState({ session });
}

/** Picks up the stored sign-in and its cache. A background task calls it first, as the app does. */
export async function restoreSession(): Promise<void> {
  if (currentSession()) return;
  await restoreServer();
  void revokeEnded();
  await adopt(await stored.read());
}

stored.watch(() => void stored.read().then(adopt));

export async function beginSession(grant: Record<string, string>): Promise<void> {
  const session = await requestTokens({ grant_type: 'authorization_code', ...grant });
  await stored.write(session);
  await adopt(session);
}

/** Forgets the sign-in on this device, without telling the server. */
export async function endSession(): Promise<void> {
  await Promise.all([stored.erase(), adopt(null)]);
}

/** Wipes this device at once, online or not, and tells the server as soon as it can be reached. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  await Promise.all([session && noteEnded(session.id), endSession()]);
  await revokeEnded();
}

async function renew(refused: Session): Promise<Session> {
  let session = await stored.read();
  // Storage holds newer tokens if an earlier call or another tab has already refreshed.
  if (session?.accessToken === refused.accessToken) {
    session = await rotate(session).catch((error: unknown) => {
      // Only a refusal ends the sign-in. After any other failure the old token still works.
      if ([400, 401].includes(statusOfFailure(error) ?? 0)) return null;
      throw error;
    });
    if (currentSession()?.id !== refused.id) throw failure('signed_out');
    await (session ? stored.write(session) : stored.erase());
  }
  await adopt(session);
  if (session?.id !== refused.id) throw failure('signed_out');
  return session;
}

let renewal: Promise<Session> | undefined;

/** Fresh tokens in place of ones that the server refused. Callers at one time share one refresh. */
export const renewSession = (refused: Session): Promise<Session> =>
  (renewal ??= stored.exclusively(() => renew(refused)).finally(() => (renewal = undefined)));
