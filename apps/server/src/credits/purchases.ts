import { CATALOGUE, withPaidMonths, withStorePeriod, type Purchase, type PurchaseReport } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/users.ts';
import { ApiError, invalidField, notFound } from '../http/api-error.ts';
import { transact, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { addPlanTime } from './entitlements.ts';
import { record } from './ledger.ts';
import { receiptVerifierFor, type VerifiedReceipt } from './receipts.ts';
import { purchases } from './tables.ts';
import { lockGrants, lockTeamBalance } from './team-credits.ts';

/** Credits a purchase the first time that its transaction id is seen. The same buyer gets the first answer again. */
export async function reportPurchase(services: Services, userId: string, report: PurchaseReport): Promise<Purchase> {
  const { config, clock, db } = services;
  const receipt = await receiptVerifierFor(config).verify(report, { userId, now: clock.now() });
  const { productId, storeTransactionId } = receipt;
  const { kind, quantity } = CATALOGUE[productId];
  const teamId = kind === 'team_pack' ? report.teamId : null;

  return transact(db, async (tx) => {
    await lockUser(tx, userId);
    const now = clock.now();
    const [fresh] = await tx
      .insert(purchases)
      .values({ userId, productId, kind, quantity, storeTransactionId, teamId, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (fresh) await deliver(tx, receipt, { userId, purchaseId: fresh.id, teamId: fresh.teamId }, now);

    const purchase = fresh ?? (await findPurchase(tx, storeTransactionId));
    if (purchase?.userId !== userId) {
      throw new ApiError(409, 'purchase_taken', 'That purchase was already added to another account.');
    }
    return { ...purchase, userId, createdAt: purchase.createdAt.toISOString() };
  });
}

async function findPurchase(tx: Transaction, storeTransactionId: string) {
  const [purchase] = await tx.select().from(purchases).where(eq(purchases.storeTransactionId, storeTransactionId));
  return purchase;
}

/** A refusal here rolls the purchase back, so the same receipt can be reported again for another team. */
async function deliver(
  tx: Transaction,
  { productId, paidUntil }: VerifiedReceipt,
  { teamId, ...buyer }: { userId: string; purchaseId: string; teamId: string | null },
  now: Date,
): Promise<void> {
  const product = CATALOGUE[productId];
  const bought = { ...buyer, reason: 'purchase' } as const;
  if (product.kind === 'subscription') {
    const { plan, quantity } = product;
    await addPlanTime(tx, { ...bought, plan }, now, (subscription) =>
      paidUntil
        ? withStorePeriod(subscription, plan, paidUntil, now)
        : withPaidMonths(subscription, plan, quantity, now),
    );
  } else if (product.kind === 'tokens') {
    await record(tx, now, { ...bought, account: 'token', amount: product.quantity });
  } else {
    if (!teamId) throw invalidField('teamId', 'Choose the team that this pack is for.');
    await requireCoach(tx, teamId, buyer.userId);
    await record(tx, now, { ...bought, account: 'team', teamId, amount: product.quantity });
  }
}

async function requireCoach(tx: Transaction, teamId: string, userId: string): Promise<void> {
  await lockTeamBalance(tx, teamId);
  const [member] = await lockGrants(tx, teamId, [userId]);
  if (!member) throw notFound('team');
  if (member.role !== 'coach') throw new ApiError(403, 'coach_only', 'Only a coach can buy analyses for a team.');
}
