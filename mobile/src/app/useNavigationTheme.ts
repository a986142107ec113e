import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';

import { usePalette } from '@/theme/usePalette';

export function useNavigationTheme(): Theme {
  const { brand, page, card, ink, line, destructive } = usePalette();
  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      primary: brand,
      background: page,
      card,
      text: ink,
      border: line,
      notification: destructive,
    },
  };
}
