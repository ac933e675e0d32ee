import { z } from 'zod';
import { handSchema } from '../accounts/profile.ts';
import { criterionSchema } from '../shot/criteria.ts';
import { replaySchema } from '../shot/replay.ts';
import { bandsSchema, criterionResultSchema, phasesSchema, viewSchema } from '../shot/result.ts';
import { pageQuerySchema } from '../wire/envelope.ts';
import { instantSchema, localDateSchema } from '../wire/fields.ts';

const ANALYSIS_STATUSES = ['uploading', 'queued', 'processing', 'done', 'failed', 'refunded'] as const;
export const analysisStatusSchema = z.enum(ANALYSIS_STATUSES);
export type AnalysisStatus = z.infer<typeof analysisStatusSchema>;

export function isRunning(status: AnalysisStatus): boolean {
  return status === 'queued' || status === 'processing';
}

/** In the order in which they are spent when the player does not choose. */
const CREDIT_SOURCES = ['plan', 'team', 'token'] as const;
const creditSourceSchema = z.enum(CREDIT_SOURCES, 'Choose plan, team or token.');
export type CreditSource = z.infer<typeof creditSourceSchema>;

export const newAnalysisSchema = z.object({
  sizeBytes: z.int('Give the size of the file in bytes.').positive('This file is empty. Choose another clip.'),
  durationSec: z.number('Give the length of the clip in seconds.').nonnegative(),
});
export type NewAnalysis = z.infer<typeof newAnalysisSchema>;

export const uploadTargetSchema = z.object({ id: z.guid(), uploadUrl: z.string() });
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

/** How many bytes the server holds, which is where the next part must start. */
export const uploadProgressSchema = z.object({ offset: z.int() });
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

export const confirmAnalysisSchema = z.object({
  creditSource: creditSourceSchema.nullish(),
  teamId: z.guid('Choose one of your teams.').nullish(),
});
export type ConfirmAnalysis = z.infer<typeof confirmAnalysisSchema>;

export const analysisSummarySchema = z.object({
  id: z.guid(),
  userId: z.guid(),
  teamId: z.guid().nullable(),
  status: analysisStatusSchema,
  creditSource: creditSourceSchema.nullable(),
  durationSec: z.number(),
  overallScore: z.int().nullable(),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
  errorCode: z.string().nullable(),
  /** The cause of a failure and its cure, fit to show. */
  errorMessage: z.string().nullable(),
  /** An expiring link; cache the picture by the analysis id. */
  thumbUrl: z.string().nullable(),
});
export type AnalysisSummary = z.infer<typeof analysisSummarySchema>;

/** The fields from `hand` on are null or empty until the status is `done`. */
export const analysisSchema = analysisSummarySchema.extend({
  statusHistory: z.array(z.object({ status: analysisStatusSchema, at: instantSchema })),
  hand: handSchema.nullable(),
  view: viewSchema.nullable(),
  bands: bandsSchema.nullable(),
  rubricVersion: z.string().nullable(),
  /** An expiring link that supports `Range`. */
  videoUrl: z.string().nullable(),
  criteria: z.array(criterionResultSchema),
  topFixes: z.array(criterionSchema),
  strongest: criterionSchema.nullable(),
  remarks: z.array(z.string()),
  phases: phasesSchema.nullable(),
  replay: replaySchema.nullable(),
  /** The player's last finished shot before this one. */
  previous: z.object({ id: z.guid(), overallScore: z.int() }).nullable(),
});
export type Analysis = z.infer<typeof analysisSchema>;

/** Both ends count, in the user's time zone. */
const dateRange = { from: localDateSchema.optional(), to: localDateSchema.optional() };

export const historyQuerySchema = pageQuerySchema.extend({
  ...dateRange,
  status: z.enum(['done', 'running']).optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const progressQuerySchema = z.object({
  ...dateRange,
  /** Left out for the overall score. */
  criterion: criterionSchema.optional(),
  /** The newest shots are kept when the range holds more. */
  limit: z.coerce.number().int().min(1).max(1000).default(100),
});
export type ProgressQuery = z.infer<typeof progressQuerySchema>;

/** Oldest first, without the shots in which the criterion was not seen. */
export const progressSchema = z.object({
  points: z.array(z.object({ analysisId: z.guid(), at: instantSchema, score: z.int() })),
});
export type Progress = z.infer<typeof progressSchema>;
