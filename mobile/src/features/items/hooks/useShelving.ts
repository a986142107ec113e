import { api, type Item } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { showSuccess } from '@/stores/toasts';

import { seenBy } from '../audience';
import { askToArchive, askToDelete } from '../consequences';

import { useConfirmOnItem } from './useConfirmOnItem';

const on = ({ id }: Item) => ({ params: { id } });

/** Archives, restores and deletes, asking first wherever something would be lost. */
export function useShelving(onDeleted?: () => void) {
  const { confirmOnItem, checking } = useConfirmOnItem();
  const archiving = useChange(api.archiveItem, { updates: api.getItem });
  const restoring = useChange(api.restoreItem, { updates: api.getItem });
  const deleting = useChange(api.deleteItem);

  const archive = (item: Item) =>
    confirmOnItem(item.id, askToArchive, () =>
      archiving.mutate(on(item), {
        onSuccess: () => showSuccess('Archived. Only you can see it now.'),
      })
    );

  const restore = (item: Item) =>
    restoring.mutate(on(item), {
      onSuccess: (restored) =>
        showSuccess(restored.folds.length > 0 ? `Back in ${seenBy(restored)}.` : 'Restored.'),
    });

  const remove = (item: Item) =>
    confirmOnItem(item.id, askToDelete, () =>
      deleting.mutate(on(item), {
        onSuccess() {
          showSuccess(`${item.name} is deleted.`);
          onDeleted?.();
        },
      })
    );

  const busy = checking || archiving.isPending || restoring.isPending || deleting.isPending;
  return { archive, restore, remove, busy };
}

export type Shelving = ReturnType<typeof useShelving>;
