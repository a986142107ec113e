import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { fonts } from './tokens';

/** True once the app can be drawn. If a font fails to load, the system's stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.strong]: Inter_600SemiBold,
    [fonts.heavy]: Inter_700Bold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
