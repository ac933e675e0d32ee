export interface SavedFile {
  name: string;
  sizeBytes: number;
  /** Milliseconds since 1970. */
  savedAt: number;
}

/** `draft` holds the clip that waits to be sent, and `analyses` what was saved for offline use. */
export type Shelf = 'draft' | 'analyses';

/** One shelf of one user's private files. The system may empty it when the device runs out of room. */
export interface UserFiles {
  /** Takes over a temporary file, leaving no copy behind, and gives its size in bytes. */
  adopt(name: string, temporaryUri: string): Promise<number>;
  /** Saves the whole file or nothing. */
  download(name: string, url: string): Promise<void>;
  writeText(name: string, text: string): Promise<void>;
  readText(name: string): Promise<string | null>;
  /** An address that a player or an image can load, or null when there is no such file. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<SavedFile[]>;
  remove(name: string): Promise<void>;
}
