import { api } from '@folds/contract';

import { usePages } from '@/hooks/usePages';

const rowsAtATime = 5;

export const useItemLoans = (id: string, enabled: boolean) =>
  usePages(api.listItemLoans, { params: { id }, query: { limit: rowsAtATime } }, { enabled });
