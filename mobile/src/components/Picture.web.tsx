import type { PictureProps } from './Picture';

/** expo-image measures itself each time it is drawn, which makes the browser lay out the page. */
export function Picture({ source, fit }: PictureProps) {
  return (
    <img
      key={source?.uri}
      src={source?.uri}
      alt=""
      decoding="async"
      draggable={false}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
