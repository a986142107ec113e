import { clsx } from 'clsx';
import { Text, View } from 'react-native';

import { tints } from '@/theme/tints';
import { fonts } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { initials } from './initials';
import { Photo } from './Photo';

const tones = ['brand', 'info', 'success', 'warning'] as const;

/** The same name always gets the same colour. */
const toneFor = (name: string) =>
  tones[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % tones.length] ?? 'brand';

interface AvatarProps {
  name: string;
  path?: string | null;
  size?: number;
}

/** A round photo, or initials. Screen readers skip it, because the name is always beside it. */
export function Avatar({ name, path, size = 44 }: AvatarProps) {
  const palette = usePalette();
  const tone = toneFor(name);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={clsx('items-center justify-center overflow-hidden rounded-full', tints[tone])}>
      {path ? (
        <Photo path={path} size="thumb" className="h-full w-full" />
      ) : (
        <Text
          allowFontScaling={false}
          style={{ fontFamily: fonts.strong, fontSize: size * 0.36, color: palette[tone] }}>
          {initials(name)}
        </Text>
      )}
    </View>
  );
}
