import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { gutter } from '@/theme/tokens';

import { useFocusInView } from './useFocusInView';
import { useRefreshControl } from './useRefreshControl';
import { useScreenPadding } from './useScreenPadding';

interface ScreenScrollProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScroll({ onRefresh, children }: ScreenScrollProps) {
  return (
    <ScrollView
      {...useFocusInView()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: gutter, ...useScreenPadding() }}
      refreshControl={useRefreshControl(onRefresh)}>
      {children}
    </ScrollView>
  );
}
