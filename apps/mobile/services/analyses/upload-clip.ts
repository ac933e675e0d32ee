import type { UploadProgress } from '@shot-analysis/core';
import { api } from '@/services/api';
import { sendPart } from '@/services/media/send-part';
import type { Transfer } from '@/services/media/transfer';

export const PART_BYTES = 1024 * 1024;

/** Sends whatever of the clip the server does not hold yet, so calling it again after a failure resumes. */
export async function uploadClip(
  link: string,
  clip: { uri: string; sizeBytes: number },
  { signal, onProgress }: Transfer,
) {
  const { uri, sizeBytes: total } = clip;
  let { offset } = await api.get<UploadProgress>(link, undefined, { signal });
  while (offset < total && !signal.aborted) {
    const [start, end] = [offset, Math.min(offset + PART_BYTES, total)];
    const report = (share: number) => onProgress((start + share * (end - start)) / total);
    report(0);
    ({ offset } = await sendPart(link, { uri, start, end, total }, { signal, onProgress: report }));
  }
}
