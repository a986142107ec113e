import type { Readable } from 'node:stream';

export interface StoredFile {
  bytes: number;
  stream: Readable;
}

/** Where files are kept. A key is a relative path that the server chose, never a user's text. */
export interface FileStore {
  /** The whole file is on stable storage when this resolves. No reader ever sees part of it. */
  write(key: string, content: Buffer): Promise<void>;
  read(key: string): Promise<StoredFile | undefined>;
  /** Removing a file that is not there is not an error. */
  remove(key: string): Promise<void>;
}
