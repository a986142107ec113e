import { use, useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Clearance } from './useScreenPadding';

/** Pull to refresh for a list or a scroll view. It spins only for a pull, until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const { top } = use(Clearance);
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      progressViewOffset={top}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.card}
    />
  );
}
