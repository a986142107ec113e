import { useEffect } from 'react';

import { useScreenFocused } from '@/hooks/useScreenFocused';

import { noteSeen } from '../reading';

/** Marks a record's alerts read once `shown` is on the screen in front, and whenever it changes. */
export function useSeen(about: 'loanId' | 'incidentId' | 'itemId', id: string, shown: unknown) {
  const seen = useScreenFocused() && shown;
  useEffect(() => {
    if (seen) void noteSeen({ [about]: id });
  }, [about, id, seen]);
}
