import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

export const waveHeight = 32;

/** The header's violet: solid for `solidHeight`, then two waves that stretch to any width. */
export function WaveBackdrop({ solidHeight }: { solidHeight: number }) {
  const palette = usePalette();
  // Screens beneath this one stay in the page, and a shared id would point at their hidden gradient.
  const gradient = useId().replace(/\W/g, '');
  const height = solidHeight + waveHeight;
  const fill = `url(#${gradient})`;

  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      width="100%"
      height={height}
      viewBox={`0 ${-solidHeight} 400 ${height}`}
      preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="0.6">
          <Stop offset="0" stopColor={palette.primary} />
          <Stop offset="1" stopColor={palette.primaryDeep} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M0 ${-solidHeight}V24C48 35 112 32 176 22S322 12 400 28V${-solidHeight}Z`}
        fill={fill}
        opacity={0.28}
      />
      <Path
        d={`M0 ${-solidHeight}V8C64 26 132 22 204 12S338 0 400 14V${-solidHeight}Z`}
        fill={fill}
      />
    </Svg>
  );
}
