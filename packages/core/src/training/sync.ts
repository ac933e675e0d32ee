import { z } from 'zod';
import { instantSchema } from '../wire/fields.ts';
import { trainingEntrySchema } from './entry.ts';

const MAX_CHANGES_PER_PAGE = 2000;

export const trainingChangesQuerySchema = z.object({
  /** The `revision` of the last reply that the device applied; 0 for the whole log. */
  after: z.coerce.number().int().nonnegative().default(0),
  limit: z.coerce.number().int().min(1).max(MAX_CHANGES_PER_PAGE).default(MAX_CHANGES_PER_PAGE),
});
export type TrainingChangesQuery = z.infer<typeof trainingChangesQuerySchema>;

const analysisDaySchema = z.object({ date: z.string(), analyses: z.int() });
/** How many analyses finished on one day, deleted ones included. */
export type AnalysisDay = z.infer<typeof analysisDaySchema>;

/** The present state of every entry that changed after a revision. Applying a page twice does no harm. */
export const trainingChangesSchema = z.object({
  entries: z.array(trainingEntrySchema),
  deletedIds: z.array(z.string()),
  revision: z.int(),
  hasMore: z.boolean(),
  /** All of them, whatever the revision, so that a device can work out the streak offline. */
  analysisDays: z.array(analysisDaySchema),
  /** Lets a device with a wrong clock date its edits by the server's. */
  serverTime: instantSchema,
});
export type TrainingChanges = z.infer<typeof trainingChangesSchema>;
