import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { navigationRef } from '@/services/routes';
import { signOut } from '@/services/session';

import { newLogin } from '../../../e2e/support/accounts';
import {
  fillInPage,
  keychain,
  launch,
  newPerson,
  openAs,
  openLink,
  serverUrl,
} from '../../test/app';

jest.mock('expo-image-picker');

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const reaches = (route: object) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

async function createAccount() {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => {
    return { type: 'success', url: await fillInPage(url, newLogin()) };
  });
  press('Create account');
  await screen.findByText('Set up your profile');
}

test('an invite link waits for a new account and its profile', async () => {
  await launch('folds://join#ab23-cd45');
  expect(screen.getByText(/invited to a Fold/)).toBeVisible();
  await createAccount();

  press('Continue');
  await screen.findByText('Enter your name.');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ada');
  press('Continue');
  await reaches({ name: 'Join', params: { code: 'AB23CD45' } });
});

test('signing in finishes when the return link starts the app afresh', async () => {
  const ada = await newPerson('Ada');
  await launch();
  const opened = new Promise<string>((resolve) =>
    jest
      .mocked(openAuthSessionAsync)
      .mockImplementationOnce((url) => new Promise(() => resolve(url)))
  );
  press('Sign in');
  const returnLink = await fillInPage(await opened, ada);

  await screen.unmountAsync();
  await launch(returnLink);
  await reaches({ name: 'Home' });
  expect([...keychain.keys()]).toEqual(['folds.session']);
});

test('a link opens over the tabs, and signing out wipes tokens and images', async () => {
  await openAs(await newPerson('Ada'), 'trips');
  await reaches({ name: 'Trips' });
  await openLink(`${serverUrl}/app/join#AB23CD45`);
  await reaches({ name: 'Join', params: { code: 'AB23CD45' } });
  expect(navigationRef.getRootState().routes[0].name).toBe('Tabs');

  jest.mocked(Image.clearDiskCache).mockClear();
  await act(signOut);
  await reaches({ name: 'SignIn' });
  expect(keychain.size).toBe(0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('the server can be changed, but only to one that answers', async () => {
  await launch();
  press(/^Server: /);
  fireEvent.changeText(screen.getByLabelText('Server address'), 'my server');
  press('Use this server');
  await screen.findByText(/^Enter an address such as/);

  // Our server speaks no TLS, so nothing answers at the HTTPS form of its address.
  fireEvent.changeText(screen.getByLabelText('Server address'), new URL(serverUrl).host);
  press('Use this server');
  await screen.findByText(/^No Folds server answers there/);

  fireEvent.changeText(
    screen.getByLabelText('Server address'),
    ` ${serverUrl.toUpperCase()}/app/join#AB23CD45`
  );
  press('Use this server');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(JSON.parse(keychain.get('folds.server'))).toBe(serverUrl);
});

test('the camera is asked for only on the pick, and a refusal leads to Settings', async () => {
  const ask = jest.mocked(ImagePicker.requestCameraPermissionsAsync);
  ask.mockResolvedValue({ granted: false });
  await launch();
  await createAccount();
  expect(ask).not.toHaveBeenCalled();

  press('Take photo');
  await screen.findByText(/open Settings and turn on Camera/);
  press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
