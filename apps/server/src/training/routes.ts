import {
  idParamsSchema,
  pageSchema,
  streakSchema,
  trainingChangesQuerySchema,
  trainingChangesSchema,
  trainingEntrySchema,
  trainingQuerySchema,
  trainingWriteSchema,
} from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { readChanges } from './read-changes.ts';
import { listEntries } from './read-entries.ts';
import { readStreak } from './read-streak.ts';
import { deleteEntry, saveEntry } from './write-entries.ts';

export const trainingRoutes: Routes = (api, services) => {
  api.put(
    '/training-entries/:id',
    {
      schema: {
        summary: 'Create or edit a training entry; the later edit wins',
        params: idParamsSchema,
        body: trainingWriteSchema,
        response: { 200: trainingEntrySchema },
      },
    },
    ({ user, params, body }) => saveEntry(services, user.id, params.id, body),
  );

  api.delete(
    '/training-entries/:id',
    { schema: { summary: 'Delete a training entry for good', params: idParamsSchema } },
    async ({ user, params }, reply) => {
      await deleteEntry(services, user.id, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/training-entries',
    {
      schema: {
        summary: 'The training log, newest first',
        querystring: trainingQuerySchema,
        response: { 200: pageSchema(trainingEntrySchema) },
      },
    },
    ({ user, query }) => listEntries(services, user.id, query),
  );

  api.get(
    '/training-entries/changes',
    {
      schema: {
        summary: 'What changed in the training log after a revision',
        querystring: trainingChangesQuerySchema,
        response: { 200: trainingChangesSchema },
      },
    },
    ({ user, query }) => readChanges(services, user.id, query),
  );

  api.get('/me/streak', { schema: { summary: 'The weekly streak', response: { 200: streakSchema } } }, ({ user }) =>
    readStreak(services, user),
  );
};
