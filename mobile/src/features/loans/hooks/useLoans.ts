import { api, type LoanTab } from '@folds/contract';

import { usePages } from '@/hooks/usePages';

export const useLoans = (tab: LoanTab) => usePages(api.listLoans, { query: { tab } });
