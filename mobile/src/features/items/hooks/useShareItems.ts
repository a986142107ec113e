import { api } from '@folds/contract';

import { useChange } from '@/hooks/useChange';

export const useShareItems = () => useChange(api.shareItems, { updates: api.getFold });
