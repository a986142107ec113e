import { clsx } from 'clsx';
import { type PropsWithChildren, use } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme/tokens';

import { InSheet } from './InSheet';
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
  // A sheet has a card's own colour, so there a line marks the edge.
  const outlined = use(InSheet);
  const look = {
    style: outlined ? undefined : shadows.card,
    className: clsx(
      'rounded-card bg-card',
      outlined && 'border border-line',
      padded ? 'p-4' : 'overflow-hidden',
      className
    ),
  };
  return onPress ? (
    <Tappable onPress={onPress} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}
