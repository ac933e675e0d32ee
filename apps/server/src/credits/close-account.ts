import { and, eq, inArray } from 'drizzle-orm';
import { analyses } from '../analyses/tables.ts';
import type { Transaction } from '../platform/database.ts';
import { readEntitlement } from './entitlements.ts';
import { record } from './ledger.ts';
import { refundCredit } from './spending.ts';

/**
 * Settles the credits of a locked user who is being deleted, before their analyses and memberships go.
 * An analysis that will now never finish is refunded, so that a team does not pay for it; tokens are written off.
 */
export async function closeAccountCredits(tx: Transaction, userId: string, now: Date): Promise<void> {
  const running = await tx
    .select({ analysisId: analyses.id })
    .from(analyses)
    .where(and(eq(analyses.userId, userId), inArray(analyses.status, ['queued', 'processing'])))
    .for('update');
  for (const { analysisId } of running) await refundCredit(tx, { analysisId, now });

  const { tokenBalance } = await readEntitlement(tx, userId);
  if (tokenBalance > 0) await record(tx, now, { account: 'token', userId, reason: 'close', amount: -tokenBalance });
}
