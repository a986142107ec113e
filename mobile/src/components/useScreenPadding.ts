import { createContext, use } from 'react';

import { gutter } from '@/theme/tokens';

/** How much of a Screen's content lies under the wave, and under the add button and home bar. */
export const Clearance = createContext({ top: 0, bottom: 0 });

/** The content padding for whatever scrolls in a Screen, so that nothing hides its first or last row. */
export function useScreenPadding() {
  const { top, bottom } = use(Clearance);
  return {
    paddingHorizontal: gutter,
    paddingTop: top + gutter / 2,
    paddingBottom: bottom + gutter,
  };
}
