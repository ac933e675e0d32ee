import type { Analysis } from '@shot-analysis/core';
import { api } from '@/services/api';
import { userFiles } from '@/services/media/user-files';
import type { SavedFile } from '@/services/media/user-files.types';
import { useSession } from '@/store/session';

export const SAVED_BYTES_CAP = 200 * 1024 * 1024;

const ENDINGS = { result: '.json', video: '.mp4', thumbnail: '.jpg' };
export type MediaKind = 'video' | 'thumbnail';

const shelfOf = (userId: string) => userFiles(userId, 'analyses');
const idOf = ({ name }: SavedFile) => name.slice(0, name.indexOf('.'));

const deleted = new Set<string>();
const downloads = new Map<string, Promise<void>>();

/** A file that arrives after a deletion or a sign-out must not stay. */
async function saveIfStillWanted(userId: string, id: string, name: string, save: () => Promise<void>): Promise<void> {
  const isWanted = () => {
    const { signedIn, user } = useSession.getState();
    return signedIn && user?.id === userId && !deleted.has(id);
  };
  if (!isWanted()) return;
  await save();
  if (!isWanted()) await shelfOf(userId).remove(name);
}

/** What must go to come under the cap: the videos that were saved longest ago, and the small files only after them. */
export function filesOverCap(files: SavedFile[], capBytes: number): SavedFile[] {
  const isVideo = ({ name }: SavedFile) => Number(name.endsWith(ENDINGS.video));
  let kept = 0;
  return [...files]
    .sort((a, b) => isVideo(a) - isVideo(b) || b.savedAt - a.savedAt)
    .filter((file) => (kept += file.sizeBytes) > capBytes);
}

async function removeFiles(userId: string, choose: (files: SavedFile[]) => SavedFile[]): Promise<void> {
  const shelf = shelfOf(userId);
  for (const { name } of choose(await shelf.list())) await shelf.remove(name);
}

/** A result holds its whole replay, which is too large for the stored query cache. A full disk only costs the copy. */
export async function saveResult(userId: string, analysis: Analysis): Promise<void> {
  const name = analysis.id + ENDINGS.result;
  const write = () => shelfOf(userId).writeText(name, JSON.stringify(analysis));
  await saveIfStillWanted(userId, analysis.id, name, write).catch(() => {});
}

export function readSavedResult(userId: string, id: string): Promise<Analysis | null> {
  return shelfOf(userId)
    .readText(id + ENDINGS.result)
    .then((text) => JSON.parse(text ?? 'null') as Analysis | null)
    .catch(() => null);
}

export async function hasSavedResult(userId: string, id: string): Promise<boolean> {
  return (await shelfOf(userId).uriOf(id + ENDINGS.result)) !== null;
}

async function download(userId: string, id: string, kind: MediaKind, link: string): Promise<void> {
  const name = id + ENDINGS[kind];
  await saveIfStillWanted(userId, id, name, () => shelfOf(userId).download(name, api.url(link)));
  if (kind === 'video') await removeFiles(userId, (files) => filesOverCap(files, SAVED_BYTES_CAP));
}

/**
 * The address of a video or thumbnail on this device, fetched from `link` if it is not here yet. When it cannot be
 * saved it is played from the server. Null when it is not here and there is no link.
 */
export async function mediaUri(
  userId: string,
  id: string,
  kind: MediaKind,
  link: string | null,
): Promise<string | null> {
  const name = id + ENDINGS[kind];
  try {
    const saved = await shelfOf(userId).uriOf(name);
    if (saved || !link) return saved;
    // One download of a file at a time, whoever asks.
    const pending = downloads.get(name) ?? download(userId, id, kind, link).finally(() => downloads.delete(name));
    downloads.set(name, pending);
    await pending;
    return await shelfOf(userId).uriOf(name);
  } catch {
    return link && api.url(link);
  }
}

export async function forgetAnalysis(userId: string, id: string): Promise<void> {
  deleted.add(id);
  await removeFiles(userId, (files) => files.filter((file) => idOf(file) === id));
}

/** Removes what was deleted on another device. `ids` are all the analyses that there were at the moment `asOf`. */
export function forgetAllBut(userId: string, ids: Set<string>, asOf: number): Promise<void> {
  return removeFiles(userId, (files) => files.filter((file) => !ids.has(idOf(file)) && file.savedAt < asOf));
}
