import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme/tokens';

import { Tappable } from './Tappable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** False lets a photo or rows run to the card's rounded edge. */
  padded?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Card({ onPress, padded = true, className, ...props }: CardProps) {
  const look = {
    style: shadows.card,
    className: clsx('rounded-card bg-card', padded ? 'p-4' : 'overflow-hidden', className),
  };
  return onPress ? (
    <Tappable onPress={onPress} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}
