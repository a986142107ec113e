import * as SecureStore from 'expo-secure-store';

// The background check for alerts runs while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface Secret<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  erase(): Promise<void>;
  /** Hears of changes that another browser tab makes. A phone has no other tabs. */
  watch(listener: () => void): void;
  /** Runs `work` while no other browser tab does. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
}

/** A value kept in the phone's keychain or keystore. */
export const secret = <Value>(key: string): Secret<Value> => ({
  read: async () => JSON.parse((await SecureStore.getItemAsync(key, options)) ?? 'null') as Value,
  write: (value) => SecureStore.setItemAsync(key, JSON.stringify(value), options),
  erase: () => SecureStore.deleteItemAsync(key, options),
  watch: () => {},
  exclusively: (work) => work(),
});
