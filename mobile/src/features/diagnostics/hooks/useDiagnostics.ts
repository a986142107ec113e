import { useEffect, useState } from 'react';

import { onAnswer } from '@/services/api';

import { reportCall, reportCrash, reportStartUp } from '../reports';
import { onUncaught } from '../uncaught';

/** Reports uncaught errors, slow calls, and a slow wait until the app is `ready`. */
export function useDiagnostics(ready: boolean): void {
  const [began] = useState(() => performance.now());
  useEffect(() => onUncaught(reportCrash), []);
  useEffect(() => onAnswer(reportCall), []);
  useEffect(() => {
    if (ready) reportStartUp(performance.now() - began);
  }, [ready, began]);
}
