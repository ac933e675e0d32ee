import { uploadProgressSchema, type UploadProgress } from '@shot-analysis/core';
import { File, FileMode, Paths } from 'expo-file-system';
import { api } from '@/services/api';
import { errorFromReply, unreachableError } from '@/services/api/errors';
import { newId } from '@/utils/new-id';
import { partHeaders, type FilePart, type Transfer } from './transfer';

/** The system's uploader takes only whole files, and `File.slice` would read the whole clip into memory. */
function copyOut({ uri, start, end }: FilePart, copy: File): void {
  const clip = new File(uri).open(FileMode.ReadOnly);
  try {
    clip.offset = start;
    copy.create();
    copy.write(clip.readBytes(end - start));
  } finally {
    clip.close();
  }
}

function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Sends one part of a clip, and fails in the same ways as a call through `api`. */
export async function sendPart(
  link: string,
  part: FilePart,
  { signal, onProgress }: Transfer,
): Promise<UploadProgress> {
  const copy = new File(Paths.cache, `${newId()}.part`);
  const put = async (token: string) =>
    copy
      .upload(api.url(link), {
        httpMethod: 'PUT',
        headers: { ...partHeaders(part), Authorization: `Bearer ${token}` },
        // A background session on iOS waits silently for a lost network instead of failing.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent / (part.end - part.start)),
      })
      .catch(() => Promise.reject(unreachableError()));

  try {
    copyOut(part, copy);
    let reply = await put(await api.accessToken());
    if (reply.status === 401) reply = await put(await api.accessToken({ refused: true }));
    const body = parsed(reply.body);
    const progress = uploadProgressSchema.safeParse(body);
    if (reply.status === 200 && progress.success) return progress.data;
    throw errorFromReply(reply.status, body);
  } finally {
    if (copy.exists) copy.delete();
  }
}
