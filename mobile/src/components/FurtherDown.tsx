import { useDeferredValue, type PropsWithChildren } from 'react';

/** The part of a long screen that takes scrolling to see. It is drawn just after the rest. */
export function FurtherDown({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
