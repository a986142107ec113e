import { clsx } from 'clsx';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/Photo';

export const photoShapes = {
  wide: { frame: 'aspect-[4/3] w-full', corners: 'rounded-card' },
  round: { frame: 'h-32 w-32', corners: 'rounded-full' },
  tile: { frame: 'aspect-square w-[48%]', corners: 'rounded-control' },
};

interface PhotoPreviewProps {
  path: string;
  label: string;
  shape: keyof typeof photoShapes;
  onRemove?: () => void;
}

export function PhotoPreview({ path, label, shape, onRemove }: PhotoPreviewProps) {
  const { frame, corners } = photoShapes[shape];
  return (
    <View className={frame}>
      <Photo
        path={path}
        size={shape === 'wide' ? 'full' : 'thumb'}
        label={label}
        className={clsx('flex-1', corners)}
      />
      {onRemove && (
        <View
          className={clsx(
            'absolute rounded-full bg-scrim/60',
            shape === 'round' ? '-right-2 -top-1' : 'right-1 top-1'
          )}>
          <IconButton
            icon="close"
            color="onPrimary"
            label={`Remove ${label.toLowerCase()}`}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}
