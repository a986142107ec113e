import { create } from 'zustand';

import { config } from '@/config';

export const useServer = create(() => ({ url: config.defaultServerUrl }));

/** The server's origin, with no slash at the end. */
export const serverUrl = (): string => useServer.getState().url;
