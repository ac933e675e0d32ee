/** An upload's body is streamed to disk, so its size costs no memory, and neither its length nor its time is endless. */
import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished, PassThrough } from 'node:stream';
import { CLIP_LIMITS } from '@shot-analysis/core';
import { ApiError } from '../http/api-error.ts';
import { SECOND } from '../platform/clock.ts';
import { repeat } from '../platform/repeat.ts';
import type { Services } from '../platform/services.ts';

/** A tenth of what the slowest mobile network carries. */
const SLOWEST = { bytes: 10_000, perMs: 20 * SECOND };
const DROPPING_TIME = 30 * SECOND;

export function longerThanAnnounced(): ApiError {
  return new ApiError(413, 'upload_too_long', 'More bytes were sent than the clip was said to have.');
}

/** Writes what arrives until the body ends, is cut or slows to a trickle. The request stays open for the reply. */
export async function saveBody({ clock, log }: Services, request: IncomingMessage, path: string, maxBytes: number) {
  const file = await open(path, 'w', 0o600);
  const saved = { length: 0, wasTooSlow: false };
  const body = request.pipe(new PassThrough());
  function endEarly() {
    request.unpipe(body);
    body.end();
  }
  const stopListening = finished(request, (cut) => cut && endEarly());

  let lastLook = { at: clock.now().getTime(), length: 0 };
  const stopWatching = repeat('upload watch', SECOND, log, async () => {
    const at = clock.now().getTime();
    if (request.complete || at - lastLook.at < SLOWEST.perMs) return;
    saved.wasTooSlow ||= saved.length - lastLook.length < SLOWEST.bytes;
    if (saved.wasTooSlow) endEarly();
    lastLook = { at, length: saved.length };
  });

  try {
    for await (const chunk of body as AsyncIterable<Buffer>) {
      if (saved.length + chunk.length > maxBytes) throw longerThanAnnounced();
      await file.writeFile(chunk);
      saved.length += chunk.length;
    }
    return saved;
  } finally {
    stopListening();
    request.unpipe(body);
    await Promise.all([stopWatching(), file.close()]);
  }
}

/** Most clients hear a refusal only once their body has gone out, so it is read and dropped, but not without end. */
export function dropRestOfBody(request: IncomingMessage): void {
  const deadline = setTimeout(() => request.destroy(), DROPPING_TIME).unref();
  finished(request, () => clearTimeout(deadline));
  let dropped = 0;
  request.resume().on('data', (chunk: Buffer) => {
    dropped += chunk.length;
    if (dropped > CLIP_LIMITS.maxBytes) request.destroy();
  });
}
