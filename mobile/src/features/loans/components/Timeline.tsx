import type { Loan } from '@folds/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/services/dates';

import { timelineOf, type Line, type Stage } from '../timeline';

import { Quote } from './Quote';

const markers = {
  done: { name: 'Done', ground: 'bg-success-tint', icon: 'checkmark', color: 'success' },
  stopped: { name: 'Stopped', ground: 'bg-neutral-tint', icon: 'close', color: 'neutral' },
  current: { name: 'Now', ground: 'bg-primary', icon: null, color: 'onPrimary' },
  ahead: { name: 'Not reached', ground: 'bg-neutral-tint', icon: null, color: 'neutral' },
} as const;

function Marker({ progress, number }: { progress: Stage['progress']; number: number }) {
  const { name, ground, icon, color } = markers[progress];
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      className={clsx('h-7 w-7 items-center justify-center rounded-full', ground)}>
      {icon ? (
        <Icon name={icon} size={18} color={color} />
      ) : (
        <Text variant="label" color={color} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

function Happening({ text, at, note }: Line) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="detail" color={at ? 'ink' : 'muted'} className="shrink grow basis-[8rem]">
          {text}
        </Text>
        {at && <Text variant="caption">{formatDateTime(at)}</Text>}
      </View>
      {note ? <Quote text={note} /> : null}
    </View>
  );
}

export function Timeline({ loan }: { loan: Loan }) {
  const stages = timelineOf(loan);
  return (
    <Card>
      <View role="list" aria-label="Steps">
        {stages.map(({ title, progress, lines }, index) => {
          const last = index === stages.length - 1;
          return (
            <View key={title} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <Marker progress={progress} number={index + 1} />
                {!last && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
              </View>
              <View className={clsx('flex-1 gap-2.5 pt-0.5', !last && 'pb-5')}>
                <Text variant="strong" color={progress === 'ahead' ? 'muted' : 'ink'}>
                  {title}
                </Text>
                {lines.map((line, place) => (
                  <Happening key={place} {...line} />
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
