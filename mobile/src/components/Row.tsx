import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable, type TapProps } from './Tappable';
import { Text } from './Text';

export interface RowProps extends Partial<TapProps> {
  title: string;
  subtitle?: string;
  /** An Avatar, a Photo or an IconSquare. */
  leading?: ReactNode;
  /** A Pill, in the chevron's place. It drops under the text when the row is too narrow. */
  trailing?: ReactNode;
  /** A setting's current value, before the chevron. */
  value?: string;
  /** A control of its own at the row's end, outside the row's press. */
  action?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. `null` is nothing. */
  mark?: ReactNode;
  /** Set it, true or false, on rows that can be unread: only the unread are bold. */
  unread?: boolean;
  destructive?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  'aria-checked'?: boolean;
  'aria-label'?: string;
}

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  value,
  action,
  mark,
  unread,
  destructive,
  onPress,
  ...control
}: RowProps) {
  const look = clsx('min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4', !action && 'pr-4');
  const chevron = onPress && !control.disabled && !action && !trailing && (
    <Icon name="chevron-forward" size={18} color="edge" />
  );
  const content = (
    <>
      {leading ? (
        // Centred on a short row, and near the top of a tall one.
        <View
          className={clsx(
            'max-h-20 flex-row items-center gap-3 self-stretch',
            control.disabled && 'opacity-50'
          )}>
          {leading}
        </View>
      ) : null}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow basis-[7rem] gap-0.5">
          <Text
            variant={unread === false ? 'body' : 'strong'}
            color={control.disabled ? 'muted' : destructive ? 'danger' : 'ink'}>
            {title}
          </Text>
          {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        </View>
        {value ? (
          <Text variant="detail" className="max-w-full">
            {value}
          </Text>
        ) : null}
        {trailing ? <View className="max-w-full">{trailing}</View> : null}
      </View>
      {unread && (
        <View
          accessible
          role="img"
          aria-label="Unread"
          className="h-2.5 w-2.5 rounded-full bg-brand"
        />
      )}
      {mark === undefined ? chevron : mark}
    </>
  );

  return (
    <View className={clsx('flex-row items-center', action && 'pr-2')}>
      {onPress ? (
        <Tappable
          onPress={onPress}
          // The second line says why a row is disabled, so it must stay readable.
          dimsWhenDisabled={false}
          className={clsx(look, 'rounded-card web:-outline-offset-2')}
          {...control}>
          {content}
        </Tappable>
      ) : (
        <View className={look}>{content}</View>
      )}
      {action}
    </View>
  );
}
