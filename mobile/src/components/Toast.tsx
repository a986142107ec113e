import { clsx } from 'clsx';
import { View } from 'react-native';

import { hideToast, type ToastMessage } from '@/stores/toasts';
import { tints } from '@/theme/tints';
import { shadows } from '@/theme/tokens';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

export function Toast({ message, tone = 'neutral', onPress }: ToastMessage) {
  const look = clsx('min-h-12 flex-row items-center gap-2 rounded-card px-3 py-2.5', tints[tone]);
  const content = (
    <>
      <Icon name={toneIcons[tone]} color={tone} />
      <Text variant="label" className="flex-1">
        {message}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View className={look} style={shadows.floating}>
        {content}
      </View>
    );
  }

  const open = () => {
    hideToast();
    onPress();
  };
  return (
    <Tappable className={look} style={shadows.floating} onPress={open}>
      {content}
      <Icon name="chevron-forward" size={18} color={tone} />
    </Tappable>
  );
}
