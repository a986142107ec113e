import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { tints } from '@/theme/tints';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Says why there is nothing here. Its children are the buttons for what to do next. */
export function EmptyState({ icon, title, message, tone = 'brand', children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-80 grow items-center justify-center gap-2 self-center py-8">
      <View
        className={clsx('mb-2 h-20 w-20 items-center justify-center rounded-full', tints[tone])}>
        <Icon name={icon} size={36} color={tone} />
      </View>
      <Text variant="heading" level={2} className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-4 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}
