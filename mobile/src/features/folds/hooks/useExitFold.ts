import { api } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { useMe } from '@/hooks/useMe';
import { showSuccess } from '@/stores/toasts';

import { askToDelete, askToLeave } from '../consequences';

import { useConfirmDeparture } from './useConfirmDeparture';
import { useReturnHome } from './useReturnHome';

const exits = {
  leave: { endpoint: api.leaveFold, ask: askToLeave, done: 'You left' },
  delete: { endpoint: api.deleteFold, ask: askToDelete, done: 'You deleted' },
};

/** Leaves or deletes a Fold, once the consequences have been accepted, and goes to Home. */
export function useExitFold(id: string, way: keyof typeof exits) {
  const { endpoint, ask, done } = exits[way];
  const { data: me } = useMe();
  const { confirmDeparture, counting } = useConfirmDeparture(id);
  const { mutate, isPending } = useChange(endpoint);
  const returnHome = useReturnHome(id);

  function finish(name: string) {
    returnHome();
    showSuccess(`${done} ${name}.`);
  }

  return {
    busy: counting || isPending,
    start: () =>
      me &&
      confirmDeparture(me.id, ask, ({ name }) =>
        mutate({ params: { id } }, { onSuccess: () => finish(name) })
      ),
  };
}
