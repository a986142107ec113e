import { create } from 'zustand';

export interface Session {
  /** The server's name for one sign-in, which stays the same while its tokens rotate. */
  id: string;
  accessToken: string;
  refreshToken: string;
  /** When the access token runs out, by this device's clock. */
  expiresAt: number;
}

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

export const currentSession = (): Session | null => useSession.getState().session;
