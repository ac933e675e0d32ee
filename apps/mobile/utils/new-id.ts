import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random uuid. Phones have no global `crypto`, and a page on plain HTTP has no `crypto.randomUUID`. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
