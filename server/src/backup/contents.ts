import { z } from 'zod';

import { isPhotoKey } from '../features/media/photo-files';

import type { Entry } from './archive';

export const MANIFEST = 'manifest.json';

const manifestShape = z.object({
  format: z.literal(1),
  release: z.string(),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
  /** Each table's columns, in the order of its rows' values. */
  tables: z.record(z.string(), z.array(z.string())),
  /** The last value of each sequence that has given one. */
  sequences: z.record(z.string(), z.string()),
  /** How many entries follow this one. */
  entries: z.int().nonnegative(),
});
export type Manifest = z.infer<typeof manifestShape>;

/** The manifest that an entry holds, or undefined if it is anything else. */
export function asManifest({ name, content }: Entry): Manifest | undefined {
  try {
    return name === MANIFEST ? manifestShape.parse(JSON.parse(content.toString())) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * The folders of an archive. `rows/TABLE/N.json` holds some rows, and the others end in the key of
 * a photo's file: `photos` holds the file, `shared` its hash in a daily backup, and two are empty.
 * `pending` was still being uploaded, and `missing` should have been there and was not.
 */
const photoFolder = z.enum(['photos', 'shared', 'pending', 'missing']);
type PhotoFolder = z.infer<typeof photoFolder>;

export const photoEntry = (
  folder: PhotoFolder,
  key: string,
  content: Buffer = Buffer.alloc(0)
) => ({
  name: `${folder}/${key}`,
  content,
});

export const rowsEntry = (table: string, batch: number, rows: string[]): Entry => ({
  name: `rows/${table}/${batch}.json`,
  content: Buffer.from(`[\n${rows.join(',\n')}\n]\n`),
});

export const countRows = ({ content }: Entry) =>
  (JSON.parse(content.toString()) as unknown[]).length;

/** What an entry holds. Only a well-formed key comes out, so no name can lead out of the store. */
export function identify({ name }: Entry) {
  const table = /^rows\/(\w+)\/\d+\.json$/.exec(name)?.[1];
  if (table) return { folder: 'rows', table } as const;
  const [first, ...rest] = name.split('/');
  const [folder, key] = [photoFolder.safeParse(first).data, rest.join('/')];
  return folder && isPhotoKey(key) ? { folder, key } : undefined;
}
