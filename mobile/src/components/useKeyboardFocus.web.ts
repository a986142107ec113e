import { useEffect, useRef } from 'react';

import { useScreenFocused } from '@/hooks/useScreenFocused';

/**
 * A browser drops the focus when its screen is hidden. This gives it to the screen that comes to
 * the front: to the control that last had it there, or else to the title, which is then read out.
 */
export function useKeyboardFocus() {
  const screen = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const inFront = useScreenFocused();

  useEffect(() => {
    const element = screen.current;
    if (!element) return;
    // The tabs that are not showing stay in the page, beneath the one that is.
    element.inert = !inFront;
    if (!inFront) return;

    // The navigator hides the other screen, and a sheet gives the focus back, within this frame.
    const frame = requestAnimationFrame(() => {
      const { activeElement, body } = document;
      if (activeElement !== body && activeElement?.getClientRects().length) return;
      const last = lastFocused.current;
      (last?.isConnected ? last : element.querySelector('h1'))?.focus({ preventScroll: true });
    });
    const remember = ({ target }: FocusEvent) => (lastFocused.current = target as HTMLElement);
    element.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(frame);
      element.removeEventListener('focusin', remember);
    };
  }, [inFront]);

  return screen;
}
