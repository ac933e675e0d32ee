import type { Cap, LedgerAccount, LedgerReason, PaidPlan, ProductId, ProductKind, Renewal } from '@shot-analysis/core';
import { sql } from 'drizzle-orm';
import { bigint, check, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn, users } from '../accounts/tables.ts';
import { instant } from '../platform/columns.ts';

/** Made with a user's first purchase or gift. Changed only while the user's row is locked. */
export const entitlements = pgTable(
  'entitlements',
  {
    userId: ownerColumn().primaryKey(),
    tokenBalance: integer().notNull().default(0),
    playerUntil: instant(),
    proUntil: instant(),
    renewal: text().$type<Renewal>().notNull().default('none'),
    /** The week and month that were running at the last change of time zone. */
    heldPeriods: jsonb().$type<Record<Cap, { key: string; endsAt: string }>>(),
  },
  () => [check('token_balance_not_negative', sql`token_balance >= 0`)],
);

/** For a row that outlives the account, without the person. */
const formerOwnerColumn = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: formerOwnerColumn(),
    productId: text().$type<ProductId>().notNull(),
    kind: text().$type<ProductKind>().notNull(),
    quantity: integer().notNull(),
    storeTransactionId: text().notNull().unique('purchases_store_transaction_id_unique'),
    teamId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/**
 * Every movement of every balance. A trigger refuses any change to a row but the removal of its person.
 * Teams and analyses can be deleted, so their ids are not foreign keys.
 */
export const creditLedger = pgTable(
  'credit_ledger',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    account: text().$type<LedgerAccount>().notNull(),
    reason: text().$type<LedgerReason>().notNull(),
    amount: integer().notNull(),
    /** Whose balance it is; on a team's balance, whose doing. The row shows in that user's history. */
    userId: formerOwnerColumn(),
    teamId: uuid(),
    analysisId: uuid(),
    purchaseId: uuid().references(() => purchases.id),
    /** On a plan spend and its refund: the periods that it counts in. */
    weekStart: date(),
    monthKey: text(),
    /** On time bought or given. */
    plan: text().$type<PaidPlan>(),
    paidUntil: instant(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index('credit_ledger_week_index')
      .on(table.userId, table.weekStart)
      .where(sql`week_start is not null`),
    index('credit_ledger_month_index')
      .on(table.userId, table.monthKey)
      .where(sql`month_key is not null`),
    // An analysis is charged once and refunded at most once, and a purchase is credited once.
    uniqueIndex('credit_ledger_analysis_index')
      .on(table.analysisId, table.reason)
      .where(sql`analysis_id is not null`),
    uniqueIndex('credit_ledger_purchase_index')
      .on(table.purchaseId)
      .where(sql`purchase_id is not null`),
  ],
);
export type LedgerRow = typeof creditLedger.$inferSelect;
