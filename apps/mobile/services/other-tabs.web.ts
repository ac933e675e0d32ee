/** Calls `listener` when another tab writes or removes a storage key that contains `keyPart`. Returns the undo. */
export function onWriteByOtherTab(keyPart: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent) => key?.includes(keyPart) && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
