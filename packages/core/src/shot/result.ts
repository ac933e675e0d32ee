import { z } from 'zod';
import { handSchema } from '../accounts/profile.ts';
import { criterionSchema } from './criteria.ts';
import { replaySchema } from './replay.ts';

export const confidenceSchema = z.enum(['measured', 'estimated', 'not_seen']);
export type Confidence = z.infer<typeof confidenceSchema>;

export const viewSchema = z.enum(['side', 'oblique', 'front', 'rear']);
export type View = z.infer<typeof viewSchema>;

export const bandsSchema = z.enum(['youth', 'adult']);
export type Bands = z.infer<typeof bandsSchema>;

/** `stature` is a length as a share of the shooter's height, the only scale that one camera gives. */
export const unitSchema = z.enum(['degrees', 'seconds', 'stature']);
export type Unit = z.infer<typeof unitSchema>;

/** The measure that decided a criterion's score. */
export const evidenceSchema = z.object({
  /** What was measured, such as "Knee angle at the lowest point". */
  label: z.string(),
  /** The moment that shows it, on the video's own clock. */
  atSec: z.number(),
  value: z.number(),
  unit: unitSchema,
  /** The good band; null where it is open at that end. */
  target: z.object({ min: z.number().nullable(), max: z.number().nullable() }),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const drillStepsSchema = z.object({ name: z.string(), setUp: z.string(), reps: z.string(), cue: z.string() });
export type DrillSteps = z.infer<typeof drillStepsSchema>;

export const criterionResultSchema = z.object({
  criterion: criterionSchema,
  score: z.number().int().min(0).max(10),
  confidence: confidenceSchema,
  note: z.string(),
  /** `drillSteps` as one paragraph. */
  drill: z.string(),
  drillSteps: drillStepsSchema,
  /** A stable name for the fault that the note describes; null when there is none. */
  fault: z.string().nullable(),
  /** Null when the criterion was not seen. */
  evidence: evidenceSchema.nullable(),
});
export type CriterionResult = z.infer<typeof criterionResultSchema>;

/** Seconds on the video's own clock; null for a phase that the clip does not hold. */
export const phasesSchema = z.object({
  pocket: z.number().nullable(),
  load: z.number().nullable(),
  set: z.number().nullable(),
  release: z.number(),
  apex: z.number().nullable(),
  land: z.number().nullable(),
});
export type Phases = z.infer<typeof phasesSchema>;

export const scoredShotSchema = z.object({
  overallScore: z.number().int().min(0).max(100),
  /** The arm that shoots in the picture. */
  hand: handSchema,
  view: viewSchema,
  bands: bandsSchema,
  rubricVersion: z.string(),
  releaseSec: z.number(),
  /** Up to three measured criteria, the one that holds the shot back most first. */
  topFixes: z.array(criterionSchema),
  strongest: criterionSchema.nullable(),
  /** What the player should know about the clip itself, such as which of two shots was scored. */
  remarks: z.array(z.string()),
  phases: phasesSchema,
  criteria: z.array(criterionResultSchema),
  replay: replaySchema,
});
export type ScoredShot = z.infer<typeof scoredShotSchema>;

export const RETAKE_CODES = ['no_person', 'no_release', 'multiple_shooters', 'poor_view', 'unreadable_video'] as const;
export type RetakeCode = (typeof RETAKE_CODES)[number];

/** A clip that cannot be scored honestly. The message names the cause and the cure. */
export interface Retake {
  errorCode: RetakeCode;
  message: string;
}

export type ShotOutcome = ({ status: 'done' } & ScoredShot) | ({ status: 'failed' } & Retake);
