import { api, type Item } from '@folds/contract';

import { useFreshRead } from '@/hooks/useFreshRead';
import { call } from '@/services/api';
import { confirm, type Question } from '@/stores/dialogs';

type Ask = (item: Item) => Question | undefined;

/** Asks before a change to an item, as the item is now. Where `ask` has no question, it goes ahead. */
export function useConfirmOnItem() {
  const { run, reading } = useFreshRead((id: string) => call(api.getItem, { params: { id } }));

  const confirmOnItem = (id: string, ask: Ask, proceed: () => void) =>
    run(id, async (item) => {
      const question = ask(item);
      if (!question || (await confirm(question))) proceed();
    });

  return { confirmOnItem, checking: reading };
}
