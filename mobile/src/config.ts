import Constants from 'expo-constants';

const extra = (Constants.expoConfig?.extra ?? {}) as { serverUrl?: string };

export const config = {
  appVersion: Constants.expoConfig?.version ?? '0.0.0',
  /** The server that a phone build talks to until Sign in names another. */
  defaultServerUrl: extra.serverUrl?.replace(/\/+$/, '') ?? '',
  allowsPlainHttp: __DEV__,
  requestTimeoutMs: 15_000,
  uploadTimeoutMs: 90_000,
};
