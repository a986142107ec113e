import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { palettes } from '@/theme/tokens';

const side = 208;
// Cameras expect dark on light, so the theme is not followed.
const { ink, card } = palettes.light;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))
  );
  return (
    <View accessible role="img" aria-label={label} className="overflow-hidden rounded-control">
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={card} />
        <Path d={squares.join('')} fill={ink} />
      </Svg>
    </View>
  );
}
