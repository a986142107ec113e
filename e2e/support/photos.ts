import { createHash } from 'node:crypto';

import sharp from 'sharp';

/** A JPEG of a simple landscape. Each `subject` has colours of its own. */
export function makePhoto(subject = 'photo', width = 800, height = 600): Promise<Buffer> {
  const hue = createHash('sha256').update(subject).digest().readUInt16BE() % 360;
  const scene = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 80 60" preserveAspectRatio="xMidYMid slice">
      <rect width="80" height="60" fill="hsl(${hue}, 65%, 78%)"/>
      <circle cx="52" cy="20" r="9" fill="hsl(${hue + 50}, 85%, 62%)"/>
      <path d="M0 60V46l26-24 22 24 10-9 22 17v6z" fill="hsl(${hue}, 45%, 36%)"/>
    </svg>`;
  return sharp(Buffer.from(scene)).jpeg().toBuffer();
}
