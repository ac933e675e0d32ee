import type { User } from '@shot-analysis/core';
import { api } from '@/services/api';
import { interruptedPick, type PickedClip } from '@/services/media/pick-clip';
import { userFiles } from '@/services/media/user-files';
import { userStorage } from '@/services/user-storage';
import { useDraft, type Draft } from '@/store/analysis-draft';
import { newId } from '@/utils/new-id';

const KEY = 'analysis-draft';

export const draftFiles = (user: User) => userFiles(user.id, 'draft');

/** Stores the draft, then removes every file that is not its clip. */
export async function storeDraft(user: User, draft: Draft | null): Promise<void> {
  useDraft.setState({ draft });
  await userStorage(user).setItem(KEY, JSON.stringify(draft));
  const files = draftFiles(user);
  for (const { name } of await files.list()) {
    if (name !== draft?.fileName) await files.remove(name);
  }
}

export async function changeDraft(user: User, change: Partial<Draft>): Promise<void> {
  const { draft } = useDraft.getState();
  if (!draft) return;
  const changed = { ...draft, ...change };
  useDraft.setState({ draft: changed });
  await userStorage(user).setItem(KEY, JSON.stringify(changed));
}

/** The draft of the last run, unless the system has cleared its clip away. */
export async function readStoredDraft(user: User): Promise<Draft | null> {
  const draft = JSON.parse((await userStorage(user).getItem(KEY)) ?? 'null') as Draft | null;
  return draft && (await draftFiles(user).uriOf(draft.fileName)) ? draft : null;
}

/** Moves a temporary file in among the user's own. It keeps its ending, by which a phone's player reads it. */
export async function keepClipFile(user: User, uri: string): Promise<Pick<Draft, 'fileName' | 'sizeBytes'>> {
  const fileName = newId() + (/\.\w{2,4}$/.exec(uri)?.[0] ?? '');
  return { fileName, sizeBytes: await draftFiles(user).adopt(fileName, uri) };
}

/** Takes back the bytes sent so far. If this fails, the server removes them itself after a day. */
export function withdrawUpload(draft: Draft | null): void {
  // After an unanswered confirmation this could delete an analysis that was paid for.
  if (draft?.target && !draft.confirming) api.delete(`/analyses/${draft.target.id}`).catch(() => {});
}

/** Makes this clip the draft in place of any earlier one. Null leaves none. */
export async function replaceDraft(user: User, clip: PickedClip | null): Promise<void> {
  const fresh = { compressed: false, target: null, credit: null, confirming: false };
  const draft = clip && { ...(await keepClipFile(user, clip.uri)), durationSec: clip.durationSec, ...fresh };
  withdrawUpload(useDraft.getState().draft);
  useDraft.setState({ outcome: null });
  await storeDraft(user, draft);
}

/** The draft to go on with at start: the stored one, or a clip that the camera gave while the app was closed. */
export async function openingDraft(user: User): Promise<Draft | null> {
  const stored = await readStoredDraft(user);
  // The picker opens only when there is no draft.
  if (stored) return stored;
  const pick = await interruptedPick();
  if (pick.kind !== 'picked') return null;
  await replaceDraft(user, pick.clip);
  return useDraft.getState().draft;
}
