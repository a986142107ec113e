import type { Secret } from './secrets';

/** A value kept in browser storage, which every tab shares. */
export const secret = <Value>(key: string): Secret<Value> => ({
  read: async () => JSON.parse(localStorage.getItem(key) ?? 'null') as Value,
  write: async (value) => localStorage.setItem(key, JSON.stringify(value)),
  erase: async () => localStorage.removeItem(key),
  watch: (listener) =>
    window.addEventListener('storage', (event) => {
      if (event.key === key || event.key === null) listener();
    }),
  exclusively: async (work) => navigator.locks.request(key, work),
});
