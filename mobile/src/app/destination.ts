import { create } from 'zustand';

import { secret } from '@/services/secrets';

/** Stored, because signing in leaves the app. A link that was abandoned is not kept for long. */
const stored = secret<{ path: string; until: number }>('folds.destination');
const lifeMs = 60 * 60_000;

/** Where a link was leading, until the person is signed in and set up. */
export const useDestination = create<{ path?: string }>(() => ({}));

export async function keepDestination(path: string): Promise<void> {
  useDestination.setState({ path });
  await stored.write({ path, until: Date.now() + lifeMs });
}

export async function restoreDestination(): Promise<void> {
  const kept = await stored.read();
  if (kept && kept.until > Date.now()) useDestination.setState({ path: kept.path });
}

export async function dropDestination(): Promise<void> {
  useDestination.setState({ path: undefined });
  await stored.erase();
}
