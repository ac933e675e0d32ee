import { expect, it, onTestFinished, vi } from 'vitest';
import { queueClip, waitForOutcome } from '../../test/analyses.ts';
import { emptyGym } from '../../test/clips.ts';
import { cutOffDatabase } from '../../test/database-outage.ts';
import { startTestServer } from '../../test/test-server.ts';
import { createLog } from '../platform/log.ts';

it('outlives a database that goes away in the middle of a job', async () => {
  const logged: string[] = [];
  const server = await startTestServer({
    worker: true,
    log: createLog('warn', { write: (line) => logged.push(line) }),
  });
  onTestFinished(server.stop);
  const { storage, databaseUrl, db } = server.services;
  const [user, clip] = [await server.signUp(), await emptyGym()];

  // The first read is the confirmation's, and the second is the worker's, which waits here for the outage.
  const read = storage.read.bind(storage);
  let endRead: ((error: Error) => void) | undefined;
  vi.spyOn(storage, 'read')
    .mockImplementationOnce(read)
    .mockImplementationOnce(() => new Promise((_, reject) => (endRead = reject)));
  const id = await queueClip(user, clip);
  await vi.waitUntil(() => endRead, 60_000);
  const reconnect = await cutOffDatabase(databaseUrl);
  endRead!(new Error('storage is away too'));
  await vi
    .waitUntil(() => logged.some((line) => line.includes('restarting the job queue failed')), 30_000)
    .finally(reconnect);

  await db.$client.query(`update analyses set heartbeat_at = now() - interval '1 minute'`);
  expect(await waitForOutcome(user, id)).toMatchObject({ status: 'refunded', errorCode: 'no_person' });
});
