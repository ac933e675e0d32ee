import { chooseSource, usableSources, type ConfirmAnalysis, type CreditSource } from '@shot-analysis/core';
import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../http/api-error.ts';
import type { Transaction } from '../platform/database.ts';
import { readBalances, type CreditHolder } from './balances.ts';
import { record, type Balance } from './ledger.ts';
import { creditLedger, type LedgerRow } from './tables.ts';
import { lockGrants, lockTeamBalance } from './team-credits.ts';

interface Spend extends ConfirmAnalysis {
  user: CreditHolder;
  analysisId: string;
  now: Date;
}

/** Charges one credit for an analysis. The caller has locked the user, and charges an analysis only once. */
export async function spendCredit(
  tx: Transaction,
  { user, analysisId, now, ...choice }: Spend,
): Promise<{ creditSource: CreditSource; teamId: string | null }> {
  const { credits, periods } = await readBalances(tx, user, now, { lockGrants: true });
  const sources = usableSources(credits);
  if (sources.length === 0) throw new ApiError(402, 'no_credit', 'No analyses left. Get more in Shop.');
  const source = chooseSource(sources, choice);
  if (!source) {
    throw new ApiError(409, 'credit_gone', 'That credit is no longer there, so nothing was spent. Choose another.');
  }

  const { creditSource, teamId = null } = source;
  const userId = user.id;
  const balance: Balance = teamId
    ? { account: 'grant', userId, teamId }
    : creditSource === 'plan'
      ? { account: 'plan', userId, weekStart: periods.week.key, monthKey: periods.month.key }
      : { account: 'token', userId };
  await record(tx, now, { ...balance, reason: 'spend', amount: -1, analysisId });
  return { creditSource, teamId };
}

/** Reverses what an analysis was charged, at most once. The caller has locked the user. */
export async function refundCredit(tx: Transaction, { analysisId, now }: { analysisId: string; now: Date }) {
  const rows = await tx.select().from(creditLedger).where(eq(creditLedger.analysisId, analysisId));
  const spend = rows.find((row) => row.reason === 'spend');
  if (!spend?.userId || rows.some((row) => row.reason === 'refund')) return;

  const { userId, teamId, weekStart, monthKey } = spend;
  const refund = { reason: 'refund', amount: 1, userId, analysisId } as const;
  if (weekStart && monthKey) return record(tx, now, { ...refund, account: 'plan', weekStart, monthKey });
  // A failure always refunds, so the credit of a team that has been deleted comes back as a token.
  if (!teamId || (await lockTeamBalance(tx, teamId)) === undefined) {
    return record(tx, now, { ...refund, account: 'token' });
  }
  const stayed =
    (await lockGrants(tx, teamId, [userId])).length > 0 && !(await hasLeftSince(tx, spend, userId, teamId));
  return record(tx, now, { ...refund, account: stayed ? 'grant' : 'team', teamId });
}

async function hasLeftSince(tx: Transaction, spend: LedgerRow, userId: string, teamId: string): Promise<boolean> {
  const departure = and(eq(creditLedger.teamId, teamId), eq(creditLedger.reason, 'return'));
  return (
    (await tx.$count(creditLedger, and(eq(creditLedger.userId, userId), gt(creditLedger.id, spend.id), departure))) > 0
  );
}
