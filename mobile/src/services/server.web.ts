import { useServer } from '@/stores/server';

import { checkConnection, watchConnection } from './connection';

export async function restoreServer(): Promise<void> {
  useServer.setState({ url: location.origin });
  watchConnection();
}

export const chooseServer = undefined;

// In Chrome, NetInfo listens only for a change in the kind of connection, and misses these.
window.addEventListener('online', checkConnection);
window.addEventListener('offline', checkConnection);
