// Renders every icon from src/assets/mark.svg. Run: npx tsx mobile/scripts/render-icons.mts
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { palettes } from '../src/theme/tokens';

const asset = (name: string) => fileURLToPath(new URL(`../src/assets/${name}`, import.meta.url));
const mark = await readFile(asset('mark.svg'), 'utf8');
const { primary, primaryDeep } = palettes.light;

const tile = (radius: number) => `
  <linearGradient id="violet" x2="1" y2="1">
    <stop stop-color="${primary}"/><stop offset="1" stop-color="${primaryDeep}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#violet)"/>`;

/** `share` is how much of the picture's width the mark takes. */
const icons = [
  { name: 'icon.png', size: 1024, share: 0.66, ground: tile(0), opaque: true },
  { name: 'logo.png', size: 384, share: 0.66, ground: tile(23) },
  { name: 'favicon.png', size: 96, share: 0.76, ground: tile(23) },
  { name: 'adaptive-icon.png', size: 1024, share: 0.46 },
  { name: 'notification-icon.png', size: 96, share: 1 },
];

for (const { name, size, share, ground = '', opaque } of icons) {
  const margin = (1 - share) * 50;
  const placed = mark.replace('<svg', '<svg width="100" height="100"');
  const picture = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
        ${ground}<g transform="translate(${margin} ${margin}) scale(${share})">${placed}</g>
      </svg>`)
  );
  // The App Store refuses an icon with an alpha channel.
  await (opaque ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(asset(name));
}
