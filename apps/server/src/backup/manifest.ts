import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';

/** Written last, so that a folder with a manifest holds a whole backup. */
export const MANIFEST_FILE = 'manifest.json';
export const DATABASE_FILE = 'database.sql';
export const FILES_FOLDER = 'files';

export const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  /** How many migrations the database had been through. */
  migrations: z.int(),
  databaseSha256: z.string(),
  files: z.array(z.object({ key: z.string().regex(/^[0-9a-f]{2}\/[0-9a-f-]{36}\.\w+$/), sha256: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}
