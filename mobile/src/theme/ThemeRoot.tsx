import '../../global.css';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { usePalette } from './usePalette';

/** Loads the stylesheet, and makes the window and the status bar follow the theme. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const { page } = usePalette();
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  return (
    <View className="flex-1 bg-line/50">
      <StatusBar style="auto" />
      {children}
    </View>
  );
}
