import { api, type Trip } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { confirm } from '@/stores/dialogs';

export function useDeleteTrip(onSuccess: () => void) {
  const { mutate } = useChange(api.deleteTrip);
  return async ({ id, name }: Trip) => {
    const sure = await confirm({
      title: `Delete ${name}?`,
      message: 'Its checklist goes with it. Your loans and requests carry on.',
      confirmLabel: 'Delete',
      tone: 'danger',
    });
    if (sure) mutate({ params: { id } }, { onSuccess });
  };
}
