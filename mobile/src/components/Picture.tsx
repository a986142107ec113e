import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { PhotoSource } from '@/hooks/usePhotoSource';

export interface PictureProps extends Omit<PhotoSource, 'failures'> {
  fit: 'cover' | 'contain';
}

/** The pixels of a Photo, which fill its frame. */
export function Picture({ source, onError, fit }: PictureProps) {
  return (
    <Image
      source={source}
      onError={onError}
      recyclingKey={source?.uri}
      cachePolicy="memory-disk"
      contentFit={fit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
