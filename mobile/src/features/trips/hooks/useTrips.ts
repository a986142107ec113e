import { api } from '@folds/contract';

import { usePages } from '@/hooks/usePages';

export const useTrips = () => usePages(api.listTrips, { query: {} });
