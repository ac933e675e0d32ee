import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

/** ffmpeg decodes this far ahead while the models work. */
const FRAMES_AHEAD = 6;
/** A socket's path is silently cut after about 100 bytes, which would put it outside its folder. */
const LONGEST_TMPDIR_BYTES = 80;

/**
 * A pipe that reads each frame straight into the memory that `allocate` gives it. A child's own stdout makes a new
 * buffer for every 64 kB, which keeps the garbage collector running, and only a socket that we connect can avoid that.
 */
export async function openFramePipe(allocate: () => Uint8Array): Promise<{ writeEnd: Socket; frames: Readable }> {
  const parent = Buffer.byteLength(tmpdir()) <= LONGEST_TMPDIR_BYTES ? tmpdir() : '/tmp';
  // No other user can enter this folder.
  const folder = await mkdtemp(join(parent, 'frames-'));
  const path = join(folder, 'pipe');
  const server = createServer({ pauseOnConnect: true });
  try {
    await once(server.listen(path), 'listening');
    const frames = readInFrames(path, allocate);
    const [writeEnd] = await once(server, 'connection');
    return { writeEnd, frames };
  } finally {
    server.close();
    await rm(folder, { recursive: true });
  }
}

function readInFrames(path: string, allocate: () => Uint8Array): Readable {
  let frame = allocate();
  let filled = 0;
  const readEnd = connect({
    path,
    onread: {
      buffer: () => frame.subarray(filled),
      callback(bytes) {
        filled += bytes;
        if (filled < frame.length) return true;
        const wantsMore = frames.push(frame);
        [frame, filled] = [allocate(), 0];
        return wantsMore;
      },
    },
  });
  const frames = new Readable({ objectMode: true, highWaterMark: FRAMES_AHEAD, read: () => readEnd.resume() });
  readEnd.on('end', () => frames.push(null)).on('error', (error) => frames.destroy(error));
  return frames.on('close', () => readEnd.destroy());
}
