import type { UploadProgress } from '@shot-analysis/core';
import { api } from '@/services/api';
import { partHeaders, type FilePart, type Transfer } from './transfer';

/** Long enough for one part on a poor connection. What did arrive is kept either way. */
const PART_TIMEOUT_MS = 90_000;

export async function sendPart(
  link: string,
  part: FilePart,
  { signal, onProgress }: Transfer,
): Promise<UploadProgress> {
  const clip = await (await fetch(part.uri)).blob();
  return api.put<UploadProgress>(link, clip.slice(part.start, part.end), {
    headers: partHeaders(part),
    timeout: PART_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
