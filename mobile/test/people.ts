import * as SecureStore from 'expo-secure-store';

import { endSession } from '@/services/session';

import { newAccount, newSession, type Account } from '../../e2e/support/accounts';

export const serverUrl = process.env.FOLDS_TEST_SERVER!;
export const { keychain } = SecureStore as unknown as { keychain: Map<string, string> };

afterEach(async () => {
  await endSession();
  keychain.clear();
});

/** Someone with a finished profile, and `call` and `uploadPhoto` for setting a scene. */
export const newPerson = (name: string) => newAccount(serverUrl, name);

/** Stores a real sign-in, as if the app had been used before. */
export async function rememberSignIn(person: Account, changes = {}) {
  const session = await newSession(serverUrl, person);
  keychain.set('folds.session', JSON.stringify({ ...session, ...changes }));
}
