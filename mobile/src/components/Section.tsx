import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import type { TapProps } from './Tappable';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TapProps & { label: string; icon?: IconName };
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" level={2} className="shrink">
          {title}
        </Text>
        {action && <Button variant="quiet" size="small" className="-mx-3 -my-2" {...action} />}
      </View>
      {children}
    </View>
  );
}
