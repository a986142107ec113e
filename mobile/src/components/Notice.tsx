import { clsx } from 'clsx';
import { View } from 'react-native';

import { tints } from '@/theme/tints';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Tappable, type TapProps } from './Tappable';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { useReadOut } from './useReadOut';

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is read out when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: TapProps & { label: string };
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  useReadOut(tone === 'danger' ? message : undefined);
  return (
    <View
      {...(tone === 'danger' && { role: 'alert', 'aria-live': 'polite' })}
      className={clsx('flex-row gap-2.5 rounded-control p-3', tints[tone])}>
      <Icon name={icon ?? toneIcons[tone]} color={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color={tone}>
          {message}
        </Text>
        {action && (
          <Tappable
            onPress={action.onPress}
            disabled={action.disabled}
            changes={action.changes}
            className="-mb-2.5 -mt-1 max-w-full justify-center self-start">
            <Text variant="label" color={tone} className="underline">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}
