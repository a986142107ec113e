import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';

import type { PhotoOrigin } from '../picking';

const origins = [
  { origin: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { origin: 'library', label: 'Choose photo', icon: 'images-outline' },
] as const;

interface PhotoSourcesProps {
  /** Fills the place of a photo that is yet to be picked, since that is where people tap. */
  large: boolean;
  invalid: boolean;
  picking?: PhotoOrigin;
  onPick: (origin: PhotoOrigin) => void;
}

export function PhotoSources({ large, invalid, picking, onPick }: PhotoSourcesProps) {
  const { brand } = usePalette();
  return (
    <View className="flex-row flex-wrap gap-2">
      {origins.map(({ origin, label, icon }) => {
        const busy = picking === origin;
        return large ? (
          <Tappable
            key={origin}
            aria-busy={busy}
            onPress={() => busy || onPick(origin)}
            className={clsx(
              'flex-1 items-center justify-center gap-2 rounded-card border border-dashed bg-brand-tint px-2 py-7',
              invalid ? 'border-danger' : 'border-brand'
            )}>
            <View aria-hidden className="h-8 justify-center">
              {busy ? (
                <ActivityIndicator color={brand} />
              ) : (
                <Icon name={icon} size={32} color="brand" />
              )}
            </View>
            <Text variant="label" color="brand" className="text-center">
              {label}
            </Text>
          </Tappable>
        ) : (
          <Button
            key={origin}
            label={label}
            icon={icon}
            variant="secondary"
            size="small"
            className="grow"
            loading={busy}
            onPress={() => onPick(origin)}
          />
        );
      })}
    </View>
  );
}
