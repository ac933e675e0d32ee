/** A phone runs one copy of the app, so nothing else ever writes to its storage. */
export function onWriteByOtherTab(_keyPart: string, _listener: () => void): () => void {
  return () => {};
}
