import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { App } from '@/app/App';
import { useSignInFlow } from '@/features/auth/signInFlow';

import type { Account, Login } from '../../e2e/support/accounts';
import { completePage, overHttp } from '../../server/test/sign-in-pages';

import { rememberSignIn, serverUrl } from './people';

export * from './people';

afterEach(() => useSignInFlow.setState({}, true));

/** Fills in the server's page at `url`, and returns the link that leads back to the app. */
export const fillInPage = (url: string, { username, password }: Login) =>
  completePage(overHttp(serverUrl), url, { username, password });

/** Starts the whole app, from a link if one is given, and waits for its first screen. */
export async function launch(link: string | null = null) {
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(link);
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
