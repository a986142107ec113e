/** Stands in for the phone's native modules. Everything above them is real, the server included. */
import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

// The server answers when it likes, so not every update can be inside `act`.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// Whatever would put a banner over a development build fails the test. NativeWind uses `log`.
const complaints: string[] = [];
// The toast library still uses React Native's own.
const expected = /^SafeAreaView has been deprecated/;
for (const level of ['error', 'warn', 'log'] as const) {
  console[level] = (...words) => void complaints.push(format(...words));
}
afterEach(() => expect(complaints.splice(0).filter((words) => !expected.test(words))).toEqual([]));

NativeModules.RNCNetInfo.getCurrentState = jest.fn(async () => ({ isConnected: true }));

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: { version: '1.0.0', extra: { serverUrl: process.env.FOLDS_TEST_SERVER } },
  },
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding } = { encoding: 'hex' }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react/jsx-runtime').jsx('ExpoImage', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const image = { width: 800, height: 600, saveAsync: async () => ({ uri }), release() {} };
      return { renderAsync: async () => image, release() {} };
    },
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn(() => ({ exists: true, delete: jest.fn() })),
}));

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL() {},
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

// The sheet measures itself natively, so its own mock simply draws what it holds.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
