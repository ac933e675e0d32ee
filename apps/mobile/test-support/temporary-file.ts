import { File, Paths } from 'expo-file-system';

let made = 0;

/** A file such as the picker or the compressor leaves, in the file system that expo-file-system keeps for tests. */
export function temporaryFile(content: string): string {
  const file = new File(Paths.cache, `temporary-${++made}.mov`);
  file.create();
  file.write(content);
  return file.uri;
}
