import { type PropsWithChildren, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { gutter } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { useScreenPadding } from './useScreenPadding';

interface ScreenScrollProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScroll({ onRefresh, children }: ScreenScrollProps) {
  const palette = usePalette();
  const padding = useScreenPadding();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: gutter, ...padding }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={palette.brand}
            colors={[palette.brand]}
            progressBackgroundColor={palette.card}
          />
        )
      }>
      {children}
    </ScrollView>
  );
}
