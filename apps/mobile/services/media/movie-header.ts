type Readable = Pick<Blob, 'size' | 'slice'>;

/** Real files have a handful of boxes at each level. */
const MOST_BOXES = 64;

const bytesAt = async (file: Readable, start: number) =>
  new DataView(await file.slice(start, start + 32).arrayBuffer());

/** Where the content of the first box of this type starts, among the boxes that begin at `start`. */
async function findBox(file: Readable, type: string, start: number): Promise<number | null> {
  for (let at = start, boxes = 0; at + 32 <= file.size && boxes < MOST_BOXES; boxes++) {
    const head = await bytesAt(file, at);
    const isLong = head.getUint32(0) === 1;
    if (String.fromCharCode(...new Uint8Array(head.buffer, 4, 4)) === type) return at + (isLong ? 16 : 8);
    at += isLong ? Number(head.getBigUint64(8)) : head.getUint32(0);
  }
  return null;
}

/** The length in seconds that an MP4 or MOV file states, whatever its codec. Null for any other file. */
export async function movieHeaderDuration(file: Readable): Promise<number | null> {
  const movie = await findBox(file, 'moov', 0);
  const header = movie && (await findBox(file, 'mvhd', movie));
  if (!header || header + 32 > file.size) return null;
  const fields = await bytesAt(file, header);
  const hasLongTimes = fields.getUint8(0) === 1;
  const seconds = hasLongTimes
    ? Number(fields.getBigUint64(24)) / fields.getUint32(20)
    : fields.getUint32(16) / fields.getUint32(12);
  return seconds > 0 && Number.isFinite(seconds) ? seconds : null;
}
