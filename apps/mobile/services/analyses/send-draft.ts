import {
  clipSizeProblem,
  type Analysis,
  type ConfirmAnalysis,
  type UploadTarget,
  type User,
} from '@shot-analysis/core';
import { onlineManager } from '@tanstack/react-query';
import { api, ApiError, isUnreachable, messageOf } from '@/services/api';
import { compressClip } from '@/services/media/compress-clip';
import { discardTemporary } from '@/services/media/user-files';
import { useDraft, type Draft, type SendOutcome, type SendProgress } from '@/store/analysis-draft';
import { changeDraft, draftFiles, keepClipFile, storeDraft, withdrawUpload } from './draft';
import { refreshAnalyses } from './queries';
import { uploadClip } from './upload-clip';
import { watchAnalysis } from './watch-analysis';

const RETRY_MS = 1000;
/** A lost network is waited out for as long as it takes. These are the tries for a server that answers badly. */
const MOST_TRIES = 4;
/** The server puts the parts together and reads the clip before it answers. */
const CONFIRM_TIMEOUT_MS = 60_000;
/** The server holds other bytes than the app thought, so it is asked again. */
const OUT_OF_STEP = ['wrong_offset', 'upload_incomplete', 'upload_sealed'];
/** Sending this clip again cannot succeed. */
const BAD_CLIP = ['unreadable_video', 'clip_too_large', 'clip_length', 'clip_gone'];

let sending: AbortController | undefined;

/** One attempt to send. Each step starts from the stored draft, so a later attempt skips what is done. */
function stepsFor(user: User, signal: AbortSignal) {
  function draft(): Draft {
    const current = useDraft.getState().draft;
    if (signal.aborted || !current) throw new ApiError({ code: 'cancelled', message: 'Cancelled.' });
    return current;
  }
  const transfer = (step: SendProgress['step']) => ({
    signal,
    onProgress: (share: number) => signal.aborted || useDraft.setState({ progress: { step, share } }),
  });
  async function clipUri(): Promise<string> {
    const uri = await draftFiles(user).uriOf(draft().fileName);
    if (uri) return uri;
    throw new ApiError({ code: 'clip_gone', message: 'The clip is no longer on this device. Choose it again.' }, 410);
  }

  async function compress(): Promise<void> {
    if (draft().compressed) return;
    const original = { uri: await clipUri(), durationSec: draft().durationSec };
    const smaller = await compressClip(original, transfer('compressing'));
    if (smaller && signal.aborted) discardTemporary(smaller);
    const file = smaller && !signal.aborted ? await keepClipFile(user, smaller) : {};
    await storeDraft(user, { ...draft(), ...file, compressed: true });
  }

  async function announce(): Promise<UploadTarget> {
    const { sizeBytes, durationSec } = draft();
    const tooLarge = clipSizeProblem(sizeBytes);
    if (tooLarge) throw new ApiError({ code: 'clip_too_large', message: tooLarge }, 413);
    const target = await api.post<UploadTarget>('/analyses', { sizeBytes, durationSec }, { signal });
    await storeDraft(user, { ...draft(), target });
    return target;
  }

  return async function attempt(credit: ConfirmAnalysis): Promise<Analysis> {
    await compress();
    const { id, uploadUrl } = draft().target ?? (await announce());
    await uploadClip(uploadUrl, { uri: await clipUri(), sizeBytes: draft().sizeBytes }, transfer('uploading'));
    transfer('confirming').onProgress(1);
    await storeDraft(user, { ...draft(), confirming: true });
    return api.post<Analysis>(`/analyses/${id}/confirm`, credit, { signal, timeout: CONFIRM_TIMEOUT_MS });
  };
}

async function waitForServer(signal: AbortSignal): Promise<void> {
  do await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  while (!onlineManager.isOnline() && !signal.aborted);
}

/** Null when it was stopped. */
async function sendUntilAnswered(
  user: User,
  credit: ConfirmAnalysis,
  signal: AbortSignal,
): Promise<SendOutcome | null> {
  const attempt = stepsFor(user, signal);
  for (let tries = 0; !signal.aborted; await waitForServer(signal)) {
    try {
      const analysis = await attempt(credit);
      if (signal.aborted) return null;
      watchAnalysis(user.id, analysis.id);
      await storeDraft(user, null);
      return { kind: 'started', analysisId: analysis.id };
    } catch (error) {
      const { status = 500, code = '' } = error instanceof ApiError ? error : {};
      // A forced sign-out leaves the draft as it is, to go on at the next sign-in.
      if (signal.aborted || status === 401) return null;
      if (isUnreachable(error)) continue;

      // The server removes an upload that has waited for a day, and it then starts again from the first byte.
      const isSweptAway = status === 404 && !useDraft.getState().draft?.confirming;
      if (status === 404) await changeDraft(user, { target: null });
      if (status < 500) await changeDraft(user, { confirming: false });
      if ((isSweptAway || status >= 500 || OUT_OF_STEP.includes(code)) && ++tries < MOST_TRIES) continue;

      if (BAD_CLIP.includes(code)) {
        withdrawUpload(useDraft.getState().draft);
        await storeDraft(user, null);
      }
      await changeDraft(user, { credit: null });
      return { kind: status === 402 ? 'no_credit' : 'refused', message: messageOf(error) };
    }
  }
  return null;
}

/** Compresses, uploads and confirms the draft, whichever screen the player is on. The outcome goes to `useDraft`. */
export async function sendDraft(user: User, credit: ConfirmAnalysis): Promise<void> {
  if (sending) return;
  const { signal } = (sending = new AbortController());
  const step = useDraft.getState().draft?.confirming ? 'confirming' : 'uploading';
  useDraft.setState({ progress: { step, share: 0 }, outcome: null });

  const outcome = await changeDraft(user, { credit })
    .then(() => sendUntilAnswered(user, credit, signal))
    .catch((error: unknown): SendOutcome => ({ kind: 'refused', message: messageOf(error) }));
  if (signal.aborted) return;
  sending = undefined;
  useDraft.setState({ progress: null, outcome });
  if (outcome) void refreshAnalyses();
}

/** Stops work on the draft and leaves it stored as it is. */
export function stopSending(): void {
  sending?.abort();
  sending = undefined;
  useDraft.setState({ progress: null });
}

/** The player's own Cancel. The clip stays chosen, and nothing is spent. */
export async function cancelSending(user: User): Promise<void> {
  const { draft } = useDraft.getState();
  if (draft?.confirming) return;
  stopSending();
  withdrawUpload(draft);
  await changeDraft(user, { credit: null, target: null });
}
