import type { PhotoSize } from '@folds/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';

import { Icon } from './Icon';
import { Picture } from './Picture';

interface PhotoProps {
  /** A stored photo's path, or the local address of one just picked. Null shows the placeholder. */
  path: string | null | undefined;
  size: PhotoSize;
  /** Gives the photo its dimensions and corners. */
  className?: string;
  /** What screen readers call it. Without one they skip it. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Shows the thumbnail, which a list has usually fetched already, until the full size arrives. */
  thumbFirst?: boolean;
}

export function Photo({ path, size, className, label, fit = 'cover', thumbFirst }: PhotoProps) {
  const isStored = path?.startsWith('/media/');
  const stored = usePhotoSource(path && isStored ? path : undefined, size);
  const source = path && !isStored ? { uri: path } : stored.source;

  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      className={clsx('items-center justify-center overflow-hidden bg-neutral-tint', className)}>
      {!source && <Icon name="image-outline" size={size === 'full' ? 40 : 20} color="edge" />}
      {thumbFirst && <Photo path={path} size="thumb" fit={fit} className="absolute inset-0" />}
      {source && (
        <Picture key={stored.failures} source={source} onError={stored.onError} fit={fit} />
      )}
    </View>
  );
}
