import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Color } from '@/theme/tokens';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable, type TapProps } from './Tappable';

interface IconButtonProps extends TapProps {
  icon: IconName;
  label: string;
  /** Use `onPrimary` in the header. */
  color?: Color;
  badge?: number;
}

export function IconButton({ icon, label, color = 'muted', badge = 0, ...props }: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      className={clsx(
        'items-center justify-center rounded-full web:-outline-offset-2',
        color === 'onPrimary' && 'web:outline-on-primary'
      )}
      {...props}>
      <Icon name={icon} size={24} color={color} />
      <View className="absolute -right-1.5 -top-0.5">
        <Badge count={badge} />
      </View>
    </Tappable>
  );
}
