import { useEffect, useState } from 'react';

const settleMs = 600;

/**
 * False for a moment after `step` changes. The following step's button appears under the same
 * finger, so a double tap must not take it too.
 */
export function useSettled(step: string): boolean {
  const [settled, setSettled] = useState(step);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(step), settleMs);
    return () => clearTimeout(timer);
  }, [step]);
  return step === settled;
}
