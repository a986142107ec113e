import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { useConnection } from '@/stores/connection';
import { useServer } from '@/stores/server';
import { currentSession } from '@/stores/session';

import { keychain, newPerson, rememberSignIn, serverUrl } from '../../test/people';

import { checkConnection, watchConnection } from './connection';
import { http } from './http';
import { restoreSession, signOut } from './session';

function phoneReports(state: object) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  checkConnection();
}
const becomes = (online: boolean) =>
  waitFor(() => expect(useConnection.getState().online).toBe(online));

test('NetInfo asks no outside address, even if it is used before the server is known', async () => {
  const fetching = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  phoneReports({ isConnected: true });
  await new Promise((resolve) => setTimeout(resolve));
  const asked = fetching.mock.calls.map(([url]) => url);
  fetching.mockRestore();
  expect(asked).toEqual([]);
});

test('online means that our server answers, whatever Android says of the internet', async () => {
  watchConnection();
  useServer.setState({ url: `${serverUrl}/nothing-here` });
  phoneReports({ isConnected: true, isInternetReachable: true });
  await becomes(false);

  useServer.setState({ url: serverUrl });
  phoneReports({ isConnected: true, isInternetReachable: false });
  await becomes(true);
});

test('signing out offline keeps no token, and reaches the server later', async () => {
  await rememberSignIn(await newPerson('Ada'));
  await restoreSession();
  const headers = { authorization: `Bearer ${currentSession().accessToken}` };
  const statusOfOldToken = async () => (await fetch(`${serverUrl}/me`, { headers })).status;

  phoneReports({ isConnected: false });
  await becomes(false);
  const cut = http.interceptors.request.use(() => Promise.reject(new Error('No network')));
  await signOut();
  expect([...keychain.values()].join()).not.toContain('Token');
  expect(await statusOfOldToken()).toBe(200);

  http.interceptors.request.eject(cut);
  phoneReports({ isConnected: true });
  await waitFor(() => expect(keychain.size).toBe(0));
  expect(await statusOfOldToken()).toBe(401);
});
