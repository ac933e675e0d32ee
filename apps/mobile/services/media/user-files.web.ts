import { openDB, type DBSchema } from 'idb';
import type { SavedFile, Shelf, UserFiles } from './user-files.types';

interface FileDatabase extends DBSchema {
  files: { key: string; value: SavedFile & { content: Blob } };
}

/** IndexedDB, because the Cache and file APIs are missing on a page served over plain HTTP on a home network. */
let opening: ReturnType<typeof openDB<FileDatabase>> | undefined;
const database = () =>
  (opening ??= openDB<FileDatabase>('user-files', 1, { upgrade: (created) => created.createObjectStore('files') }));

const keysUnder = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** One address for each file, so that a player is not reloaded by asking again. */
const addresses = new Map<string, string>();

function revoke(key: string): void {
  discardTemporary(addresses.get(key) ?? '');
  addresses.delete(key);
}

async function fetchContent(url: string): Promise<Blob> {
  // The browser's own cache would keep a copy that signing out cannot erase.
  const reply = await fetch(url, { cache: 'no-store' });
  if (!reply.ok || reply.headers.get('content-type')?.includes('text/html'))
    throw new Error('The file was not served.');
  return reply.blob();
}

export function userFiles(userId: string, shelf: Shelf): UserFiles {
  const prefix = `${userId}/${shelf}/`;
  const read = async (name: string) => (await (await database()).get('files', prefix + name))?.content;
  async function write(name: string, content: Blob): Promise<void> {
    const file = { name, content, sizeBytes: content.size, savedAt: Date.now() };
    await (await database()).put('files', file, prefix + name);
    revoke(prefix + name);
  }

  return {
    async adopt(name, temporaryUri) {
      const content = await fetchContent(temporaryUri);
      await write(name, content);
      discardTemporary(temporaryUri);
      return content.size;
    },
    download: async (name, url) => write(name, await fetchContent(url)),
    writeText: (name, text) => write(name, new Blob([text])),
    readText: async (name) => (await read(name))?.text() ?? null,
    async uriOf(name) {
      const content = await read(name);
      if (!content) return null;
      const address = addresses.get(prefix + name) ?? URL.createObjectURL(content);
      addresses.set(prefix + name, address);
      return address;
    },
    list: async () => (await database()).getAll('files', keysUnder(prefix)),
    async remove(name) {
      await (await database()).delete('files', prefix + name);
      revoke(prefix + name);
    },
  };
}

export async function eraseUserFiles(userId: string): Promise<void> {
  await (await database()).delete('files', keysUnder(`${userId}/`));
  [...addresses.keys()].filter((key) => key.startsWith(`${userId}/`)).forEach(revoke);
}

export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}
