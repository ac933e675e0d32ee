/** A browser sends the clip as it is, and the server shrinks it. */
export const compressClip: typeof import('./compress-clip').compressClip = async () => null;
