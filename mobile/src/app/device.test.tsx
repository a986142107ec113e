import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BackHandler, Linking, Platform } from 'react-native';

import { http } from '@/services/http';
import { navigationRef } from '@/services/routes';
import { signOut } from '@/services/session';

import { newLogin } from '../../../e2e/support/accounts';
import { drillAmong, on } from '../../../e2e/support/lending';
import { makePhoto } from '../../../e2e/support/photos';
import {
  fillInPage,
  keychain,
  launch,
  newPerson,
  openAs,
  openLink,
  serverUrl,
} from '../../test/app';
import { timeOutOnce } from '../../test/network';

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
  jest.mocked(Directory).mockClear();
  await act(signOut);
  await reaches({ name: 'SignIn' });
  expect(keychain.size).toBe(0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(jest.mocked(Directory).mock.results[0].value.delete).toHaveBeenCalled();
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
  ask.mockResolvedValueOnce({ granted: false });
  await launch();
  await createAccount();
  expect(ask).not.toHaveBeenCalled();

  press('Take photo');
  await screen.findByText(/open Settings and turn on Camera/);
  press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a photo that outlives the app opens the form that asked for it', async () => {
  await openAs(await newPerson('Ada'), 'settings/profile');
  const camera = jest.mocked(ImagePicker.launchCameraAsync);
  camera.mockReturnValueOnce(new Promise(() => {}));
  press('Take photo');
  await waitFor(() => expect(camera).toHaveBeenCalled());

  await screen.unmountAsync();
  const assets = [{ uri: 'file:///cache/ada.jpg' }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce({ assets });
  await launch();
  await reaches({ name: 'EditProfile' });
  await waitFor(() => expect(screen.UNSAFE_getByType('ExpoImage').props.source).toEqual(assets[0]));
});

test('a photo goes up from its file, after a time-out too, and comes back by a signed request', async () => {
  const folder = mkdtempSync(`${tmpdir()}/folds-camera-`);
  writeFileSync(`${folder}/ada.jpg`, await makePhoto());
  const assets = [{ uri: `file://${folder}/ada.jpg` }];
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValueOnce({ assets });
  await openAs(await newPerson('Ada'), 'settings');
  await openLink('folds://settings/profile');
  press('Take photo');
  await screen.findByRole('button', { name: 'Remove photo' });

  timeOutOnce('/media');
  press('Save');
  await reaches({ name: 'Settings' });
  rmSync(folder, { recursive: true });
  const shown = () => screen.UNSAFE_queryByType('ExpoImage')?.props;
  const { uri, headers } = await waitFor(() => shown().source);
  expect((await fetch(uri, { headers })).status).toBe(200);

  act(shown().onError);
  expect(shown().source.uri).toBe(uri);
  act(shown().onError);
  expect(shown()).toBeUndefined();
});

test('the photos of a Fold that is lost leave the phone', async () => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const { fold } = await drillAmong(ada, ben);
  await openAs(ben, `folds/${fold.id}`);
  await screen.findByText('Drill');
  jest.mocked(Image.clearDiskCache).mockClear();

  await ada.call('deleteFold', on(fold));
  press('Back');
  await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalled());
});

test('Android’s Back asks before it leaves a changed form, and then closes only the question', async () => {
  const listeners = [];
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, hear) => {
    listeners.unshift(hear);
    return { remove: () => void listeners.splice(listeners.indexOf(hear), 1) };
  });
  const back = () => act(async () => void listeners.some((hear) => hear()));
  await openAs(await newPerson('Ada'), 'settings/profile');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ada L');

  await back();
  await screen.findByText('Discard your changes?');
  await back();
  await screen.findByDisplayValue('Ada L');
  await back();
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await reaches({ name: 'Home' });
  listening.mockRestore();
});

test('a promise that nothing catches is reported, by its type alone', async () => {
  const usual = jest.fn();
  ErrorUtils.setGlobalHandler(usual);
  await openAs(await newPerson('Ada'));
  const answers = [];
  http.interceptors.response.use((answer) => (answers.push(answer), answer));

  const error = new RangeError('Drill');
  HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);
  await waitFor(() => expect(usual).toHaveBeenCalledWith(error, false));
  const reports = answers.map(({ config }) => config.data).filter((body) => /crash/.test(body));
  expect(reports.map((body) => JSON.parse(body))).toEqual([
    {
      kind: 'crash',
      errorType: 'RangeError',
      screen: 'Home',
      platform: Platform.OS,
      appVersion: '1.0.0',
    },
  ]);
});
