import { failure } from '@/services/errors';
import { useOnline } from '@/stores/connection';
import { showToast } from '@/stores/toasts';

const explainOffline = () => showToast({ message: failure('offline').message, tone: 'warning' });

/** Stops actions that change the server's data while offline, and says why. */
export function useChangeGuard(changes = true) {
  const online = useOnline();
  const blocked = changes && !online;
  return {
    blocked,
    guard: <Args extends unknown[]>(action: (...args: Args) => unknown) =>
      (blocked ? explainOffline : action) as (...args: Args) => void,
  };
}
