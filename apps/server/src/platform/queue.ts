import type { VideoInfo } from '@shot-analysis/engine';
import { sql } from 'drizzle-orm';
import { Logger } from 'graphile-worker';
import type { Queryable } from './database.ts';
import type { Log } from './log.ts';

export interface JobPayloads {
  /** `probed` saves the first attempt from reading the clip's description again. A later attempt does without. */
  analyze_shot: { analysisId: string; probed?: VideoInfo };
  turn_video: { analysisId: string };
}

/**
 * Adds a job in the caller's transaction, with the place in line of one added at `waitingSince`. A waiting job with the
 * same `key` keeps its place and is not doubled.
 */
export async function enqueue<Name extends keyof JobPayloads>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  { key, delaySec = 0, waitingSince = null }: { key: string; delaySec?: number; waitingSince?: Date | null },
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      run_at := least(now(), ${waitingSince}::timestamptz) + make_interval(secs => ${delaySec}),
      max_attempts := 1, job_key := ${key}, job_key_mode := 'preserve_run_at')`,
  );
}

export function queueLogger(log: Log): Logger {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
    else log.debug(message);
  });
}
