import { api, type Member } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { confirm } from '@/stores/dialogs';
import { showSuccess } from '@/stores/toasts';

import { askToHandOver, askToRemove } from '../consequences';

import { useConfirmDeparture } from './useConfirmDeparture';

const announce = (message: string) => ({
  onSuccess: () => showSuccess(message),
});

/** What an admin can do to a member. Each asks first. */
export function useManageMembers(id: string) {
  const { confirmDeparture, counting } = useConfirmDeparture(id);
  const removal = useChange(api.removeMember);
  const handover = useChange(api.handOverFold, { updates: api.getFold });

  return {
    busy: counting || removal.isPending || handover.isPending,

    remove(member: Member) {
      const { userId, displayName } = member;
      confirmDeparture(
        userId,
        (_, departure) => askToRemove(member, departure),
        () => removal.mutate({ params: { id, userId } }, announce(`${displayName} was removed.`))
      );
    },

    async handOver(member: Member) {
      if (!(await confirm(askToHandOver(member)))) return;
      const { userId, displayName } = member;
      handover.mutate(
        { params: { id }, body: { userId } },
        announce(`${displayName} is now the admin.`)
      );
    },
  };
}
