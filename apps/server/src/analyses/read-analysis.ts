import type { Analysis, AnalysisSummary } from '@shot-analysis/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables.ts';
import type { Services } from '../platform/services.ts';
import { mediaLink } from './media-links.ts';
import { findOwnAnalysis } from './records.ts';
import { analyses, shotResults, type AnalysisRow } from './tables.ts';

export interface Viewer {
  user: UserRow;
  sessionId: string;
}

export function toSummary(services: Services, { sessionId }: Viewer, row: AnalysisRow): AnalysisSummary {
  const { id, userId, teamId, status, creditSource, durationSec, overallScore, errorCode, errorMessage } = row;
  return {
    ...{ id, userId, teamId, status, creditSource, durationSec, overallScore, errorCode, errorMessage },
    createdAt: row.createdAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
    thumbUrl: row.thumbKey && mediaLink(services, sessionId, id, 'thumbnail'),
  };
}

export async function readAnalysis(services: Services, viewer: Viewer, id: string): Promise<Analysis> {
  const row = await findOwnAnalysis(services.db, viewer.user.id, id);
  const [shot, previous] =
    row.status === 'done' ? await Promise.all([shotOf(services, row), shotBefore(services, row)]) : [];
  return {
    ...toSummary(services, viewer, row),
    statusHistory: row.statusHistory,
    videoUrl: row.videoKey && mediaLink(services, viewer.sessionId, row.id, 'video'),
    hand: shot?.hand ?? null,
    view: shot?.view ?? null,
    bands: shot?.bands ?? null,
    rubricVersion: shot?.rubricVersion ?? null,
    criteria: shot?.criteria ?? [],
    topFixes: shot?.topFixes ?? [],
    strongest: shot?.strongest ?? null,
    remarks: shot?.remarks ?? [],
    phases: shot?.phases ?? null,
    replay: shot?.replay ?? null,
    previous: previous ?? null,
  };
}

async function shotOf({ db }: Services, { id }: AnalysisRow) {
  const [result] = await db.select().from(shotResults).where(eq(shotResults.analysisId, id));
  return result?.shot;
}

async function shotBefore({ db }: Services, { userId, createdAt }: AnalysisRow) {
  const [before] = await db
    .select({ id: analyses.id, overallScore: analyses.overallScore })
    .from(analyses)
    .where(and(eq(analyses.userId, userId), eq(analyses.status, 'done'), lt(analyses.createdAt, createdAt)))
    .orderBy(desc(analyses.createdAt))
    .limit(1);
  return before && before.overallScore !== null ? { id: before.id, overallScore: before.overallScore } : undefined;
}
