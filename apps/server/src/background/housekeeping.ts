import { sql } from 'drizzle-orm';
import { endIdleSessions } from '../accounts/sessions.ts';
import { sweepAnalyses } from '../analyses/sweep.ts';
import { MINUTE, SECOND } from '../platform/clock.ts';
import { repeat } from '../platform/repeat.ts';
import { removeStaleScratch } from '../platform/scratch.ts';
import type { Services } from '../platform/services.ts';
import { removeLooseFiles } from '../platform/stored-files.ts';
import { removeExpiredThrottles } from '../platform/throttle.ts';

/**
 * The timed chores. API processes run them as well as workers, so that credits come back even when no worker is
 * left. The result stops them.
 */
export function startHousekeeping(services: Services): () => Promise<unknown> {
  const { log, config, cluster } = services;
  const stops = [
    repeat('analysis sweep', 5 * SECOND, log, () => sweepAnalyses(services)),
    repeat('file removal', 5 * SECOND, log, () => removeLooseFiles(services)),
    repeat('scratch removal', 10 * MINUTE, log, () => removeStaleScratch(config)),
    repeat('throttle removal', 10 * MINUTE, log, () => removeExpiredThrottles(services)),
    repeat('session expiry', 10 * MINUTE, log, () => endIdleSessions(services)),
    repeat('job removal', 10 * MINUTE, log, () => removeSpentJobs(services)),
  ];
  if (cluster) stops.push(repeat('database watch', 3 * SECOND, log, cluster.revive));
  return () => Promise.all(stops.map((stop) => stop()));
}

/** The jobs of dead workers, which the sweep has since replaced. */
function removeSpentJobs({ db }: Services) {
  return db.execute(
    sql`select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`,
  );
}
