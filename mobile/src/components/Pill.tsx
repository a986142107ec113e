import { clsx } from 'clsx';
import { View } from 'react-native';

import { tints } from '@/theme/tints';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  return (
    // The outer row keeps the pill as wide as its word, whichever way its parent runs.
    <View className="max-w-full flex-row">
      <View
        className={clsx('shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1', tints[tone])}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="tag" color={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
