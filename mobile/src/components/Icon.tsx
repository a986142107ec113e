import Ionicons from '@expo/vector-icons/Ionicons';

import type { Color } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Always decoration: the text or the control around it carries the name. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
