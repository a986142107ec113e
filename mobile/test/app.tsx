import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';

import { App } from '@/app/App';
import { useSignInFlow } from '@/features/auth/signInFlow';
import { endSession } from '@/services/session';

import { newAccount, newSession, type Account, type Login } from '../../e2e/support/accounts';
import { completePage, overHttp } from '../../server/test/sign-in-pages';

export const serverUrl = process.env.FOLDS_TEST_SERVER!;
export const { keychain } = SecureStore as unknown as { keychain: Map<string, string> };

afterEach(async () => {
  await endSession();
  keychain.clear();
  useSignInFlow.setState({}, true);
});

/** Someone with a finished profile, and `call` and `uploadPhoto` for setting a scene. */
export const newPerson = (name: string) => newAccount(serverUrl, name);

/** Fills in the server's page at `url`, and returns the link that leads back to the app. */
export const fillInPage = (url: string, { username, password }: Login) =>
  completePage(overHttp(serverUrl), url, { username, password });

/** Stores a real sign-in, as if the app had been used before. */
export async function rememberSignIn(person: Account, changes = {}) {
  const session = await newSession(serverUrl, person);
  keychain.set('folds.session', JSON.stringify({ ...session, ...changes }));
}

/** Starts the whole app, from a link if one is given, and waits for its first screen. */
export async function launch(link: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Starts the app signed in, on the screen at `path`: `openAs(ada, `loans/${id}`)`. */
export async function openAs(person: Account, path = '') {
  await rememberSignIn(person);
  await launch(`folds://${path}`);
}

/** Opens a link while the app is running. */
export async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}
