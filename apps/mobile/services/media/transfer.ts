/** How a long job on a file is stopped and watched. */
export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

/** The bytes from `start` up to, but not including, `end`, of a file of `total` bytes. */
export interface FilePart {
  uri: string;
  start: number;
  end: number;
  total: number;
}

export function partHeaders({ start, end, total }: FilePart) {
  return { 'Content-Type': 'application/octet-stream', 'Content-Range': `bytes ${start}-${end - 1}/${total}` };
}
