import { createContext, use } from 'react';

import { gutter } from '@/theme/tokens';

export const BottomClearance = createContext(0);

/**
 * The content padding for whatever scrolls in a Screen: the gutters, and enough room at the end
 * that neither the add button nor the home bar hides the last row.
 */
export function useScreenPadding() {
  return {
    paddingHorizontal: gutter,
    paddingTop: gutter / 2,
    paddingBottom: gutter + use(BottomClearance),
  };
}
