import { tints } from './tints';
import { palettes } from './tokens';

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tones = Object.keys(tints);
const on = (grounds, colors) => grounds.flatMap((ground) => colors.map((color) => [color, ground]));

const textPairs = [
  ...on(['page', 'card'], ['ink', 'muted', ...tones]),
  ...on(['primary', 'primaryDeep', 'destructive'], ['onPrimary']),
  ...tones.flatMap((tone) => on([`${tone}Tint`], [tone, 'ink'])),
];

describe.each(Object.entries(palettes))('the %s theme', (_, palette) => {
  test.each(textPairs)('%s text is readable on %s', (color, ground) => {
    expect(contrast(palette[color], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['page', 'card'])('the edge of a control can be seen on %s', (ground) => {
    expect(contrast(palette.edge, palette[ground])).toBeGreaterThanOrEqual(3);
  });
});
