// JavaScript, because a worker thread loads this file as it is, from the sources too.
import decode from 'heic-decode';
import sharp from 'sharp';

/**
 * One of a HEIC file's pictures as an upright JPEG that fits within `edge`, with no visible loss.
 * @param {import('./heic').HeicTask} task
 */
export default async function convert({ file, page, edge }) {
  const pages = await decode.all({ buffer: file });
  try {
    const picture = pages[page];
    if (!picture) throw new Error('The file lacks its main picture.');
    const { data, width, height } = await picture.decode();
    return await sharp(data, { raw: { width, height, channels: 4 } })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
      .toBuffer();
  } finally {
    // The library's published types leave this out.
    /** @type {typeof pages & { dispose(): void }} */ (pages).dispose();
  }
}
