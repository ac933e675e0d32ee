export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** One decoded picture. */
export interface Frame extends Size {
  /** On the file's own clock. */
  sec: number;
  /** Three bytes a pixel, row by row, with no padding. */
  rgb: Uint8Array;
}
