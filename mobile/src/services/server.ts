import { useServer } from '@/stores/server';

import { watchConnection } from './connection';
import { secret } from './secrets';

// Kept beside the tokens, which outlive a reinstall on iOS and must never go to another server.
const stored = secret<string>('folds.server');

export async function restoreServer(): Promise<void> {
  const url = await stored.read();
  if (url) useServer.setState({ url });
  watchConnection();
}

/** Moves the app to another server. Absent in a browser, where the page's origin is the server. */
export const chooseServer: ((url: string) => Promise<void>) | undefined = async (url) => {
  await stored.write(url);
  await restoreServer();
};
