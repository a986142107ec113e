import { useColorScheme } from 'react-native';

import { type Palette, palettes } from './tokens';

/** The current theme's colours, for props that take a value rather than a class. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
