import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Tappable, type TapProps } from './Tappable';
import { Text } from './Text';

const variants = {
  primary: { ground: 'bg-primary', color: 'onPrimary' },
  secondary: { ground: 'bg-brand-tint', color: 'brand' },
  quiet: { ground: 'bg-transparent', color: 'brand' },
  danger: { ground: 'bg-destructive', color: 'onPrimary' },
  quietDanger: { ground: 'bg-transparent', color: 'danger' },
} as const;

const sizes = {
  small: 'rounded-control px-3 py-2',
  regular: 'min-h-12 rounded-control px-4 py-2',
  large: 'min-h-14 rounded-card px-5 py-3',
};

interface ButtonProps extends TapProps {
  label: string;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  loading?: boolean;
  /** A fuller name, where the same label repeats down a list. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  onPress,
  className,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { ground, color } = variants[variant];
  return (
    <Tappable
      aria-busy={loading}
      // A busy button ignores presses but is not disabled, which would drop the keyboard's focus.
      onPress={() => loading || onPress()}
      className={clsx('flex-row items-center justify-center gap-2', ground, sizes[size], className)}
      {...props}>
      {loading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!loading && icon && <Icon name={icon} color={color} size={size === 'small' ? 18 : 20} />}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
