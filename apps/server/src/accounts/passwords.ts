import { hash, verify } from '@node-rs/argon2';

// Keyboards encode an accented letter in more than one way.
const canonical = (password: string) => password.normalize('NFKC');

/** Argon2id, with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password));
}

/** Takes as long for an unknown account (no hash) as for a wrong password. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}
