import type { Readable } from 'node:stream';

/** Both ends count. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where videos and thumbnails live. A key is written once and never changed. */
export interface Storage {
  /** Resolves once the copy would survive a power cut. */
  put(key: string, localPath: string): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** A key that is not there is fine. */
  remove(key: string): Promise<void>;
}

/** Whether `read` failed because nothing is stored under the key, on disk or in S3. */
export function isMissingFile({ code, name }: NodeJS.ErrnoException): boolean {
  return code === 'ENOENT' || name === 'NoSuchKey';
}
