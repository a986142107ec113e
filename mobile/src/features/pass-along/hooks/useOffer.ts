import { api, type Item, type Person } from '@folds/contract';

import { askToPassAlong } from '@/features/items/consequences';
import { useConfirmOnItem } from '@/features/items/hooks/useConfirmOnItem';
import { useChange } from '@/hooks/useChange';
import { confirm } from '@/stores/dialogs';

/** The owner's side of passing an item along. */
export function useOffer({ id, name }: Item) {
  const params = { id };
  const { confirmOnItem, checking } = useConfirmOnItem();
  const start = useChange(api.startPassAlong, { updates: api.getItem });
  const choose = useChange(api.chooseClaimant, { updates: api.getItem });
  const handOver = useChange(api.confirmPassAlong, { updates: api.getItem });
  const end = useChange(api.endPassAlong);

  return {
    busy: checking || start.isPending || choose.isPending || handOver.isPending || end.isPending,
    start: (foldId: string, onSuccess: () => void) =>
      confirmOnItem(id, askToPassAlong, () =>
        start.mutate({ params, body: { foldId } }, { onSuccess })
      ),
    choose: (claimant: Person) => choose.mutate({ params, body: { claimantId: claimant.id } }),
    async handOver({ displayName }: Person) {
      const sure = await confirm({
        title: `Handed it to ${displayName}?`,
        message: `Once they confirm too, ${name} is theirs and leaves your list. Its loan history stays with you.`,
        confirmLabel: 'Yes, handed over',
      });
      if (sure) handOver.mutate({ params, body: {} });
    },
    async end() {
      const sure = await confirm({
        title: `Keep ${name}?`,
        message: 'The offer ends, and anyone who asked for it is told.',
        confirmLabel: 'End the offer',
      });
      if (sure) end.mutate({ params });
    },
  };
}
