import { api, type Item } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { confirm } from '@/stores/dialogs';
import { showToast } from '@/stores/toasts';

import { seenBy, whatEnds } from '../audience';

const on = ({ id }: Item) => ({ params: { id } });
const say = (message: string) => showToast({ message, tone: 'success' });

/** Archives, restores and deletes, asking first wherever something would be lost. */
export function useShelving(onDeleted?: () => void) {
  const archiving = useChange(api.archiveItem, { updates: api.getItem });
  const restoring = useChange(api.restoreItem, { updates: api.getItem });
  const deleting = useChange(api.deleteItem);

  async function archive(item: Item) {
    const points = whatEnds(item);
    const agreed =
      points.length === 0 ||
      (await confirm({
        title: `Archive ${item.name}?`,
        message: 'Nobody else will see it until you restore it.',
        points,
        confirmLabel: 'Archive',
      }));
    if (!agreed) return;
    archiving.mutate(on(item), { onSuccess: () => say('Archived. Only you can see it now.') });
  }

  function restore(item: Item) {
    restoring.mutate(on(item), {
      onSuccess: (restored) =>
        say(restored.folds.length > 0 ? `Back in ${seenBy(restored)}.` : 'Restored.'),
    });
  }

  async function remove(item: Item) {
    const agreed = await confirm({
      title: `Delete ${item.name}?`,
      message: 'This can’t be undone. Its past loans stay in your history.',
      points: whatEnds(item),
      confirmLabel: 'Delete',
      tone: 'danger',
    });
    if (!agreed) return;
    deleting.mutate(on(item), {
      onSuccess() {
        say(`${item.name} is deleted.`);
        onDeleted?.();
      },
    });
  }

  const busy = archiving.isPending || restoring.isPending || deleting.isPending;
  return { archive, restore, remove, busy };
}

export type Shelving = ReturnType<typeof useShelving>;
