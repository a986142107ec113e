import { createContext } from 'react';

/** True for whatever a Sheet holds. */
export const InSheet = createContext(false);
