import type { LedgerReason, PaidPlan } from '@shot-analysis/core';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../platform/database.ts';
import { announceTeamChange } from '../teams/announce.ts';
import { memberships, teams } from '../teams/tables.ts';
import { creditLedger, entitlements } from './tables.ts';

/** The balance that a movement changes. A plan has no stored balance: its use is summed from the ledger. */
export type Balance =
  | { account: 'plan'; userId: string; weekStart: string; monthKey: string }
  | { account: 'plan'; userId: string; plan: PaidPlan; paidUntil: Date | null }
  | { account: 'token'; userId: string }
  | { account: 'grant'; userId: string; teamId: string }
  | { account: 'team'; userId?: string; teamId: string };

export type Movement = Balance & { reason: LedgerReason; amount: number; analysisId?: string; purchaseId?: string };

/** The only code that changes a balance, so none can change without its row in the ledger. */
export async function record(tx: Transaction, at: Date, ...movements: Movement[]): Promise<void> {
  for (const movement of movements) await changeBalance(tx, movement);
  await tx.insert(creditLedger).values(movements.map((movement) => ({ ...movement, at })));
  const teamIds = new Set(movements.flatMap((movement) => ('teamId' in movement ? [movement.teamId] : [])));
  for (const teamId of teamIds) await announceTeamChange(tx, teamId);
}

async function changeBalance(tx: Transaction, movement: Movement): Promise<void> {
  const { amount } = movement;
  if (amount === 0) return;
  switch (movement.account) {
    case 'plan':
      return;
    case 'token':
      await tx
        .insert(entitlements)
        // PostgreSQL checks the proposed row even where it ends in an update. A spend always finds a row.
        .values({ userId: movement.userId, tokenBalance: Math.max(amount, 0) })
        .onConflictDoUpdate({
          target: entitlements.userId,
          set: { tokenBalance: sql`${entitlements.tokenBalance} + ${amount}` },
        });
      return;
    case 'grant':
      onlyRow(
        await tx
          .update(memberships)
          .set({ grantBalance: sql`${memberships.grantBalance} + ${amount}` })
          .where(and(eq(memberships.teamId, movement.teamId), eq(memberships.userId, movement.userId)))
          .returning({ userId: memberships.userId }),
      );
      return;
    case 'team':
      onlyRow(
        await tx
          .update(teams)
          .set({ analysisBalance: sql`${teams.analysisBalance} + ${amount}` })
          .where(eq(teams.id, movement.teamId))
          .returning({ id: teams.id }),
      );
  }
}
