import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** Stands at the end of a row whose action is under way. */
export function Working() {
  return <ActivityIndicator aria-label="Working" color={usePalette().brand} className="w-11" />;
}
