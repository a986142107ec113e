import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import { columnWidth, fonts, type Palette, palettes } from './src/theme/tokens';

const kebab = (name: string) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const channels = (hex: string) =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const mapEntries = <Value>(
  source: Record<string, string>,
  change: (name: string, value: string) => [string, Value]
) => Object.fromEntries(Object.entries(source).map(([name, value]) => change(name, value)));

const variables = (palette: Palette) =>
  mapEntries(palette, (name, hex) => [`--color-${kebab(name)}`, channels(hex)]);

const forPhone = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';

/**
 * `basis-[7rem]` keeps room for words, so that what is beside them wraps. On a phone it would keep
 * none: a rem ignores the text size, and a row's one child that grows and shrinks loses its basis.
 */
const phoneBasis = plugin(({ matchUtilities }) => {
  matchUtilities({
    basis: (rems) => ({
      flexBasis: `fontScale(${parseFloat(rems) * 16})`,
      flexShrink: '0',
      maxWidth: '100%',
    }),
  });
});

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewind],
  // No `dark:` variant is used, and NativeWind's default mode throws in a development web build.
  darkMode: 'class',
  corePlugins: { flexBasis: !forPhone },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palettes.light, (name) => [
        kebab(name),
        `rgb(var(--color-${kebab(name)}) / <alpha-value>)`,
      ]),
    },
    // In pixels, so that a browser's larger text grows the words but not the gutters, as on a phone.
    spacing: mapEntries(defaultTheme.spacing, (step, size) => [
      step,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
    fontFamily: mapEntries(fonts, (name, family) => [name, [family, 'system-ui', 'sans-serif']]),
    extend: {
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
      maxWidth: { column: `${columnWidth}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      });
    }),
    ...(forPhone ? [phoneBasis] : []),
  ],
} satisfies Config;
