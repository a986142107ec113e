import { remotePerson } from '../../server/test/remote';
import { overHttp, signInOnPages } from '../../server/test/sign-in-pages';

import { makePhoto } from './photos';

export { newLogin } from '../../server/test/remote';

export interface Login {
  username: string;
  password: string;
}

/** Signs in through the server's real pages, and returns the session as the app stores it. */
export async function newSession(origin: string, { username, password }: Login, create = false) {
  const typed = { username, password, ...(create && { screen: 'create' as const }) };
  const tokens = await signInOnPages(overHttp(origin), typed);
  return {
    id: tokens.session_id,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresAt: Date.now() + tokens.expires_in * 1000,
  };
}

/** An account with a finished profile, and a client for setting a scene quickly. */
export async function newAccount(origin: string, name: string, timeZone = 'UTC') {
  const person = await remotePerson(origin, name, { timeZone });
  /** Uploads a generated photo, and returns its path. */
  const uploadPhoto = async (subject?: string) => person.upload(await makePhoto(subject));
  return { ...person, uploadPhoto };
}

export type Account = Awaited<ReturnType<typeof newAccount>>;
