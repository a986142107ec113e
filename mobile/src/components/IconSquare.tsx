import { clsx } from 'clsx';
import { View } from 'react-native';

import { tints } from '@/theme/tints';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconSquare({ icon, tone = 'brand', size = 44 }: IconSquareProps) {
  return (
    <View
      style={{ width: size, height: size }}
      className={clsx('items-center justify-center rounded-control', tints[tone])}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
