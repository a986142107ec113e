import { api } from '@folds/contract';

import { useRead } from '@/hooks/useRead';

export const useTrip = (id: string) => useRead(api.getTrip, { params: { id } });
