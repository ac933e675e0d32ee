import { addDays, localDateAt, TRAINING_TYPES } from '@shot-analysis/core';
import { trainingEntries } from '../src/training/tables.ts';
import type { TestServer, TestUser } from './test-server.ts';

/** Fills a new user's log straight in the database, `perDay` entries a day back from today. */
export async function seedTraining(
  { services, clock }: TestServer,
  user: TestUser,
  {
    count,
    perDay = 2,
    notes = 'Elbow under the ball, 50 makes from the block',
  }: { count: number; perDay?: number; notes?: string },
) {
  const now = clock.now();
  const rows = Array.from({ length: count }, (_, index) => ({
    userId: user.id,
    id: crypto.randomUUID(),
    revision: count - index,
    type: TRAINING_TYPES[index % 2]!,
    minutes: 15 + ((index * 25) % 80),
    date: addDays(localDateAt(now, 'UTC'), -Math.floor(index / perDay)),
    notes,
    createdAt: new Date(now.getTime() - index),
    editedAt: now,
    futureWrites: [],
  }));
  for (let start = 0; start < count; start += 1000) {
    await services.db.insert(trainingEntries).values(rows.slice(start, start + 1000));
  }
}
