import { Directory, File, Paths } from 'expo-file-system';
import type { Shelf, UserFiles } from './user-files.types';

/** The cache folder is left out of the phone's cloud backup, where a child's videos should not end up. */
const folderOf = (userId: string) => new Directory(Paths.cache, 'users', userId);

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function userFiles(userId: string, shelf: Shelf): UserFiles {
  const folder = new Directory(folderOf(userId), shelf);
  const fileOf = (name: string) => new File(folder, name);
  function writable(name: string): File {
    folder.create({ intermediates: true, idempotent: true });
    return fileOf(name);
  }

  return {
    async adopt(name, temporaryUri) {
      await new File(temporaryUri).move(writable(name), { overwrite: true });
      return fileOf(name).size;
    },
    async download(name, url) {
      // Android leaves half a file behind when a download breaks off.
      const partial = `${name}.part`;
      try {
        await File.downloadFileAsync(url, writable(partial), { idempotent: true });
        await fileOf(partial).move(fileOf(name), { overwrite: true });
      } finally {
        deleteIfThere(fileOf(partial));
      }
    },
    async writeText(name, text) {
      const file = writable(name);
      file.create({ overwrite: true });
      file.write(text);
    },
    readText: async (name) => (fileOf(name).exists ? fileOf(name).text() : null),
    uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),
    list: async () =>
      (folder.exists ? folder.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, sizeBytes: file.size, savedAt: file.lastModified ?? 0 })),
    remove: async (name) => deleteIfThere(fileOf(name)),
  };
}

export async function eraseUserFiles(userId: string): Promise<void> {
  deleteIfThere(folderOf(userId));
}

/** Removes a copy that the picker, the compressor or a capture made for the app. */
export function discardTemporary(uri: string): void {
  deleteIfThere(new File(uri));
}
