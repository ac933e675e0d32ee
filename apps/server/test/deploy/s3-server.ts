import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { findFreePort } from '../../src/platform/free-port.ts';
import { eventually, tempFolder } from '../processes.ts';

/** rclone's S3 server on loopback, with one empty bucket. */
export async function startS3Server() {
  const folder = tempFolder();
  const bucketFolder = join(folder.path, 'videos');
  await mkdir(bucketFolder);
  const address = `127.0.0.1:${await findFreePort()}`;
  const [keyId, secret] = ['test-key', crypto.randomUUID()];
  const args = ['serve', 's3', folder.path, '--addr', address, '--auth-key', `${keyId},${secret}`, '--no-cleanup'];
  const rclone = execa('rclone', args, { reject: false });
  const hasEnded = rclone.then(({ stderr, shortMessage }) => {
    throw new Error(`This test needs rclone 1.65 or later on PATH. ${stderr || shortMessage}`);
  });
  await Promise.race([hasEnded, eventually('rclone', () => fetch(`http://${address}`))]);

  return {
    settings: {
      S3_ENDPOINT: `http://${address}`,
      S3_BUCKET: 'videos',
      S3_ACCESS_KEY_ID: keyId,
      S3_SECRET_ACCESS_KEY: secret,
    },
    countObjects: async () =>
      (await readdir(bucketFolder, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile()).length,
    /** Requests wait, unanswered, until `resume`. */
    pause: () => void process.kill(rclone.pid!, 'SIGSTOP'),
    resume: () => void process.kill(rclone.pid!, 'SIGCONT'),
    async stop() {
      rclone.kill();
      await rclone;
      folder.remove();
    },
  };
}
