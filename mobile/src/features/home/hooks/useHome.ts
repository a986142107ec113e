import { api } from '@folds/contract';
import { useEffect } from 'react';

import { forgetOtherFolds } from '@/features/folds/lostFolds';
import { useRead } from '@/hooks/useRead';

export function useHome() {
  const query = useRead(api.getHome);
  const { data, dataUpdatedAt } = query;
  useEffect(() => data && forgetOtherFolds(data.folds), [data, dataUpdatedAt]);
  return query;
}
