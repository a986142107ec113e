import { api, type Home } from '@folds/contract';
import { useEffect, useState } from 'react';

import { useRead } from '@/hooks/useRead';
import { useScreenFocused } from '@/hooks/useScreenFocused';
import { keyOf, queryClient } from '@/services/cache';

import { useLostFold } from '../lostFolds';

import { useReturnHome } from './useReturnHome';

const onHome = (id: string) =>
  queryClient.getQueryData<Home>(keyOf(api.getHome))?.folds.find((fold) => fold.id === id);

/** The Fold that a screen is about. If it turns out not to be mine, the screen gives way to Home. */
export function useFold(id: string) {
  const { data: fresh, error, refetch } = useRead(api.getFold, { params: { id } });
  const [fold, setFold] = useState(() => onHome(id));
  if (fresh && fresh !== fold) setFold(fresh);

  const returnHome = useReturnHome(id);
  const isLost = useScreenFocused() && error?.gone;
  const name = fold?.name;
  useEffect(() => {
    if (!isLost) return;
    useLostFold.setState({ lost: { name } });
    returnHome();
  }, [isLost, name, returnHome]);

  return { data: fold, error, refetch };
}
