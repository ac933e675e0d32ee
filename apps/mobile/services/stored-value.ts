import type { KeyValueStore } from './key-value-store';

let lastUpdate: Promise<unknown> = Promise.resolve();

/** A JSON value on the device. Updates take turns and start from what is stored, so none overwrites another. */
export function storedValue<Value>(storage: KeyValueStore, key: string, initial: Value) {
  async function read(): Promise<Value> {
    const stored = await storage.getItem(key);
    return stored === null ? initial : (JSON.parse(stored) as Value);
  }

  function update(change: (value: Value) => Value): Promise<Value> {
    const updated = lastUpdate.then(async () => {
      const value = change(await read());
      await storage.setItem(key, JSON.stringify(value));
      return value;
    });
    lastUpdate = updated.catch(() => {});
    return updated;
  }

  return { read, update };
}
