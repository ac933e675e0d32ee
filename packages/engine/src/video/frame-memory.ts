export const FRAME_MEMORY_BYTES = 100 * 2 ** 20;
/** For the small copies of the frames in which the ball is followed. */
const THUMBNAIL_BYTES = 20 * 2 ** 20;

export type Allocate = (bytes: number) => Uint8Array;
export const allocateAfresh: Allocate = (bytes) => new Uint8Array(bytes);

/** One block serves every run of frames in turn, since the garbage collector would let several pile up. */
const spareBlocks: Uint8Array[] = [];

/** Lends `use` the memory for a run of frames, and reuses it afterwards. What does not fit gets memory of its own. */
export async function withFrameMemory<T>(use: (allocate: Allocate) => Promise<T>): Promise<T> {
  const block = spareBlocks.pop() ?? new Uint8Array(FRAME_MEMORY_BYTES + THUMBNAIL_BYTES);
  let used = 0;
  try {
    return await use((bytes) =>
      used + bytes <= block.length ? block.subarray(used, (used += bytes)) : allocateAfresh(bytes),
    );
  } finally {
    if (spareBlocks.length === 0) spareBlocks.push(block);
  }
}
